import type NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/deviceServices';

/** `isConnected` is null while the state is unknown. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected === true;
}

export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'configure' | 'fetch' | 'addEventListener'>,
): NetworkMonitor {
  // By default NetInfo polls a remote address to test reachability.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => hasConnection(await netInfo.fetch()),
    addChangeListener: listener =>
      netInfo.addEventListener(state => listener(hasConnection(state))),
  };
}
