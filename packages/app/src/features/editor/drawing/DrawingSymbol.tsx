import { getDrawingSymbolCode, type Drawing } from '@wildland/core/editing/drawing';
import { DEFAULT_FEATURE_COLOR } from '@wildland/core/model/feature';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useSetting } from '../../../runtime/useSetting';
import { IconTile } from '../../../ui/IconTile';
import { Touchable } from '../../../ui/Touchable';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { SymbolPicker } from '../../symbols/SymbolPicker';
import { lastSymbolCodesSetting } from '../editorSettings';
import { useDrawingActions } from './useDrawing';

const GEOMETRY_TYPES = { point: 'Point', line: 'LineString', polygon: 'Polygon' } as const;

export function DrawingIcon({
  drawing,
  onPress,
}: {
  drawing: Drawing;
  onPress: () => void;
}): ReactNode {
  const { subject, draft } = drawing;
  if (subject.purpose === 'measure') return <IconTile icon={Ruler} />;
  const feature = {
    geometry: { type: GEOMETRY_TYPES[draft.shape.kind] },
    symbolCode: getDrawingSymbolCode(drawing),
    color: subject.purpose === 'reshape' ? subject.original.color : DEFAULT_FEATURE_COLOR,
  };
  return (
    <Touchable aria-label="Change symbol" onPress={() => onPress()}>
      <FeatureIcon feature={feature} />
    </Touchable>
  );
}

export function DrawingSymbolPicker({
  drawing,
  onClose,
}: {
  drawing: Drawing;
  onClose: () => void;
}): ReactNode {
  const { kind } = drawing.draft.shape;
  const { setSymbolCode } = useDrawingActions();
  const [lastSymbolCodes, setLastSymbolCodes] = useSetting(lastSymbolCodesSetting);

  function chooseSymbol(symbolCode: string | null): void {
    setSymbolCode(symbolCode);
    if (drawing.subject.purpose === 'create')
      setLastSymbolCodes({ ...lastSymbolCodes, [kind]: symbolCode });
    onClose();
  }

  return (
    <SymbolPicker
      kind={kind}
      selectedCode={getDrawingSymbolCode(drawing)}
      onSelect={({ code }) => chooseSymbol(code)}
      onClear={() => chooseSymbol(null)}
      onClose={onClose}
    />
  );
}
