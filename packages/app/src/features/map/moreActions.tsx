import type { IconComponent } from '../../ui/Icon';
import type { ColorName } from '../../ui/themes';
import { FEATURE_LIST_ACTION, useMeasureAction } from '../editor/useEditorActions';

export interface MapAction {
  label: string;
  icon: IconComponent;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

/** The actions that the toolbar's More button reveals. */
export function useMoreActions(): MapAction[] {
  return [useMeasureAction(), FEATURE_LIST_ACTION];
}
