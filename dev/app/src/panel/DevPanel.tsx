import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { create, useStore } from 'zustand';

import { chooseFile } from '../browser/browserDocuments';
import { SAFE_AREA_INSETS } from '../browser/emulateSafeArea';
import type { DeviceState, DeviceStore } from '../fakes/deviceState';
import type { TestLogin } from '../previewControls';
import { OptionGroup } from './OptionGroup';

const usePanelStore = create(() => ({ isOpen: false }));

export function openPanel(): void {
  usePanelStore.setState({ isOpen: true });
}

function closePanel(): void {
  usePanelStore.setState({ isOpen: false });
  // The panel stands in for the system settings, so closing it returns the app to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

interface DevPanelProps {
  device: DeviceStore;
  logins: (TestLogin & { label: string })[];
  onSignIn: (login: TestLogin) => Promise<void>;
}

export function DevPanel({ device, logins, onSignIn }: DevPanelProps) {
  const state = useStore(device);
  const isOpen = usePanelStore((panel) => panel.isOpen);
  const [signInError, setSignInError] = useState<string | null>(null);

  function createOptions<Key extends keyof DeviceState>(key: Key, valueByLabel: Record<string, DeviceState[Key]>) {
    return Object.entries(valueByLabel).map(([label, value]) => ({
      label,
      isSelected: state[key] === value,
      onPress: () => device.setState({ [key]: value }),
    }));
  }

  function signIn(login: TestLogin) {
    setSignInError(null);
    onSignIn(login).then(closePanel, (error) => setSignInError(String(error)));
  }

  async function chooseSelfie() {
    const file = await chooseFile('image/*');
    if (file) {
      device.setState({ selfieDataUrl: file.uri });
    }
  }

  if (!isOpen) {
    return state.isPanelButtonVisible ? (
      <Pressable role="button" aria-label="Open the dev panel" onPress={openPanel} style={styles.openButton}>
        <Text style={styles.openLabel}>{state.isOnline ? 'Dev' : 'Dev · offline'}</Text>
      </Pressable>
    ) : null;
  }

  const permissionByLabel = { Granted: 'granted', 'Not asked': 'undetermined', Denied: 'denied' } as const;
  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <OptionGroup
          title="Sign in as"
          options={logins.map((login) => ({ label: login.label, onPress: () => signIn(login) }))}
        />
        {signInError && <Text style={styles.error}>{signInError}</Text>}
        <OptionGroup title="Connection" options={createOptions('isOnline', { Online: true, Offline: false })} />
        <OptionGroup
          title="Position from the centre of Marina site"
          options={createOptions('position', {
            '50 m, inside': 'inside',
            '500 m, outside': 'outside',
            'Poor accuracy': 'inaccurate',
            Mocked: 'mocked',
            'No fix': 'unavailable',
          })}
        />
        <OptionGroup
          title="Location permission"
          options={createOptions('locationPermission', {
            ...permissionByLabel,
            Approximate: 'approximate',
            'Location off': 'disabled',
          })}
        />
        <OptionGroup title="Camera permission" options={createOptions('cameraPermission', permissionByLabel)} />
        <OptionGroup
          title="Selfie"
          options={[
            ...createOptions('selfieDataUrl', { 'Drawn portrait': null }),
            { label: 'Choose a photo…', isSelected: state.selfieDataUrl !== null, onPress: chooseSelfie },
          ]}
        />
      </ScrollView>
      <Pressable role="button" aria-label="Close the dev panel" onPress={closePanel} style={styles.backdrop} />
    </View>
  );
}

const styles = StyleSheet.create({
  // In the emulated status bar, where it covers nothing of the app.
  openButton: {
    position: 'absolute',
    top: (SAFE_AREA_INSETS.top - 24) / 2,
    alignSelf: 'center',
    height: 24,
    justifyContent: 'center',
    paddingHorizontal: 24,
    borderRadius: 12,
    backgroundColor: '#1A1D27',
  },
  openLabel: { color: '#A3ABBA', fontSize: 11, fontWeight: '600' },
  panel: { flexGrow: 0, maxHeight: '88%', backgroundColor: '#0F1117' },
  content: { gap: 14, padding: 16 },
  error: { color: '#F98B8B', fontSize: 13 },
  backdrop: { flex: 1, backgroundColor: '#00000066' },
});
