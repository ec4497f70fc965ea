import { decodeFromBase64, PDFString, type PDFContext, type PDFDict } from '@cantoo/pdf-lib';

/** A TrueType font. Lengths are in thousandths of the font size. */
export interface PrintFont {
  name: string;
  ascent: number;
  descent: number;
  capHeight: number;
  xHeight: number;
  box: number[];
  /** The fields of each character's `Glyph`, in order. */
  glyphs: Record<string, number[]>;
  compressedBase64: string;
}

interface Glyph {
  id: number;
  /** Zero for a combining mark. */
  width: number;
  top: number;
}

export const MISSING_GLYPH_CHARACTER = '□';
const SYMBOLIC_FONT_FLAG = 4;

export function getGlyph({ glyphs }: PrintFont, character: string): Glyph {
  const [id = 0, width = 0, top = 0] = glyphs[character] ?? glyphs[MISSING_GLYPH_CHARACTER] ?? [];
  return { id, width, top };
}

/** A PDF string of 16-bit values. */
export function formatHexString(values: number[]): string {
  return `<${values.map((value) => value.toString(16).padStart(4, '0')).join('')}>`;
}

/** Lets a reader search and copy the text, including characters that have no glyph. */
function buildUnicodeMap(characters: string[]): string {
  const entries = characters.map((character, code) => {
    const codeUnits = character.split('').map((unit) => unit.charCodeAt(0));
    return `1 beginbfchar ${formatHexString([code])} ${formatHexString(codeUnits)} endbfchar`;
  });
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...entries,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Returns a composite font in which the code of each of `characters` is its index. */
export function embedFont(context: PDFContext, font: PrintFont, characters: string[]): PDFDict {
  const glyphs = characters.map((character) => getGlyph(font, character));
  const glyphIdBytes = Uint8Array.from(glyphs.flatMap(({ id }) => [id >> 8, id & 0xff]));
  const file = context.stream(decodeFromBase64(font.compressedBase64), { Filter: 'FlateDecode' });
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: font.name,
    Flags: SYMBOLIC_FONT_FLAG,
    FontBBox: font.box,
    ItalicAngle: 0,
    Ascent: font.ascent,
    Descent: font.descent,
    CapHeight: font.capHeight,
    StemV: 0,
    FontFile2: context.register(file),
  });
  const descendantFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: font.name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: context.register(descriptor),
    CIDToGIDMap: context.register(context.stream(glyphIdBytes)),
    W: [0, glyphs.map(({ width }) => width)],
  });
  return context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: font.name,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(descendantFont)],
    ToUnicode: context.register(context.flateStream(buildUnicodeMap(characters))),
  });
}
