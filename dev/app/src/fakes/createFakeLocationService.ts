import type { LocationService } from '@crewfold/mobile/src/services/types';

import { resolvePosition, type DeviceStore } from './deviceState';

export function createFakeLocationService(device: DeviceStore): LocationService {
  async function getPosition() {
    const state = device.getState();
    const position = resolvePosition(state);
    if (!position || state.locationPermission !== 'granted') {
      throw new Error(`No position is available with locationPermission=${state.locationPermission}`);
    }
    return position;
  }

  return {
    getPermission: async () => device.getState().locationPermission,
    async requestPermission() {
      if (device.getState().locationPermission === 'undetermined') {
        device.setState({ locationPermission: 'granted' });
      }
      return device.getState().locationPermission;
    },
    getPosition,
    watchPosition(onPosition, onError) {
      const reportPosition = () => void getPosition().then(onPosition, onError);
      reportPosition();
      return device.subscribe(reportPosition);
    },
  };
}
