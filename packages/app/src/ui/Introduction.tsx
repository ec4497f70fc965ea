import type { ReactNode } from 'react';
import type { IconComponent } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING } from './tokens';

/** A picture and a sentence above a short form. */
export function Introduction({
  icon,
  message,
}: {
  icon: IconComponent;
  message: string;
}): ReactNode {
  return (
    <Column
      align="center"
      gap="lg"
      style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}
    >
      <Illustration icon={icon} size={136} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
