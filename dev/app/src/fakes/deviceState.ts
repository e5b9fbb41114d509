import { METRES_PER_DEGREE } from '@crewfold/mobile/src/services/geometry';
import type { LocationPermissionStatus, PermissionStatus, Position } from '@crewfold/mobile/src/services/types';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The centre of the demo organisation's "Marina site" geofence, whose radius is 200 m. */
export const MARINA_SITE = { lat: 25.0805, lng: 55.1403 };

function createPosition(distanceM: number, overrides: Partial<Position> = {}): Position {
  const lat = MARINA_SITE.lat + distanceM / METRES_PER_DEGREE;
  return { lat, lng: MARINA_SITE.lng, accuracyM: 12, isMocked: false, ...overrides };
}

export const POSITION_PRESETS = {
  inside: createPosition(50),
  outside: createPosition(500),
  inaccurate: createPosition(50, { accuracyM: 250 }),
  mocked: createPosition(50, { isMocked: true }),
  unavailable: null,
} satisfies Record<string, Position | null>;

export type PositionPreset = keyof typeof POSITION_PRESETS;

/** What the fakes report. A permission that is `undetermined` becomes `granted` when the app requests it. */
export interface DeviceState {
  isOnline: boolean;
  position: PositionPreset | Position;
  cameraPermission: PermissionStatus;
  locationPermission: LocationPermissionStatus;
  /** The data URL of the photo that the camera returns. Null selects a drawn portrait. */
  selfieDataUrl: string | null;
  isPanelButtonVisible: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isOnline: true,
  position: 'inside',
  cameraPermission: 'granted',
  locationPermission: 'granted',
  selfieDataUrl: null,
  isPanelButtonVisible: true,
};

export function createDeviceStore(overrides: Partial<DeviceState> = {}): DeviceStore {
  return createStore(() => ({ ...DEFAULT_DEVICE_STATE, ...overrides }));
}

export function resolvePosition({ position }: DeviceState): Position | null {
  return typeof position === 'string' ? POSITION_PRESETS[position] : position;
}
