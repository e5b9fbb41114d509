import type { SecureStoreService, Services } from '@crewfold/mobile/src/services/types';
import { TextInput } from 'react-native';

import { createFakeCameraService } from './createFakeCameraService';
import { createFakeFileService } from './createFakeFileService';
import { createFakeLocationService } from './createFakeLocationService';
import { createDeviceStore, type DeviceStore } from './deviceState';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeGeofenceMap } from './FakeGeofenceMap';
import { FakeSocket } from './FakeSocket';

function createDataUrl(mimeType: string, content: string): string {
  return `data:${mimeType};base64,${btoa(content)}`;
}

function createMemorySecureStore(): SecureStoreService {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

function doNothing(): void {}

/**
 * Services that need neither a phone nor a browser. A test changes what they report through `device`, and observes
 * them with `jest.spyOn`.
 */
export function createFakeServices(apiUrl: string, device: DeviceStore = createDeviceStore()): Services {
  return {
    apiUrl,
    secureStore: createMemorySecureStore(),
    connectivity: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return device.subscribe(({ isOnline }, previous) => isOnline !== previous.isOnline && listener(isOnline));
      },
    },
    createSocket: (url) => new FakeSocket(url),
    crashReporter: { setUserId: doNothing, recordError: doNothing },
    haptics: { notifySuccess: doNothing, notifyError: doNothing, playImpact: doNothing, playSelection: doNothing },
    camera: createFakeCameraService(device, createDataUrl('image/jpeg', 'selfie')),
    location: createFakeLocationService(device),
    system: { openSettings: async () => undefined, openUrl: async () => true, dialPhoneNumber: async () => true },
    files: createFakeFileService(),
    documents: {
      pickSpreadsheet: async () => null,
      printToPdf: async ({ name }) => ({
        uri: createDataUrl('application/pdf', '%PDF-1.4'),
        name,
        mimeType: 'application/pdf',
      }),
      saveBytes: async ({ bytes, name, mimeType }) => {
        const content = Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('');
        return { uri: createDataUrl(mimeType, content), name, mimeType };
      },
      shareFile: async () => undefined,
    },
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: TextInput,
    GeofenceMap: FakeGeofenceMap,
  };
}
