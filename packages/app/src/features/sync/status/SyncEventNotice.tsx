import { canManageIncident } from '@wildland/core/access/roles';
import type { ReactNode } from 'react';
import type { SyncEvent } from '../../../data/sync/syncCollections';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { useExclusiveSave } from '../../editor/useExclusiveSave';
import { useIncident } from '../../incidents/useIncidents';
import { describeEvent } from './syncEventText';

/** Explains `event`. The owner of an incident can also put its replaced details back. */
export function SyncEventNotice({ event }: { event: SyncEvent }): ReactNode {
  const { incidents, reviews } = useRuntime();
  const runSave = useExclusiveSave();
  const { loss } = event;
  const incident = useIncident(loss?.incidentId ?? null);
  const message = describeEvent({ ...event, incidentName: incident?.name ?? event.incidentName });
  const dismissEvent = (): void => runSave(() => reviews.dismissEvent(event));

  if (!loss || !incident || !canManageIncident(incident.role)) {
    return (
      <Notice tone="warning" message={message} action={{ label: 'OK', onPress: dismissEvent }} />
    );
  }

  // A deletion needs the confirmation that the incident's own screen asks for.
  const { deleted, ...restorableFields } = loss.lostFields;
  const restoreFields = async (): Promise<void> => {
    await incidents.updateIncident(incident, restorableFields);
    await reviews.dismissEvent(event);
  };
  return (
    <Card>
      <Notice tone="warning" message={message} />
      <Row gap="sm">
        <Button label="Keep current" variant="secondary" grow onPress={dismissEvent} />
        <Button label="Use mine" variant="secondary" grow onPress={() => runSave(restoreFields)} />
      </Row>
    </Card>
  );
}
