import type { Change } from '@wildland/core/sync/protocol';
import type { Clock } from '@wildland/core/time/clock';
import type { DocumentStore } from './database/DocumentStore';
import type { SessionStore } from './SessionStore';
import type { Outbox } from './sync/Outbox';

export interface RepositoryContext {
  documents: DocumentStore;
  outbox: Outbox;
  session: SessionStore;
  clock: Clock;
  generateId: () => string;
}

type ChangeHeader = Pick<Change, 'changeId' | 'baseVersion' | 'baseChangeIds' | 'updatedAt'>;

/** `base` is the record as the user saw it when the edit began; omitted for a new record. */
export function buildChangeHeader(
  { clock, generateId }: RepositoryContext,
  base?: { version: number; localChangeIds: string[] },
): ChangeHeader {
  return {
    changeId: generateId(),
    baseVersion: base?.version ?? 0,
    baseChangeIds: base?.localChangeIds ?? [],
    updatedAt: clock.getTimeMs(),
  };
}
