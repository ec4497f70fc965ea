import { HEADER_FONT_RATIO } from '@wildland/core/guide/tableLayout';
import { FONT_FAMILIES } from '../../ui/tokens';

export const FONT_STEPS = [1, 2, 3, 4, 5] as const;

export type FontStep = (typeof FONT_STEPS)[number];

// Titles and tables grow less than body text, so that their words still fit a small phone.
const FONT_SIZES = {
  1: { body: 16, heading: 20, title: 28, cell: 15 },
  2: { body: 18, heading: 23, title: 32, cell: 17 },
  3: { body: 21, heading: 26, title: 34, cell: 19 },
  4: { body: 24, heading: 29, title: 36, cell: 21 },
  5: { body: 28, heading: 32, title: 38, cell: 23 },
};

type GuideTextRole =
  'title' | 'heading' | 'subheading' | 'body' | 'rowHeader' | 'columnHeader' | 'cell';

export type Typography = Record<GuideTextRole, GuideTextStyle>;

interface GuideTextStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTextStyle(
  font: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeightRatio: number,
): GuideTextStyle {
  return {
    fontFamily: FONT_FAMILIES[font],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}

export function getTypography(fontStep: FontStep): Typography {
  const { body, heading, title, cell } = FONT_SIZES[fontStep];
  return {
    title: createTextStyle('condensedBold', title, 1.14),
    heading: createTextStyle('condensedBold', heading, 1.2),
    subheading: createTextStyle('semiBold', body, 1.4),
    body: createTextStyle('regular', body, 1.4),
    rowHeader: createTextStyle('semiBold', cell, 1.3),
    columnHeader: createTextStyle('semiBold', cell * HEADER_FONT_RATIO, 1.25),
    cell: createTextStyle('regular', cell, 1.3),
  };
}
