import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef } from 'react';

import type { BarcodeScannerViewProps, CameraService, LocalFile, SelfieViewProps } from '../types';
import { files } from './files';

/** The server stores and matches selfies at 640 px, so a larger upload only costs time on a slow connection. */
const SELFIE_LONG_EDGE_PX = 640;
const SELFIE_JPEG_QUALITY = 0.8;
/** A barcode counts as presented again once it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 1_200;
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
};

function describeSelfie(uri: string): LocalFile {
  return { uri, name: 'selfie.jpg', mimeType: 'image/jpeg' };
}

async function captureSelfie(cameraView: CameraView | null): Promise<LocalFile> {
  const photo = await cameraView?.takePictureAsync({ shutterSound: false });
  if (!photo) {
    throw new Error('captureSelfie was called while the camera view was not mounted');
  }
  try {
    const size = photo.height >= photo.width ? { height: SELFIE_LONG_EDGE_PX } : { width: SELFIE_LONG_EDGE_PX };
    const image = await ImageManipulator.manipulate(photo.uri).resize(size).renderAsync();
    const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: SELFIE_JPEG_QUALITY });
    return describeSelfie(savedImage.uri);
  } finally {
    await files.deleteFile(describeSelfie(photo.uri));
  }
}

function SelfieView({ ref, style, onReady, onError }: SelfieViewProps) {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ captureSelfie: () => captureSelfie(cameraViewRef.current) }), []);
  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      facing="front"
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

function BarcodeScannerView({ style, onScan, onError }: BarcodeScannerViewProps) {
  const lastSeenTimesRef = useRef(new Map<string, number>());

  function handleBarcode({ data }: BarcodeScanningResult) {
    const now = Date.now();
    const lastSeenTime = lastSeenTimesRef.current.get(data);
    lastSeenTimesRef.current.set(data, now);
    if (lastSeenTime === undefined || now - lastSeenTime > RESCAN_INTERVAL_MS) {
      onScan(data);
    }
  }

  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}

export const camera: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  SelfieView,
  BarcodeScannerView,
};
