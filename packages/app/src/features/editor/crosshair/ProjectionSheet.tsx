import { valibotResolver } from '@hookform/resolvers/valibot';
import type { Placement } from '@wildland/core/editing/draft';
import { getProjectedPosition, projectionSchema } from '@wildland/core/editing/projection';
import type { Position } from '@wildland/core/model/geometry';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSettingValue } from '../../../runtime/useSetting';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { Column, Row } from '../../../ui/layout';
import { ModalSheet } from '../../../ui/ModalSheet';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { northReferenceSetting, unitSystemSetting } from '../../settings/displaySettings';
import { LabeledControl } from '../LabeledControl';

const SEGMENTS_WIDTH = 176;

const NORTH_OPTIONS = [
  { value: 'true', label: 'True' },
  { value: 'magnetic', label: 'Mag' },
] as const;

const DISTANCE_UNITS = { us: ['ch', 'ft', 'mi'], metric: ['m', 'km'] } as const;

export interface ProjectionOrigin {
  label: string;
  value: Position;
}

interface ProjectionSheetProps {
  /** The first is the default. */
  origins: ProjectionOrigin[];
  onPlace: (placement: Placement) => void;
  onClose: () => void;
}

export function ProjectionSheet({ origins, onPlace, onClose }: ProjectionSheetProps): ReactNode {
  const { clock } = useRuntime();
  const unitSystem = useSettingValue(unitSystemSetting);
  const northReference = useSettingValue(northReferenceSetting);
  const [origin, setOrigin] = useState(origins[0]?.value ?? null);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(projectionSchema),
    defaultValues: {
      bearingDeg: '',
      northReference,
      distance: '',
      distanceUnit: DISTANCE_UNITS[unitSystem][0],
    },
  });
  const north = useController({ control, name: 'northReference' }).field;
  const unit = useController({ control, name: 'distanceUnit' }).field;
  const isNarrow = useIsNarrowLayout();
  const FieldPair = isNarrow ? Column : Row;
  const segmentsWidth = isNarrow ? undefined : SEGMENTS_WIDTH;

  const submitForm = handleSubmit((projection) => {
    if (!origin) return;
    onPlace({
      position: getProjectedPosition(origin, projection, clock.getTimeMs()),
      captureMethod: 'projected',
    });
  });

  return (
    <ModalSheet
      title="Bearing and distance"
      onClose={onClose}
      footer={
        <Button label="Use this position" variant="accent" onPress={() => void submitForm()} />
      }
    >
      <LabeledControl label="From">
        <SegmentedControl label="From" options={origins} value={origin} onChange={setOrigin} />
      </LabeledControl>
      <FieldPair gap="sm" align="stretch">
        <Column grow={!isNarrow}>
          <FormTextField
            control={control}
            name="bearingDeg"
            label="Bearing"
            placeholder="0–360°"
            inputMode="decimal"
            variant="statValue"
            maxLength={6}
          />
        </Column>
        <LabeledControl label="North" width={segmentsWidth}>
          <SegmentedControl
            label="North"
            options={NORTH_OPTIONS}
            value={north.value}
            onChange={north.onChange}
          />
        </LabeledControl>
      </FieldPair>
      <FieldPair gap="sm" align="stretch">
        <Column grow={!isNarrow}>
          <FormTextField
            control={control}
            name="distance"
            label="Distance"
            inputMode="decimal"
            variant="statValue"
            maxLength={9}
          />
        </Column>
        <LabeledControl label="Unit" width={segmentsWidth}>
          <SegmentedControl
            label="Unit"
            options={DISTANCE_UNITS[unitSystem].map((value) => ({ value, label: value }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </LabeledControl>
      </FieldPair>
    </ModalSheet>
  );
}
