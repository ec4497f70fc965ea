import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** A label like that of a text field, for a control that has no outline. */
export function LabeledControl({
  label,
  width,
  children,
}: {
  label: string;
  width?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="xs" style={{ width }}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
    </Column>
  );
}
