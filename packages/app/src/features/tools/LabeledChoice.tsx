import type { ComponentProps, ReactNode } from 'react';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LabeledControl } from '../editor/LabeledControl';

/** A `SegmentedControl` that shows its label. */
export function LabeledChoice<Value>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactNode {
  return (
    <LabeledControl label={props.label}>
      <SegmentedControl {...props} />
    </LabeledControl>
  );
}
