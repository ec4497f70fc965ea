import { NO_ENTITLEMENT } from '@wildland/core/model/entitlement';
import { writeEntitlement } from '@wildland/server/billing/entitlements';
import { addMember } from '@wildland/server/incidents/memberships';
import type { LoggedEdit } from './editLog';
import type { SeededRandom } from './SeededRandom';
import type { ServerArchive } from './ServerArchive';
import type { SimulatedDevice } from './SimulatedDevice';
import type { SimulatedServer } from './SimulatedServer';

/** The state of one seed. */
export interface Scenario {
  server: SimulatedServer;
  random: SeededRandom;
  userIds: string[];
  devices: SimulatedDevice[];
  incidentId: string;
  stepIndex: number;
  /** The number of unique field values generated so far. */
  valueCount: number;
  edits: LoggedEdit[];
  archive: ServerArchive;
  /** `${userId}/${changeId}` for each notice that reached a device's storage. */
  deliveredNoticeKeys: Set<string>;
  /** Requests that the network may deliver again at any later time. */
  acknowledgedRequests: { path: string; init: RequestInit }[];
  violations: string[];
  recordEvent: (name: string, detail?: string) => void;
}

export type Action = (scenario: Scenario, device: SimulatedDevice) => Promise<void>;

export function setEntitlement(
  server: SimulatedServer,
  userId: string,
  status: 'active' | 'expired',
): Promise<void> {
  return writeEntitlement(server.context.db, userId, { ...NO_ENTITLEMENT, status });
}

export function addEditor({ server, incidentId }: Scenario, userId: string): Promise<void> {
  return server.context.db
    .transaction()
    .execute((transaction) => addMember(transaction, { incidentId, userId, role: 'editor' }));
}

export function archiveServerState({ archive, server, ...scenario }: Scenario): Promise<void> {
  return archive.updateArchive(server.context.db, [scenario.incidentId, ...scenario.userIds]);
}
