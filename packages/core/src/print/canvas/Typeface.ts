import { StandardFonts, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import { sumValues } from '../../sumValues';

const SUBSTITUTES: Record<string, string> = { '′': "'", '″': '"', '−': '-', ʻ: '‘', ʼ: '’' };

export interface FontStyle {
  sizePt: number;
  isBold?: boolean;
}

/** Helvetica, which every PDF reader has, with the characters of Windows-1252. */
export class Typeface {
  /** The characters that were replaced by a question mark. */
  readonly missingCharacters = new Set<string>();
  private readonly regularFont: PDFFont;
  private readonly boldFont: PDFFont;
  private readonly characters: Set<string>;

  constructor(pdf: PDFDocument) {
    this.regularFont = pdf.embedStandardFont(StandardFonts.Helvetica);
    this.boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
    this.characters = new Set(String.fromCodePoint(...this.regularFont.getCharacterSet()));
  }

  getFont({ isBold }: FontStyle): PDFFont {
    return isBold ? this.boldFont : this.regularFont;
  }

  /** A letter that the font lacks loses its accent. */
  toPrintableText(text: string): string {
    return Array.from(text.normalize('NFC').replace(/\s/g, ' '), (character) => {
      if (this.characters.has(character)) return character;
      const substitute = SUBSTITUTES[character] ?? character.normalize('NFD').charAt(0);
      if (this.characters.has(substitute)) return substitute;
      this.missingCharacters.add(character);
      return '?';
    }).join('');
  }

  /** By character, because pdf-lib would subtract kerning that the page does not apply. */
  measureWidthPt(text: string, style: FontStyle): number {
    const font = this.getFont(style);
    return sumValues(
      Array.from(this.toPrintableText(text), (character) =>
        font.widthOfTextAtSize(character, style.sizePt),
      ),
    );
  }
}
