import { getCombinedBounds } from '@wildland/core/geo/bounds';
import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import type { TaskOptions } from '@wildland/core/time/task';
import { formatCount } from '@wildland/core/units/quantities';
import { impactAsync } from 'expo-haptics';
import FileCheck from 'lucide-react-native/icons/file-check';
import { createStore } from 'zustand';
import { memoizePerRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/useRuntime';
import { useSettingValue } from '../../runtime/useSetting';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { joinDetails } from '../../ui/joinDetails';
import { useOpenMap } from '../incidents/useIncidents';
import { useMap } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { formatFireArea } from './FeatureSummaryCard';

interface ImportRequest {
  fileName: string;
  incidentId: string | null;
  features: FeatureFields[];
}

interface CompletedImport extends ImportRequest {
  features: Feature[];
}

export const getLastImportStore = memoizePerRuntime(() =>
  createStore<{ lastImport?: CompletedImport }>(() => ({})),
);

/** Returns a function that deletes imported features in one batch. */
export function useUndoImport(): (features: Feature[]) => void {
  const { features: repository, clock } = useRuntime();
  const { runSave, showToast } = useFeedback();
  return (features) =>
    runSave(async () => {
      await repository.saveEdits(
        features.map((original) => ({ type: 'update', original, fields: { deleted: true } })),
        { clock },
      );
      showToast(`Removed ${formatCount(features.length, 'feature')}`);
    });
}

/** Returns a function that saves all features or none, then shows them on the map with Undo. */
export function useSaveImport(): (request: ImportRequest, options: TaskOptions) => Promise<void> {
  const runtime = useRuntime();
  const map = useMap();
  const openMap = useOpenMap();
  const undoImport = useUndoImport();
  const { showSnackbar } = useFeedback();
  const unitSystem = useSettingValue(unitSystemSetting);

  return async (request, options) => {
    const { incidentId } = request;
    const features = await runtime.features.saveEdits(
      request.features.map((feature) => ({ type: 'create', incidentId, feature })),
      options,
    );
    getLastImportStore(runtime).setState({ lastImport: { ...request, features } });
    // The preview has cached the bounds and area of `request.features`, of which these are copies.
    const bounds = getCombinedBounds(request.features);
    if (bounds) map.showBounds(bounds);
    openMap(incidentId);
    showSnackbar({
      icon: FileCheck,
      message: joinDetails(
        `Added ${formatCount(features.length, 'feature')}`,
        formatFireArea(request.features, unitSystem),
      ),
      action: { label: 'Undo', onPress: () => undoImport(features) },
    });
    void impactAsync();
  };
}
