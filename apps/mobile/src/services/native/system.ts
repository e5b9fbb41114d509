import { Linking } from 'react-native';

import type { SystemService } from '../types';

// `canOpenURL` is false for any scheme that the manifest does not list, so try to open the URL instead.
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const system: SystemService = {
  openSettings: () => Linking.openSettings(),
  openUrl,
  dialPhoneNumber: (phoneNumber) => openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
};
