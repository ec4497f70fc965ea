import type { Network } from '@wildland/app/src/services/Network';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { fetch } from 'expo/fetch';

export const network: Network = {
  // React Native's own fetch cannot stream a response.
  fetch,
  openSocket: (url) => new WebSocket(url),
  watchConnectivity(listener) {
    let lastState: NetworkState | undefined;
    let isSubscribed = true;

    // Android repeats the state as signal strength varies, and each report restarts a sync.
    function reportChange(state: NetworkState): void {
      if (lastState && state.isConnected === lastState.isConnected && state.type === lastState.type)
        return;
      lastState = state;
      // Not `isInternetReachable`, which is false on a camp network that has only a local server.
      if (isSubscribed) listener(state.isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportChange);
    void getNetworkStateAsync().then((state) => reportChange(lastState ?? state));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
