import type { Network } from '@wildland/app/src/services/Network';

export const network: Network = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  watchConnectivity(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    addEventListener('online', () => listener(true), { signal });
    addEventListener('offline', () => listener(false), { signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
