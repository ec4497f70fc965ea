import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Ruler from 'lucide-react-native/icons/ruler';
import type { MapAction } from '../map/moreActions';
import { useDrawingActions } from './drawing/useDrawing';

export const FEATURE_LIST_ACTION: MapAction = {
  label: 'Features',
  icon: List,
  onPress: () => router.push('/features'),
};

export function useMeasureAction(): MapAction {
  const { startDrawing } = useDrawingActions();
  return {
    label: 'Measure',
    icon: Ruler,
    shortcut: 'R',
    onPress: () => startDrawing({ purpose: 'measure', kind: 'line' }, null),
  };
}
