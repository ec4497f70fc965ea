import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import { syncEndpoint } from '@wildland/core/sync/protocol';
import { SyncEngine, type SyncStatus } from '@wildland/core/sync/syncEngine';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../../services/Network';
import type { ApiClient } from '../api/ApiClient';
import type { RealtimeClient } from '../api/RealtimeClient';
import type { RepositoryContext } from '../repositoryContext';
import { DeviceSyncStore } from './DeviceSyncStore';

const PULL_TRIGGERS: ServerMessage['type'][] = [
  'subscribed',
  'feature-changed',
  'incident-changed',
];

interface SyncDependencies extends RepositoryContext {
  api: ApiClient;
  realtime: RealtimeClient;
  network: Network;
}

interface ConnectionState {
  status: SyncStatus;
  isOnline: boolean;
}

/** Decides when the sync engine runs and when the socket is open. */
export class SyncController {
  readonly state = createStore<ConnectionState>(() => ({
    status: { phase: 'idle' },
    isOnline: true,
  }));
  /** The time of the last heartbeat that found nothing to sync; 0 before the first. */
  readonly confirmedAt = createStore(() => 0);
  private readonly engine: SyncEngine;

  constructor(private readonly dependencies: SyncDependencies) {
    const { api, clock } = dependencies;
    this.engine = new SyncEngine({
      store: new DeviceSyncStore(dependencies),
      clock,
      sendRequest: (request, signal) => api.callEndpoint(syncEndpoint, request, signal),
      onStatusChange: (status) => this.state.setState({ status }),
    });
  }

  /** Syncs after each save, realtime event, sign-in and reconnect, until the result is called. */
  startAutomaticSync(): () => Promise<void> {
    const { outbox, realtime, session, network } = this.dependencies;
    const unsubscribeFunctions = [
      outbox.entries.subscribe(() => {
        // A running sync rereads the outbox after each response.
        if (this.state.getState().status.phase !== 'syncing') void this.requestSync();
      }),
      realtime.subscribe(({ type }) => {
        if (PULL_TRIGGERS.includes(type)) void this.requestSync();
        if (type === 'heartbeat') this.confirmSynced();
      }),
      session.state.subscribe(({ token }, previous) => {
        if (token !== previous.token) void this.restartSync();
      }),
      network.watchConnectivity((isOnline) => {
        this.state.setState({ isOnline });
        void (isOnline ? this.restartSync() : this.stopSync());
      }),
    ];
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      return this.stopSync();
    };
  }

  async requestSync(): Promise<void> {
    if (this.dependencies.session.state.getState().token !== null) await this.engine.requestSync();
  }

  /** Reconnects and syncs at once, with the backoff reset. */
  async restartSync(): Promise<void> {
    this.dependencies.realtime.restartConnection();
    await this.engine.cancelSync();
    await this.requestSync();
  }

  /** A socket that is still open would have reported any change since the last sync. */
  private confirmSynced(): void {
    const { session, clock } = this.dependencies;
    const nowMs = clock.getTimeMs();
    const isIdle = this.state.getState().status.phase === 'idle';
    if (isIdle && session.getCapabilities(nowMs).canSync) this.confirmedAt.setState(nowMs);
  }

  private stopSync(): Promise<void> {
    this.dependencies.realtime.closeConnection();
    return this.engine.cancelSync();
  }
}
