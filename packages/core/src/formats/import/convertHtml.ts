import { decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { ARCGIS_NULL_TEXT } from './sourceRecord';

// Only known tags count as markup, so that notes such as "meet at <DP-3>" stay intact.
const HTML_TAG_PATTERN =
  /<\/?(a|b|body|br|center|div|em|font|h[1-6r]|html|i|img|li|p|script|span|strong|table|u)(\s[^<>]*)?\/?>/i;
const BLOCK_TAG_PATTERN = /^(blockquote|br|center|dd|div|dt|h[1-6r]|li|p|pre|table|tr)$/;
const HIDDEN_TAG_PATTERN = /^(script|style|title)$/;
const CELL_SEPARATOR = '\t';

interface ConvertedHtml {
  text: string;
  /** The two-cell table rows, which is how ArcGIS writes attributes into a KML description. */
  fields: Record<string, string>;
}

/** Returns the visible text as lines, each split into its table cells. */
function extractLines(html: string): string[][] {
  let text = '';
  let isHidden = false;
  let linkUrl = '';
  new Parser({
    onopentag(name, { href = '' }) {
      if (HIDDEN_TAG_PATTERN.test(name)) isHidden = true;
      if (BLOCK_TAG_PATTERN.test(name)) text += '\n';
      if (name === 'a' && /^https?:/.test(href)) linkUrl = href;
    },
    ontext(content) {
      if (!isHidden) text += content.replace(/\s+/g, ' ');
      if (content.trim() === linkUrl) linkUrl = '';
    },
    onclosetag(name) {
      if (HIDDEN_TAG_PATTERN.test(name)) isHidden = false;
      if (BLOCK_TAG_PATTERN.test(name)) text += '\n';
      if (name === 'td' || name === 'th') text += CELL_SEPARATOR;
      if (name === 'a' && linkUrl) text += ` (${linkUrl})`;
      if (name === 'a') linkUrl = '';
    },
  }).end(html);

  return text
    .split(/\t? *\n/)
    .filter((line) => line.trim())
    .map((line) => line.split(CELL_SEPARATOR).map((cell) => cell.trim().replace(/ +/g, ' ')));
}

/** Converts a description that may hold HTML to plain text. */
export function convertHtml(description: string): ConvertedHtml {
  if (!HTML_TAG_PATTERN.test(description)) {
    return { text: decodeHTMLStrict(description), fields: {} };
  }
  const lines = extractLines(description).filter(
    (cells) => cells.length !== 2 || cells[1] !== ARCGIS_NULL_TEXT,
  );
  const fields: Record<string, string> = {};
  for (const [key, value, ...otherCells] of lines) {
    if (key && value && otherCells.length === 0) fields[key] = value;
  }
  return {
    text: lines.map((cells) => cells.join(cells.length === 2 ? ': ' : ', ')).join('\n'),
    fields,
  };
}
