import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS_BY_THEME, type Colors, type ThemeName } from './themes';

/** Nest another provider to give part of the app a different theme. */
export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_THEME[useThemeName()];
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const themeName = useThemeName();
    return (stylesByTheme[themeName] ??= StyleSheet.create(
      buildStyles(COLORS_BY_THEME[themeName]),
    ));
  };
}
