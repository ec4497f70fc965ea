import { canEditFeature } from '@wildland/core/access/roles';
import type { Feature } from '@wildland/core/model/feature';
import { formatCount } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { getMapName } from '../incidents/incidentText';
import { useIncident } from '../incidents/useIncidents';
import { useFeatures } from '../map/useFeatures';
import { formatFileName } from './formatFileName';
import { getLastImportStore, useUndoImport } from './useSaveImport';

interface UndoableImport {
  fileName: string;
  mapName: string;
  remainingFeatures: Feature[];
}

/** The last import; null once its features are gone or read-only. */
export function useUndoableImport(): UndoableImport | null {
  const { lastImport } = useStore(getLastImportStore(useRuntime()));
  const incidentId = lastImport?.incidentId ?? null;
  const incident = useIncident(incidentId) ?? null;
  const importedIds = new Set(lastImport?.features.map(({ id }) => id));
  const remainingFeatures = useFeatures(incidentId)?.filter(({ id }) => importedIds.has(id)) ?? [];
  if (!lastImport || remainingFeatures.length === 0 || !canEditFeature(incident)) return null;
  return { fileName: lastImport.fileName, mapName: getMapName(incident), remainingFeatures };
}

/** Keeps Undo available after its snackbar has gone. */
export function LastImportSection({
  fileName,
  mapName,
  remainingFeatures,
}: UndoableImport): ReactNode {
  const undoImport = useUndoImport();
  const { confirmAction } = useFeedback();
  const summary = `${formatCount(remainingFeatures.length, 'feature')} on ${mapName}`;

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: `This deletes ${summary}, including any changes made since.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) undoImport(remainingFeatures);
  }

  return (
    <Section title="Last import">
      <ListGroup>
        <ListRow
          title={formatFileName(fileName)}
          subtitle={summary}
          trailing={
            <Button label="Undo import" variant="link" onPress={() => void confirmUndo()} />
          }
        />
      </ListGroup>
    </Section>
  );
}
