import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { expect, test } from 'vitest';
import { COLORS_BY_THEME, THEME_NAMES, TONES } from './themes';

extend([a11yPlugin]);

const TEXT_COLOR_PAIRS = [
  ...Object.values(TONES),
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    ['text', 'textMuted', 'primary', 'warning', 'danger'].map((foreground) => ({
      background,
      foreground,
    })),
  ),
  { background: 'primary', foreground: 'onPrimary' },
  { background: 'accent', foreground: 'onAccent' },
  { background: 'danger', foreground: 'onDanger' },
  { background: 'banner', foreground: 'onBanner' },
  { background: 'banner', foreground: 'accent' },
];

test.each(THEME_NAMES)('text in the %s theme has a contrast of at least 4.5', (themeName) => {
  const colors = COLORS_BY_THEME[themeName];

  const failingPairs = TEXT_COLOR_PAIRS.filter(
    ({ background, foreground }) => colord(colors[foreground]).contrast(colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
