import NetInfo from '@react-native-community/netinfo';

// The reachability check would call a third-party host. A failed request shows the same state.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
  addListener: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
