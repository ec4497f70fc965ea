import { breakTextIntoLines, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import printFonts from '../../../generated/printFonts.json';
import { sumValues } from '../../sumValues';
import {
  embedFont,
  formatHexString,
  getGlyph,
  MISSING_GLYPH_CHARACTER,
  type PrintFont,
} from './embedFont';
import { formatOperands } from './operators';

const FONTS: Record<'regular' | 'bold', PrintFont> = printFonts;
const UNITS_PER_EM = 1000;
/** The invisible parts of an emoji: the joiner and the variation selector. */
const INVISIBLE_PATTERN = /\u200d|\ufe0f/g;

export interface FontStyle {
  sizePt: number;
  isBold?: boolean;
}

function getFontName({ isBold }: FontStyle): keyof typeof FONTS {
  return isBold ? 'bold' : 'regular';
}

function splitCharacters(text: string): string[] {
  return Array.from(text.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/\s/g, ' '));
}

export function measureWidthPt(text: string, style: FontStyle): number {
  const font = FONTS[getFontName(style)];
  const widths = splitCharacters(text).map((character) => getGlyph(font, character).width);
  return (sumValues(widths) * style.sizePt) / UNITS_PER_EM;
}

/** A word that is wider than `maxWidthPt` is not broken. */
export function wrapText(text: string, style: FontStyle, maxWidthPt: number): string[] {
  return breakTextIntoLines(text, [' '], maxWidthPt, (part) => measureWidthPt(part, style)).map(
    (line) => line.trim(),
  );
}

/** Sets the text of one document in Source Sans 3. */
export class Typeface {
  // Readers reserve code 0 for a missing glyph.
  private readonly codesByCharacter = new Map([[MISSING_GLYPH_CHARACTER, 0]]);

  /** The operators that show `text` within a text object. */
  formatText(text: string, style: FontStyle): string {
    const font = FONTS[getFontName(style)];
    let operators = `/${getFontName(style)} ${formatOperands(style.sizePt)} Tf [`;
    let base = getGlyph(font, ' ');
    for (const character of splitCharacters(text)) {
      const glyph = getGlyph(font, character);
      const code = formatHexString([this.getCode(character)]);
      if (glyph.width > 0) {
        operators += code;
        base = glyph;
        continue;
      }
      // A combining mark is centered on its origin, at the height for a lowercase letter.
      const rise = glyph.top > font.xHeight ? Math.max(0, base.top - font.xHeight) : 0;
      const risePt = formatOperands((rise * style.sizePt) / UNITS_PER_EM);
      operators += `] TJ ${risePt} Ts [${base.width / 2} ${code} ${-base.width / 2}] TJ 0 Ts [`;
      base = { ...base, top: Math.max(base.top, glyph.top + rise) };
    }
    return `${operators}] TJ`;
  }

  /** The characters of the text so far that print as `MISSING_GLYPH_CHARACTER`. */
  listMissingCharacters(): string[] {
    return [...this.codesByCharacter.keys()].filter(
      (character) => !FONTS.regular.glyphs[character],
    );
  }

  /** Returns the page's font resources. Call it after the last `formatText`. */
  embedFonts(context: PDFContext): Record<string, PDFRef> {
    const characters = [...this.codesByCharacter.keys()];
    return Object.fromEntries(
      Object.entries(FONTS).map(([name, font]) => [
        name,
        context.register(embedFont(context, font, characters)),
      ]),
    );
  }

  private getCode(character: string): number {
    const code = this.codesByCharacter.get(character) ?? this.codesByCharacter.size;
    this.codesByCharacter.set(character, code);
    return code;
  }
}
