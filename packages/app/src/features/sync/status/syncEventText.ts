import { formatCount } from '@wildland/core/units/quantities';
import type { SyncEvent } from '../../../data/sync/syncCollections';

export function getEventSummary({ cause, incidentName }: SyncEvent): string {
  const name = incidentName ?? 'an incident';
  switch (cause) {
    case 'removed':
      return `You were removed from ${name}.`;
    case 'left':
      return `You left ${name}.`;
    case 'deleted':
      return `The owner deleted ${name}.`;
    case 'incident_rejected':
      return `Your change to ${name} wasn’t accepted. Only its owner can edit it.`;
    case 'restore':
      return 'The server was restored from a backup.';
  }
}

export function describeEvent(event: SyncEvent): string {
  const summary = getEventSummary(event);
  if (event.copyCount === 0) return summary;
  const features = formatCount(event.copyCount, 'feature');
  const qualifier = event.cause === 'restore' ? 'that it lacks' : 'that you hadn’t sent';
  return `${summary} My map has your version of ${features} ${qualifier}.`;
}
