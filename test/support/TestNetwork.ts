import { fetch, WebSocket } from 'undici';
import { SwitchableNetwork } from '../../dev/SwitchableNetwork';

/** Real HTTP and WebSocket connections from Node, with `setIsOnline` for airplane mode. */
export class TestNetwork extends SwitchableNetwork {
  constructor() {
    super({
      fetch,
      openSocket: (url) => new WebSocket(url),
      watchConnectivity(listener) {
        listener(true);
        return () => undefined;
      },
    });
  }
}
