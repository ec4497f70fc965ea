import { COLORS_BY_THEME, THEME_NAMES, type ThemeName } from '@wildland/app/src/ui/themes';
import './chrome.css';

const STORAGE_KEY = 'wildland-theme';

export function applyDocumentTheme(themeName: ThemeName): void {
  const { dataset, style } = document.documentElement;
  const colors = COLORS_BY_THEME[themeName];
  dataset.theme = themeName;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.surface);
  localStorage.setItem(STORAGE_KEY, themeName);
}

/** The theme that was last applied, for a tab that cannot open the settings in the database. */
export function getLastThemeName(): ThemeName | undefined {
  return THEME_NAMES.find((themeName) => themeName === localStorage.getItem(STORAGE_KEY));
}
