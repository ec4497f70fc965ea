import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import type { FeatureEdit } from '../../data/FeatureRepository';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import type { IconComponent } from '../../ui/Icon';

interface UndoSnackbar {
  icon: IconComponent;
  message: string;
  undoEdits: FeatureEdit[];
}

/** The edits that write `fields` to each of `features`. */
export function buildUpdates(features: Feature[], fields: Partial<FeatureFields>): FeatureEdit[] {
  return features.map((original) => ({ type: 'update', original, fields }));
}

/** Returns a function that reports a saved change, with a button that reverses it. */
export function useUndoSnackbar(): (snackbar: UndoSnackbar) => void {
  const { features } = useRuntime();
  const { runSave, showSnackbar } = useFeedback();
  return ({ undoEdits, ...snackbar }) =>
    showSnackbar({
      ...snackbar,
      action: { label: 'Undo', onPress: () => runSave(() => features.saveEdits(undoEdits)) },
    });
}
