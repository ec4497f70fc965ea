import { RADIUS, TEXT_STYLES } from '@wildland/app/src/ui/tokens';
import { useIsDesktopLayout } from '@wildland/app/src/ui/useIsWideLayout';
import { useColors, useThemeName } from '@wildland/app/src/ui/useTheme';
import { Toaster } from 'burnt/web';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { applyDocumentTheme } from './documentTheme';
import { handleKeyDown } from './keyboardShortcuts';
import { ShortcutHelp } from './ShortcutHelp';
import { Tooltip } from './Tooltip';

const { fontFamily, fontSize } = TEXT_STYLES.rowTitle;

/** What a browser adds to every screen: its own parts in the theme, toasts, keys and tooltips. */
export function DesktopChrome(): ReactNode {
  const themeName = useThemeName();
  const colors = useColors();
  const isDesktopLayout = useIsDesktopLayout();
  useLayoutEffect(() => applyDocumentTheme(themeName), [themeName]);
  useEffect(() => {
    addEventListener('keydown', handleKeyDown, { capture: true });
    return () => removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  const toastStyle = {
    fontFamily,
    fontSize,
    color: colors.text,
    background: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  };
  return (
    <>
      <Toaster position="top-center" toastOptions={{ style: toastStyle }} />
      {isDesktopLayout && (
        <>
          <ShortcutHelp />
          <Tooltip />
        </>
      )}
    </>
  );
}
