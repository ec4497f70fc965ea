import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Replaces the percentage. */
  detail?: string;
  onCancel: () => void;
}

/** A screen's footer while its action runs. */
export function TaskProgress({ label, progress, detail, onCancel }: TaskProgressProps): ReactNode {
  return (
    <Column gap="md">
      <Row justify="space-between" gap="sm">
        <Text variant="rowTitle">{label}</Text>
        <Text color="textMuted">{detail ?? `${Math.round(progress * 100)}%`}</Text>
      </Row>
      <ProgressBar label={label} fraction={progress} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Column>
  );
}
