import fastifyWebsocket from '@fastify/websocket';
import { REALTIME_PATH } from '@wildland/core/api/realtimeMessages';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { DeviceConnection } from './DeviceConnection';
import { listenForEvents } from './eventListener';
import { getIncidentRoomName, getRoomName, type ReplicaEvent } from './events';
import { PositionBatcher } from './PositionBatcher';
import { PositionBroadcaster } from './PositionBroadcaster';
import { registerPositionRoutes } from './positionRoutes';
import { RoomRegistry } from './RoomRegistry';

const MAX_MESSAGE_BYTES = 4096;
// Each reload makes a device pull, so reloading every socket at once would delay edits.
const MAX_CONCURRENT_RELOAD_COUNT = 20;

export async function registerRealtimeRoutes(context: ServerContext): Promise<void> {
  const { server } = context;
  const rooms = new RoomRegistry<DeviceConnection>();
  const batcher = new PositionBatcher(context);
  const broadcaster = new PositionBroadcaster((incidentId) =>
    rooms.getConnections(getIncidentRoomName(incidentId)),
  );
  const reloadLimit = pLimit(MAX_CONCURRENT_RELOAD_COUNT);

  function dispatchEvent(event: ReplicaEvent): void {
    switch (event.type) {
      case 'room-message': {
        const text = JSON.stringify(event.message);
        for (const connection of rooms.getConnections(event.roomName)) connection.sendText(text);
        break;
      }
      case 'position-update':
        broadcaster.addUpdate(event.message);
        break;
      case 'access-changed':
        for (const connection of rooms.getConnections(getRoomName(null, event.userId))) {
          void connection.queueRoomReload();
        }
    }
  }

  const stopListening = await listenForEvents(context, {
    onEvent: dispatchEvent,
    onReconnect: () =>
      void reloadLimit.map(rooms.getAllConnections(), (connection) => connection.queueRoomReload()),
  });
  server.addHook('onClose', async () => {
    await batcher.waitUntilSaved();
    await stopListening();
  });

  await server.register(fastifyWebsocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  server.get(REALTIME_PATH, { websocket: true }, (socket) => {
    new DeviceConnection(context, rooms, batcher, socket).startListening();
  });
  registerPositionRoutes(context, batcher);
}
