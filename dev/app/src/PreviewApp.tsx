import { App } from '@crewfold/mobile/src/App';
import { signIn, signOut } from '@crewfold/mobile/src/store/session';
import { useSessionStore } from '@crewfold/mobile/src/store/sessionStore';
import { StyleSheet, View } from 'react-native';

import logins from '../../server/logins.json';
import { allowTouchScrolling } from './browser/allowTouchScrolling';
import { blockRequestsWhileOffline } from './browser/blockRequestsWhileOffline';
import { createBrowserServices } from './browser/createBrowserServices';
import { emulateFontScale } from './browser/emulateFontScale';
import { emulateInactiveScreens } from './browser/emulateInactiveScreens';
import { emulateLayoutEvents } from './browser/emulateLayoutEvents';
import { emulateSafeArea } from './browser/emulateSafeArea';
import { createPersistentDeviceStore, resolveApiUrl } from './browser/previewStorage';
import { DevPanel, openPanel } from './panel/DevPanel';
import type { TestLogin } from './previewControls';

const MAX_PHONE_WIDTH = 430;

const apiUrl = resolveApiUrl();
const device = createPersistentDeviceStore();
const services = createBrowserServices({
  apiUrl,
  device,
  onOpenSettings() {
    if (device.getState().isPanelButtonVisible) {
      openPanel();
    }
  },
});

const sessionRestored = new Promise<void>((resolve) =>
  useSessionStore.subscribe((state) => state.isRestored && resolve()),
);

async function switchUser({ organisationCode, username, password }: TestLogin): Promise<void> {
  await sessionRestored;
  await signOut(services);
  await signIn(services, { organisationCode, username, password });
}

blockRequestsWhileOffline(apiUrl, device);
emulateSafeArea();
emulateLayoutEvents();
emulateInactiveScreens();
allowTouchScrolling();
window.crewfoldPreview = {
  setDevice(changes) {
    device.setState(changes);
    // A permission changes only in the system settings, from which the app then returns.
    if (changes.cameraPermission || changes.locationPermission) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  },
  emulateFontScale,
  signIn: switchUser,
};

export function PreviewApp() {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <App services={services} />
        <DevPanel device={device} logins={logins} onSignIn={switchUser} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#64748B' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
