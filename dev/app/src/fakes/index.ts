export { createFakeServices } from './createFakeServices';
export { createDeviceStore, MARINA_SITE, POSITION_PRESETS, type DeviceState, type DeviceStore } from './deviceState';
export { FakeSocket } from './FakeSocket';
