import type { Clock } from '@wildland/core/time/clock';
import type { Network } from '../services/Network';
import type { SecureStorage } from '../services/SecureStorage';
import { ApiClient } from './api/ApiClient';
import { RealtimeClient } from './api/RealtimeClient';
import { DocumentStore } from './database/DocumentStore';
import { checkFormatVersion } from './database/formatVersion';
import type { DatabaseDriver } from './database/schema';
import { FeatureRepository } from './FeatureRepository';
import { IncidentRepository } from './IncidentRepository';
import type { RepositoryContext } from './repositoryContext';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';
import { Outbox } from './sync/Outbox';
import { ReviewRepository } from './sync/ReviewRepository';
import { SyncController } from './sync/SyncController';
import { TransferRepository } from './sync/TransferRepository';

export interface DataServices {
  /** The backend's address, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  /** Returns a new lowercase UUID. */
  generateId: () => string;
  network: Network;
  openDatabaseDriver: () => Promise<DatabaseDriver>;
  secureStorage: SecureStorage;
}

/** Storage, session and sync. None of it imports React or React Native, so it also runs in Node. */
export interface DataLayer extends RepositoryContext {
  settings: SettingsStore;
  api: ApiClient;
  realtime: RealtimeClient;
  sync: SyncController;
  features: FeatureRepository;
  incidents: IncidentRepository;
  reviews: ReviewRepository;
  transfers: TransferRepository;
}

/** Opens the database. No request is made until `sync` is asked to run. */
export async function openDataLayer(services: DataServices): Promise<DataLayer> {
  const { clock, generateId, network, secureStorage } = services;
  const documents = new DocumentStore(await services.openDatabaseDriver());
  await checkFormatVersion(documents);
  const [settings, session, outbox] = await Promise.all([
    SettingsStore.loadSettings(documents),
    SessionStore.loadSession(documents, secureStorage),
    Outbox.loadOutbox(documents),
  ]);

  const context: RepositoryContext = { documents, outbox, session, clock, generateId };
  const api = new ApiClient(services, session);
  const realtime = new RealtimeClient(services, session);
  return {
    ...context,
    settings,
    api,
    realtime,
    sync: new SyncController({ ...context, api, realtime, network }),
    features: new FeatureRepository(context),
    incidents: new IncidentRepository(context),
    reviews: new ReviewRepository(context),
    transfers: new TransferRepository(context),
  };
}
