import type { Feature } from '@wildland/core/model/feature';
import { formatFeatureSet } from '@wildland/core/model/featureNames';
import Trash from 'lucide-react-native/icons/trash';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { buildUpdates, useUndoSnackbar } from './useUndoSnackbar';

/** Returns a function that deletes features once the user confirms, and then calls `onDeleted`. */
export function useDeleteFeatures(): (features: Feature[], onDeleted?: () => void) => void {
  const { features: repository } = useRuntime();
  const { confirmAction, runSave } = useFeedback();
  const showUndoSnackbar = useUndoSnackbar();

  async function confirmAndDelete(features: Feature[], onDeleted?: () => void): Promise<void> {
    const subject = formatFeatureSet(features);
    const isShared = features.some(({ incidentId }) => incidentId !== null);
    const isConfirmed = await confirmAction({
      title: `Delete ${subject}?`,
      message: `${isShared ? 'This changes the map for everyone on the incident. ' : ''}Recently deleted keeps features for 30 days.`,
      confirmLabel: features.length === 1 ? 'Delete' : `Delete ${subject}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runSave(async () => {
      const deletedFeatures = await repository.saveEdits(buildUpdates(features, { deleted: true }));
      onDeleted?.();
      showUndoSnackbar({
        icon: Trash,
        message: `${subject} deleted`,
        undoEdits: buildUpdates(deletedFeatures, { deleted: false }),
      });
    });
  }

  return (features, onDeleted) => void confirmAndDelete(features, onDeleted);
}
