import fastifyWebsocket from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, REALTIME_PATH } from '@wildland/core/api/realtimeMessages';
import type { ServerContext } from '../context';
import { DeviceConnection } from './DeviceConnection';
import { listenForEvents } from './eventListener';
import { getRoomName, type ReplicaEvent } from './events';
import { PositionBatcher } from './PositionBatcher';
import { registerPositionRoutes } from './positionRoutes';
import { RoomRegistry } from './RoomRegistry';

const MAX_MESSAGE_BYTES = 4096;

function dispatchEvent(rooms: RoomRegistry<DeviceConnection>, event: ReplicaEvent): void {
  switch (event.type) {
    case 'room-message': {
      const text = JSON.stringify(event.message);
      for (const connection of rooms.getConnections(event.roomName)) connection.sendText(text);
      break;
    }
    case 'position-update': {
      const bytes = Buffer.from(JSON.stringify(event.message));
      for (const connection of rooms.getConnections(event.roomName)) {
        connection.sendPositionUpdate(bytes);
      }
      break;
    }
    case 'access-changed':
      for (const connection of rooms.getConnections(getRoomName(null, event.userId))) {
        connection.queueRoomReload();
      }
  }
}

export async function registerRealtimeRoutes(context: ServerContext): Promise<void> {
  const { server } = context;
  const rooms = new RoomRegistry<DeviceConnection>();
  const batcher = new PositionBatcher(context);

  const stopListening = await listenForEvents(context, {
    onEvent: (event) => dispatchEvent(rooms, event),
    onReconnect() {
      for (const connection of rooms.getAllConnections()) connection.queueRoomReload();
    },
  });
  const heartbeatTimer = setInterval(() => {
    for (const connection of rooms.getAllConnections()) connection.sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);
  server.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await batcher.waitUntilSaved();
    await stopListening();
  });

  await server.register(fastifyWebsocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  server.get(REALTIME_PATH, { websocket: true }, (socket) => {
    new DeviceConnection(context, rooms, batcher, socket).startListening();
  });
  registerPositionRoutes(context, batcher);
}
