import { SECOND_MS } from '@wildland/core/time/durations';
import { Client } from 'pg';
import type { ServerContext } from '../context';
import { getConnectionConfig } from '../db/connections';
import { EVENT_CHANNEL, type ReplicaEvent } from './events';

const RECONNECT_DELAY_MS = SECOND_MS;

interface EventHandlers {
  onEvent: (event: ReplicaEvent) => void;
  /** Events published while the connection was down are lost. */
  onReconnect: () => void;
}

/** Listens on a dedicated connection until the returned function is called. */
export async function listenForEvents(
  { config, server }: ServerContext,
  { onEvent, onReconnect }: EventHandlers,
): Promise<() => Promise<void>> {
  let client: Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function logConnectionError(error: unknown): void {
    server.log.warn(`Event listener connection failed: ${String(error)}`);
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => {
      openConnection().then(onReconnect, (error: unknown) => {
        logConnectionError(error);
        // A standby accepts the connection and refuses LISTEN. Ending it schedules the next attempt.
        void client.end();
      });
    }, RECONNECT_DELAY_MS);
  }

  async function openConnection(): Promise<void> {
    client = new Client(getConnectionConfig(config.DATABASE_URL));
    client.on('error', logConnectionError);
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) onEvent(JSON.parse(payload) as ReplicaEvent);
    });
    await client.connect();
    await client.query(`LISTEN ${EVENT_CHANNEL}`);
  }

  await openConnection();
  return async () => {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  };
}
