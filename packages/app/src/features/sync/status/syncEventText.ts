import type { IncidentFields } from '@wildland/core/model/incident';
import { formatCount } from '@wildland/core/units/quantities';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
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
    case 'incident_overwritten':
      return `A later change to ${name} replaced yours.`;
    case 'restore':
      return 'The server was restored from a backup.';
  }
}

function listLostValues({ name, number, startDate, status }: Partial<IncidentFields>): string[] {
  return [
    name && `the name “${name}”`,
    number === '' ? 'no number' : number && `the number “${number}”`,
    startDate && `the start date ${format(parseISO(startDate), 'MMM d, yyyy')}`,
    status && `the status ${status}`,
  ].filter((phrase) => phrase !== undefined);
}

export function describeEvent(event: SyncEvent): string {
  const summary = getEventSummary(event);
  const lostValues = listLostValues(event.loss?.lostFields ?? {});
  if (lostValues.length > 0) return `${summary} You had set ${lostValues.join(' and ')}.`;
  if (event.copyCount === 0) return summary;
  const features = formatCount(event.copyCount, 'feature');
  const qualifier = event.cause === 'restore' ? 'that it lacks' : 'that you hadn’t sent';
  return `${summary} My map has your version of ${features} ${qualifier}.`;
}
