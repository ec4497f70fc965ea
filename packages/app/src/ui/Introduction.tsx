import type { ReactNode } from 'react';
import type { IconComponent } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING } from './tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsNarrowLayout } from './useWindowClass';

/** A picture and a sentence above a short form. */
export function Introduction({
  icon,
  message,
}: {
  icon: IconComponent;
  message: string;
}): ReactNode {
  // With the picture, the form's first field would be under the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrowLayout();
  if (isNarrow)
    return (
      <Text variant="secondary" color="textMuted">
        {message}
      </Text>
    );
  return (
    <Column
      align="center"
      gap="lg"
      style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}
    >
      {!isKeyboardVisible && <Illustration icon={icon} size={136} />}
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
