import { getReadOnlyReason } from '@wildland/core/access/roles';
import { getDrawingFields, type Drawing } from '@wildland/core/editing/drawing';
import type { Feature, NewFeature } from '@wildland/core/model/feature';
import { getFeatureTitle, getNameAfterChange } from '@wildland/core/model/featureNames';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Notice } from '../../../ui/Notice';
import { useIncident } from '../../incidents/useIncidents';
import { useFeatures } from '../../map/useFeatures';
import { useMap } from '../../map/useMap';
import { useMapContent } from '../../map/useMapContent';
import { FeatureSheet } from '../FeatureSheet';
import { useCreateFeature } from '../useCreateFeature';
import { useExclusiveSave } from '../useExclusiveSave';
import { useDrawingActions } from './useDrawing';

interface FinishDrawing {
  canSave: boolean;
  saveDrawing: () => void;
  discardDrawing: () => void;
  readOnlyNotice: ReactNode;
}

/** A drawing whose incident is read-only or gone is saved to the personal map, so it is never lost. */
export function useFinishDrawing(drawing: Drawing): FinishDrawing {
  const { subject, draft } = drawing;
  const { features: repository } = useRuntime();
  const { confirmAction, showToast } = useFeedback();
  const { closeDrawing } = useDrawingActions();
  const map = useMap();
  const createFeature = useCreateFeature();
  const runSave = useExclusiveSave();

  const openIncidentId = useMapContent().incidentId;
  const original = subject.purpose === 'reshape' ? subject.original : undefined;
  const incidentId = original ? original.incidentId : openIncidentId;
  const incident = useIncident(incidentId);
  const mapFeatures = useFeatures(incidentId) ?? [];
  const isWritable = incident ? getReadOnlyReason(incident) === null : incidentId === null;
  const fields = getDrawingFields(drawing);

  function saveFields(newFields: NewFeature): Promise<Feature> {
    if (!isWritable) return createFeature(null, { ...original, ...newFields });
    if (!original) return createFeature(incidentId, newFields);
    return repository.updateFeature(original, {
      ...newFields,
      name: getNameAfterChange(original, newFields, mapFeatures),
    });
  }

  function saveDrawing(): void {
    if (!fields) return;
    runSave(async () => {
      const feature = await saveFields(fields);
      closeDrawing();
      if (feature.incidentId === openIncidentId)
        map.openPanel(<FeatureSheet featureId={feature.id} />);
      else
        showToast(
          `${getFeatureTitle(feature)} saved to ${isWritable && incident ? incident.name : 'My map'}`,
        );
    });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed =
      subject.purpose === 'measure' ||
      draft.appliedSteps.length === 0 ||
      (await confirmAction({
        title: original ? 'Discard these changes?' : `Discard this ${draft.shape.kind}?`,
        message: 'What you drew hasn’t been saved to the map.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep drawing',
        isDestructive: true,
      }));
    if (isConfirmed) closeDrawing();
  }

  return {
    // Saving during a move would drop that move without a word.
    canSave: fields !== null && !('origin' in draft.mode),
    saveDrawing,
    discardDrawing: () => void confirmDiscard(),
    readOnlyNotice: !isWritable && (
      <Notice icon={Lock} message="You can’t change this incident, so this saves to My map." />
    ),
  };
}
