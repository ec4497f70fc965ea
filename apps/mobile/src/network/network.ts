import type { Network } from '@wildland/app/src/services/Network';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { fetchResponse } from './fetchResponse';

export const network: Network = {
  fetch: fetchResponse,
  openSocket: (url) => new WebSocket(url),
  watchConnectivity(listener) {
    let lastState: NetworkState | undefined;
    let isSubscribed = true;

    // Android repeats the state as signal strength varies, and each report restarts a sync.
    function reportChange(state: NetworkState): void {
      if (!isSubscribed || state.type === lastState?.type) return;
      lastState = state;
      // On Android, `isConnected` is false on a transport that the library does not know, such as
      // satellite, and `isInternetReachable` is false on a camp network with only a local server.
      listener(state.type !== NetworkStateType.NONE);
    }

    const subscription = addNetworkStateListener(reportChange);
    void getNetworkStateAsync().then((state) => reportChange(lastState ?? state));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
