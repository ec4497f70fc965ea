export interface Network {
  /** Must stream the response body, which the API client watches for progress. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  openSocket: (url: string) => WebSocket;
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
