import type { IncidentSymbol } from '@wildland/core/symbols/symbolCatalog';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Shapes from 'lucide-react-native/icons/shapes';
import Spline from 'lucide-react-native/icons/spline';
import { useState, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { useIsSmallPhone } from '../map/layout/useIsSmallPhone';
import { ToolbarButton } from '../map/ToolbarButton';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { SymbolPicker } from '../symbols/SymbolPicker';
import { NewPointPanel } from './drawing/NewPointPanel';
import { useDrawingActions } from './drawing/useDrawing';
import { lastSymbolCodesSetting } from './editorSettings';
import { useMarkWaypoint } from './useMarkWaypoint';

/** The toolbar's buttons that add a feature. */
export function EditTools(): ReactNode {
  const map = useMap();
  const isReadOnly = useMapContent().readOnlyReason !== null;
  const isSmallPhone = useIsSmallPhone();
  const markWaypoint = useMarkWaypoint();
  const { startDrawing } = useDrawingActions();
  const lastSymbolCodes = useSettingValue(lastSymbolCodesSetting);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function drawShape(kind: 'line' | 'polygon', symbolCode = lastSymbolCodes[kind]): void {
    startDrawing({ purpose: 'create', kind }, symbolCode);
  }

  function drawSymbol(symbol?: IncidentSymbol): void {
    setIsPickerOpen(false);
    if (!symbol || symbol.kind === 'point') map.openPanel(<NewPointPanel symbol={symbol} />);
    else drawShape(symbol.kind, symbol.code);
  }

  return (
    <>
      <Button
        label="Mark"
        shortcut="M"
        icon={isSmallPhone ? undefined : MapPinPlus}
        variant="accent"
        grow
        disabled={isReadOnly}
        onPress={markWaypoint}
      />
      <ToolbarButton
        label="Symbol"
        shortcut="S"
        icon={Shapes}
        disabled={isReadOnly}
        onPress={() => setIsPickerOpen(true)}
      />
      <ToolbarButton
        label="Line"
        shortcut="L"
        icon={Spline}
        disabled={isReadOnly}
        onPress={() => drawShape('line')}
      />
      <ToolbarButton
        label="Polygon"
        shortcut="P"
        icon={Pentagon}
        disabled={isReadOnly}
        onPress={() => drawShape('polygon')}
      />
      {isPickerOpen && (
        <SymbolPicker
          onSelect={drawSymbol}
          onClear={drawSymbol}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
