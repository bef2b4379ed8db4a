import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/lib/listeners';

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export function createDeviceNetwork(): Network {
  // NetInfo's reachability probe would contact Google. Only `isConnected` is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
