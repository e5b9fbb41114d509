import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../types';

// Internet reachability is ignored: it is false on a site network that reaches only the organisation's server. On iOS
// its check would also poll a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS reports no change that happened in the background, such as airplane mode being turned off in the settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());
    return () => {
      subscription.remove();
      unsubscribe();
    };
  },
};
