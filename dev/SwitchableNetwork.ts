import type { Network } from '@wildland/app/src/services/Network';
import { createStore } from 'zustand/vanilla';

/** Wraps a real network with a switch that works like airplane mode. */
export class SwitchableNetwork implements Network {
  readonly state = createStore(() => ({ isOnline: true }));

  constructor(private readonly network: Network) {}

  setIsOnline(isOnline: boolean): void {
    this.state.setState({ isOnline });
  }

  fetch: Network['fetch'] = (url, init) =>
    this.state.getState().isOnline
      ? this.network.fetch(url, init)
      : Promise.reject(new TypeError('Network request failed: the network is switched off'));

  openSocket: Network['openSocket'] = (url) => {
    const socket = this.network.openSocket(url);
    if (!this.state.getState().isOnline) socket.close();
    return socket;
  };

  watchConnectivity: Network['watchConnectivity'] = (listener) => {
    const unsubscribeFromSwitch = this.state.subscribe(({ isOnline }) => listener(isOnline));
    const unsubscribeFromNetwork = this.network.watchConnectivity((isOnline) =>
      listener(isOnline && this.state.getState().isOnline),
    );
    return () => {
      unsubscribeFromSwitch();
      unsubscribeFromNetwork();
    };
  };
}
