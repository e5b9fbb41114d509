import type { Services } from '@crewfold/mobile/src/services/types';

import { createFakeCameraService } from '../fakes/createFakeCameraService';
import { createFakeServices } from '../fakes/createFakeServices';
import type { DeviceStore } from '../fakes/deviceState';
import { createBrowserDocuments } from './browserDocuments';
import { drawPortrait } from './drawPortrait';

const SECURE_STORE_PREFIX = 'fake-secure-store/';

interface BrowserServicesOptions {
  apiUrl: string;
  device: DeviceStore;
  onOpenSettings: () => void;
}

export function createBrowserServices({ apiUrl, device, onOpenSettings }: BrowserServicesOptions): Services {
  const fakeServices = createFakeServices(apiUrl, device);
  return {
    ...fakeServices,
    secureStore: {
      getItem: async (key) => localStorage.getItem(SECURE_STORE_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(SECURE_STORE_PREFIX + key, value),
      deleteItem: async (key) => localStorage.removeItem(SECURE_STORE_PREFIX + key),
    },
    createSocket: (url) => new WebSocket(url),
    crashReporter: { setUserId: () => undefined, recordError: (error) => console.warn('Crash report:', error) },
    camera: createFakeCameraService(device, drawPortrait()),
    system: { ...fakeServices.system, openSettings: async () => onOpenSettings() },
    documents: createBrowserDocuments(),
  };
}
