import { FIXED_SCALES, formatScale } from '@wildland/core/print/printArea';
import {
  formatQuantity,
  getDistanceQuantity,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListGroup } from '../../ui/ListGroup';
import { ModalSheet } from '../../ui/ModalSheet';
import { unitSystemSetting } from '../settings/displaySettings';

const PAPER_UNITS: Record<UnitSystem, { label: string; lengthM: number }> = {
  us: { label: '1 in', lengthM: 0.0254 },
  metric: { label: '1 cm', lengthM: 0.01 },
};

interface ScaleSheetProps {
  fixedScale: number | null;
  onChange: (scale: number | null) => void;
  onClose: () => void;
}

export function ScaleSheet({ fixedScale, onChange, onClose }: ScaleSheetProps): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const { label, lengthM } = PAPER_UNITS[unitSystem];
  return (
    <ModalSheet title="Scale" onClose={onClose}>
      <ListGroup>
        {[null, ...FIXED_SCALES].map((scale) => (
          <ChoiceRow
            key={scale ?? 'fit'}
            role="radio"
            title={scale ? formatScale(scale) : 'Fit'}
            value={
              scale
                ? `${label} = ${formatQuantity(getDistanceQuantity(scale * lengthM, unitSystem))}`
                : 'Follows your zoom'
            }
            isChecked={scale === fixedScale}
            onPress={() => {
              onChange(scale);
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
