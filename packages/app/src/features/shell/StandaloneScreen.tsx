import type { ReactNode } from 'react';
import { ScrollView, useColorScheme } from 'react-native';
import { COLORS_BY_THEME } from '../../ui/themes';
import { SPACING } from '../../ui/tokens';
import { ThemeContext } from '../../ui/useTheme';

/** A screen shown while the database is closed. It follows the system's theme, not the setting. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themeName}>
      <ScrollView
        style={{ backgroundColor: COLORS_BY_THEME[themeName].background }}
        contentContainerStyle={{ flexGrow: 1, padding: SPACING.xl }}
      >
        {children}
      </ScrollView>
    </ThemeContext>
  );
}
