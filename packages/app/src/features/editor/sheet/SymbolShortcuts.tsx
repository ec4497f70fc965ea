import { findLineStatus } from '@wildland/core/editing/lineStatus';
import { normalizeBearingDeg } from '@wildland/core/geo/sphere';
import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import { findFeatureSymbol } from '@wildland/core/symbols/symbolCatalog';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Row } from '../../../ui/layout';
import type { MapAction } from '../../map/moreActions';

const ROTATION_STEP_DEG = 15;

/** The one-tap edits of a symbol: the status of control line, and the rotation of a break. */
export function SymbolShortcuts({
  feature,
  onSplit,
}: {
  feature: Feature;
  onSplit: () => void;
}): ReactNode {
  const { features } = useRuntime();
  const { runSave } = useFeedback();
  const symbol = findFeatureSymbol(feature);
  if (!symbol) return null;

  const saveFields = (fields: Partial<FeatureFields>): void =>
    runSave(() => features.updateFeature(feature, fields));
  const rotateSymbol = (angleDeg: number): void =>
    saveFields({ rotationDeg: normalizeBearingDeg(feature.rotationDeg + angleDeg) });
  const status = findLineStatus(feature);

  const actions: MapAction[] = [];
  if (status) {
    const button = status.isCompleted
      ? { label: 'Mark planned', icon: CircleDashed }
      : { label: 'Mark completed', icon: CircleCheck };
    actions.push(
      { ...button, onPress: () => saveFields({ symbolCode: status.toggledCode }) },
      { label: 'Split', icon: Scissors, onPress: onSplit },
    );
  }
  if (symbol.isRotatable) {
    actions.push(
      { label: 'Turn left', icon: RotateCcw, onPress: () => rotateSymbol(-ROTATION_STEP_DEG) },
      { label: 'Turn right', icon: RotateCw, onPress: () => rotateSymbol(ROTATION_STEP_DEG) },
    );
  }
  if (actions.length === 0) return null;

  return (
    <Row gap="sm" wrap>
      {actions.map(({ label, icon, onPress }) => (
        <Button key={label} label={label} icon={icon} variant="secondary" grow onPress={onPress} />
      ))}
    </Row>
  );
}
