import { on, once } from 'node:events';
import {
  REALTIME_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@wildland/core/api/realtimeMessages';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens an unauthenticated socket that is closed when the test finishes. */
export async function openSocket(server: { url: string }, path = REALTIME_PATH) {
  const socket = new WebSocket(server.url + path);
  onTestFinished(() => socket.terminate());
  const messageEvents = on(socket, 'message');
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  const receivedTexts: string[] = [];
  socket.on('message', (data: Buffer) => receivedTexts.push(data.toString()));
  await once(socket, 'open');

  return {
    closeCode,
    receivedTexts,
    sendText: (text: string) => socket.send(text),
    sendMessage: (message: ClientMessage) => socket.send(JSON.stringify(message)),
    /** Returns the next message of `type`, skipping those of other types. */
    async readMessage<Type extends ServerMessage['type']>(type: Type) {
      for (;;) {
        const { value } = await messageEvents.next();
        const message = JSON.parse(String(value[0]));
        if (message.type === type) return message as Extract<ServerMessage, { type: Type }>;
      }
    },
  };
}

/** Opens a socket for `user` and waits until it is in its rooms. */
export async function connectSocket(server: { url: string }, user: { token: string }) {
  const socket = await openSocket(server);
  socket.sendMessage({ type: 'authenticate', token: user.token });
  await socket.readMessage('subscribed');
  return socket;
}
