import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';

import type { Services } from '../types';
import { isFeatureConfigured } from './buildFeatures';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { documents } from './documents';
import { files } from './files';
import { GeofenceMap } from './GeofenceMap';
import { haptics } from './haptics';
import { location } from './location';
import { secureStore } from './secureStore';
import { system } from './system';

export function createNativeServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled, for example https://api.example.com');
  }
  return {
    apiUrl,
    secureStore,
    connectivity,
    createSocket: (url) => new WebSocket(url),
    crashReporter: createCrashReporter(isFeatureConfigured('hasFirebase')),
    haptics,
    camera,
    location,
    system,
    files,
    documents,
    DateTimePicker,
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
    GeofenceMap: Platform.OS === 'android' && !isFeatureConfigured('hasGoogleMapsKey') ? null : GeofenceMap,
  };
}
