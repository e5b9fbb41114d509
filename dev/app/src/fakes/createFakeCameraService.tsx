import type { BarcodeScannerViewProps, CameraService, SelfieViewProps } from '@crewfold/mobile/src/services/types';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import type { DeviceStore } from './deviceState';

function FakeBarcodeScannerView({ style, onScan }: BarcodeScannerViewProps) {
  const [barcode, setBarcode] = useState('');

  function submitBarcode() {
    if (barcode) {
      onScan(barcode);
      setBarcode('');
    }
  }

  return (
    <View style={[styles.scanner, style]}>
      <TextInput
        accessibilityLabel="Barcode"
        placeholder="Type a barcode and press Enter"
        value={barcode}
        onChangeText={setBarcode}
        onSubmitEditing={submitBarcode}
        style={styles.barcodeInput}
      />
    </View>
  );
}

/** `defaultSelfieDataUrl` is the photo to return while the device state has none. */
export function createFakeCameraService(device: DeviceStore, defaultSelfieDataUrl: string): CameraService {
  function FakeSelfieView({ ref, style, onReady }: SelfieViewProps) {
    const uri = useStore(device, (state) => state.selfieDataUrl) ?? defaultSelfieDataUrl;
    useImperativeHandle(ref, () => ({
      captureSelfie: async () => ({ uri, name: 'selfie.jpg', mimeType: 'image/jpeg' }),
    }));
    useEffect(() => onReady(), [onReady]);
    return (
      <View style={style}>
        <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return {
    getPermission: async () => device.getState().cameraPermission,
    async requestPermission() {
      if (device.getState().cameraPermission === 'undetermined') {
        device.setState({ cameraPermission: 'granted' });
      }
      return device.getState().cameraPermission;
    },
    SelfieView: FakeSelfieView,
    BarcodeScannerView: FakeBarcodeScannerView,
  };
}

const styles = StyleSheet.create({
  scanner: { justifyContent: 'center', padding: 24, backgroundColor: '#1A1D27' },
  barcodeInput: { zIndex: 1, minHeight: 48, paddingHorizontal: 12, borderRadius: 12, backgroundColor: '#FFFFFF' },
});
