import { createDeviceStore, type DeviceStore } from '../fakes/deviceState';

const API_URL_KEY = 'preview/api-url';
const DEVICE_STATE_KEY = 'preview/device';
const DEFAULT_API_URL = 'http://localhost:8000';

function getQueryParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

/** `?api=<address>` selects a server and is remembered, so one exported bundle serves any of them. */
export function resolveApiUrl(): string {
  const requestedUrl = getQueryParameter('api');
  if (requestedUrl) {
    localStorage.setItem(API_URL_KEY, requestedUrl);
  }
  return localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
}

/** The state survives a reload. `?panel=hidden` and `?panel=visible` set the visibility of the panel's button. */
export function createPersistentDeviceStore(): DeviceStore {
  const device = createDeviceStore(JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'));
  device.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));
  const panelVisibility = getQueryParameter('panel');
  if (panelVisibility) {
    device.setState({ isPanelButtonVisible: panelVisibility !== 'hidden' });
  }
  return device;
}
