import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability check polls a Google address. The system's own answer is enough.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports the current state, then each change. Returns a function that stops watching. */
export function watchOnline(listener: (online: boolean) => void): () => void {
  // null means "not known yet", which must not flash the offline strip.
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
