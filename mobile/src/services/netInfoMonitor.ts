import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

// The default reachability check polls a third-party host. Request outcomes decide what is offline.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoMonitor: NetworkMonitor = {
  subscribe(onChange) {
    let previousType: NetInfoStateType | null = null;
    // NetInfo also reports the initial state and changes of signal strength.
    return NetInfo.addEventListener(({ type }) => {
      if (previousType !== null && type !== previousType) onChange();
      previousType = type;
    });
  },
};
