import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

// The reachability probe would call a third-party host. Each request has its own timeout.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected, details }) =>
      listener({
        isOnline: isConnected === true,
        isUnmetered: details?.isConnectionExpensive === false,
      })
    ),
};
