import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../types';

export const connectivity: ConnectivityService = {
  // `isInternetReachable` is ignored: it is false on a site network that reaches only the organisation's server.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
