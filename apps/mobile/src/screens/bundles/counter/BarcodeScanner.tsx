import { listInventoryItems, type InventoryItem } from '@crewfold/api-client';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Notice, useToast } from '../../../components';
import { radius } from '../../../constants/theme';
import { useApiAction, useOpenSettings, usePermission } from '../../../hooks';
import { useServices } from '../../../services';

export function BarcodeScanner({ onItemScanned }: { onItemScanned: (item: InventoryItem) => void }) {
  const { camera, haptics } = useServices();
  const openSettings = useOpenSettings();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { status, requestPermission } = usePermission(camera);
  const [hasFailed, setHasFailed] = useState(false);
  const lookup = useApiAction({
    send: (barcode: string) => listInventoryItems({ barcode }),
    onSuccess: ({ results: [item] }, barcode) => {
      if (item) {
        onItemScanned(item);
      } else {
        haptics.notifyError();
        showToast(`No item has the barcode ${barcode}.`, { isError: true });
      }
    },
  });

  useEffect(() => void requestPermission(), [requestPermission]);

  if (hasFailed) {
    const action = { label: 'Retry', onPress: () => setHasFailed(false) };
    return <Notice tone="error" message="The camera didn't start. You can still search for items." action={action} />;
  }
  if (status === 'denied') {
    const action = { label: 'Open settings', onPress: openSettings };
    return <Notice tone="warning" message="Allow the camera for Crewfold to scan barcodes." action={action} />;
  }
  if (status !== 'granted' || !isFocused) {
    return null;
  }
  return <camera.BarcodeScannerView style={styles.scanner} onScan={lookup.mutate} onError={() => setHasFailed(true)} />;
}

const styles = StyleSheet.create({ scanner: { height: 170, borderRadius: radius.card, overflow: 'hidden' } });
