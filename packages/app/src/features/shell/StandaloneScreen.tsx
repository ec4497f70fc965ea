import type { ReactNode } from 'react';
import { ScrollView, useColorScheme } from 'react-native';
import { COLORS_BY_THEME, type ThemeName } from '../../ui/themes';
import { SPACING } from '../../ui/tokens';
import { ThemeContext } from '../../ui/useTheme';

interface StandaloneScreenProps {
  /** By default the system's theme, because the setting is in the database. */
  themeName?: ThemeName;
  children: ReactNode;
}

/** A screen shown while the database is closed. */
export function StandaloneScreen({ children, ...props }: StandaloneScreenProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = props.themeName ?? systemThemeName;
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
