import { escapeUTF8 } from 'entities/escape';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** Escapes `text`, and removes the control characters that XML 1.0 cannot represent. */
export function escapeXml(text: string): string {
  return escapeUTF8(text.replace(/[^\t\n\r -\ufffd]/g, ''));
}

/** An element with `text` as its content; nothing if `text` is empty. */
export function writeTextElement(name: string, text: string): string {
  return text ? `<${name}>${escapeXml(text)}</${name}>` : '';
}

/** Formats without an exponent, which the GPX schema does not allow. */
export function formatDecimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(12) : String(value);
}
