import type { TextStyle } from 'react-native';
import type { Colors } from './themes';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TARGET_SIZE = { primary: 56, minimum: 44 } as const;

/** The widest that a column of forms or lists grows on a tablet or desktop. */
export const MAX_CONTENT_WIDTH = 680;

export function getFloatingShadow(colors: Colors): string {
  return `0 0 0 1px ${colors.floatingOutline}, 0 2px 10px rgba(0, 0, 0, 0.18)`;
}

export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  italic: 'Barlow_400Regular_Italic',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  semiBoldItalic: 'Barlow_600SemiBold_Italic',
  condensedSemiBold: 'BarlowSemiCondensed_600SemiBold',
  condensedBold: 'BarlowSemiCondensed_700Bold',
} as const;

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  displayLarge: {
    fontFamily: FONT_FAMILIES.condensedBold,
    fontSize: 80,
    lineHeight: 88,
    ...TABULAR_DIGITS,
  },
  display: {
    fontFamily: FONT_FAMILIES.condensedBold,
    fontSize: 56,
    lineHeight: 62,
    ...TABULAR_DIGITS,
  },
  screenTitle: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 32, lineHeight: 36 },
  sheetTitle: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 24, lineHeight: 28 },
  statValue: {
    fontFamily: FONT_FAMILIES.condensedSemiBold,
    fontSize: 24,
    lineHeight: 28,
    ...TABULAR_DIGITS,
  },
  readout: {
    fontFamily: FONT_FAMILIES.condensedSemiBold,
    fontSize: 18,
    lineHeight: 22,
    ...TABULAR_DIGITS,
  },
  button: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 22 },
  rowTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
