import { Text } from '@wildland/app/src/ui/Text';
import { SPACING } from '@wildland/app/src/ui/tokens';
import { createStyles } from '@wildland/app/src/ui/useTheme';
import type { ReactNode } from 'react';

const CONTROL_PREFIX = navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl+';

/** Shows one shortcut of `aria-keyshortcuts` as it is printed on the keyboard. */
export function KeyCap({ shortcut }: { shortcut: string }): ReactNode {
  const label = shortcut
    .replace('Control+', CONTROL_PREFIX)
    .replace('Escape', 'Esc')
    .replace('Plus', '+');
  return (
    <Text variant="caption" align="center" style={useStyles().keyCap}>
      {label}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  keyCap: {
    minWidth: SPACING.xl,
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
}));
