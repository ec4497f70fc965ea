export const THEME_NAMES = ['light', 'dark', 'nightRed'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

const LIGHT_COLORS = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEBE3',
  border: '#DFDCD2',
  text: '#171A17',
  textMuted: '#555C55',
  primary: '#1F4D3A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1EDE5',
  accent: '#F5C518',
  onAccent: '#171A17',
  warning: '#7A4B00',
  warningContainer: '#FDF1CC',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  dangerContainer: '#FDE9E6',
  ownLocation: '#1570EF',
  /** Snackbars and banners, which must stand out from both the map and a surface. */
  banner: '#171A17',
  onBanner: '#FFFFFF',
  /** The edge of a control on the map, whose shadow does not show on a dark ground. */
  floatingOutline: '#171A170F',
  scrim: '#171A1773',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#101412',
  surface: '#1A201D',
  surfaceMuted: '#262E2A',
  border: '#303934',
  text: '#F1F3EE',
  textMuted: '#A7B0A8',
  primary: '#8FD3AE',
  onPrimary: '#0B1F16',
  primaryContainer: '#1D3529',
  accent: '#F5C518',
  onAccent: '#171A17',
  warning: '#F5CE6B',
  warningContainer: '#352A0C',
  danger: '#FF9085',
  onDanger: '#2B0B07',
  dangerContainer: '#3B1A16',
  ownLocation: '#53B1FD',
  banner: '#303934',
  onBanner: '#F1F3EE',
  floatingOutline: '#303934',
  scrim: '#000000A6',
};

const NIGHT_RED_COLORS: Colors = {
  background: '#000000',
  surface: '#140000',
  surfaceMuted: '#260000',
  border: '#4A0000',
  text: '#FF2A1A',
  textMuted: '#F52416',
  primary: '#FF2A1A',
  onPrimary: '#000000',
  primaryContainer: '#330000',
  accent: '#FF2A1A',
  onAccent: '#000000',
  warning: '#FF2A1A',
  warningContainer: '#260000',
  danger: '#FF2A1A',
  onDanger: '#000000',
  dangerContainer: '#260000',
  ownLocation: '#FF2A1A',
  banner: '#260000',
  onBanner: '#FF2A1A',
  floatingOutline: '#700000',
  scrim: '#000000BF',
};

export const COLORS_BY_THEME: Record<ThemeName, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  nightRed: NIGHT_RED_COLORS,
};

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

/** The tinted backgrounds of badges, notices and icon tiles. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
