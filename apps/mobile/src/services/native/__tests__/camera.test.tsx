import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { SelfieViewHandle } from '../../types';
import { camera } from '../camera';
import { files } from '../files';

const mockResize = jest.fn(() => ({
  renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }) }),
}));

jest.mock('../files', () => ({ files: { deleteFile: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ status: 'denied' }) },
  CameraView: class extends jest.requireActual<typeof import('react')>('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/large.jpg', width: 3000, height: 4000 });
    render = () => null;
  },
}));

function renderSelfieView() {
  const ref = createRef<SelfieViewHandle>();
  render(<camera.SelfieView ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref;
}

afterEach(() => jest.useRealTimers());

it('reports the status of a permission request', async () => {
  expect(await camera.requestPermission()).toBe('denied');
});

it('uses the front camera for a selfie', () => {
  renderSelfieView();

  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('front');
});

it('returns a downscaled selfie', async () => {
  const selfie = await renderSelfieView().current?.captureSelfie();

  expect(mockResize).toHaveBeenCalledWith({ height: 640 });
  expect(selfie).toEqual({ uri: 'file:///cache/small.jpg', name: 'selfie.jpg', mimeType: 'image/jpeg' });
});

it('deletes the full-size photo', async () => {
  await renderSelfieView().current?.captureSelfie();

  expect(files.deleteFile).toHaveBeenCalledWith(expect.objectContaining({ uri: 'file:///cache/large.jpg' }));
});

it.each([
  ['once while it stays in view', 500, 1],
  ['again each time it returns to view', 2_000, 4],
])('reports a barcode %s', (_description, intervalMs, expectedCount) => {
  jest.useFakeTimers();
  const onScan = jest.fn();
  render(<camera.BarcodeScannerView onScan={onScan} />);

  for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: '6291041500213' });
    jest.advanceTimersByTime(intervalMs);
  }

  expect(onScan).toHaveBeenCalledTimes(expectedCount);
});
