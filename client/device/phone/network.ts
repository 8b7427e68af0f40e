import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../types.ts';

export function watchNetwork(): Network {
  // Left alone, the library tests the connection by calling a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => mayBeConnected(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(mayBeConnected(state))),
  };
}

/** While the state is unknown, a request is worth trying. */
function mayBeConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}
