import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';
import type { Point } from './affine';

/** Returns the value of `key` with references resolved; undefined if `object` is no dictionary. */
export function getEntry(object: PDFObject | undefined, key: string): PDFObject | undefined {
  return object instanceof PDFDict ? object.lookup(PDFName.of(key)) : undefined;
}

/** A lone dictionary reads as a list of one, as both encodings are written either way. */
export function readList(object: PDFObject | undefined): (PDFObject | undefined)[] {
  if (object instanceof PDFArray) return object.asArray().map((_, index) => object.lookup(index));
  return object instanceof PDFDict ? [object] : [];
}

export function readText(object: PDFObject | undefined): string | undefined {
  const isText =
    object instanceof PDFString || object instanceof PDFHexString || object instanceof PDFName;
  // Acrobat wraps long strings mid-word, and ArcMap ends strings with a NUL.
  return isText ? object.decodeText().replace(/[\r\n\0]/g, '') : undefined;
}

/** The OGC encoding stores numbers as strings, to keep more digits than a PDF real has. */
export function readNumber(object: PDFObject | undefined): number | undefined {
  if (object instanceof PDFNumber) return object.asNumber();
  const text = readText(object);
  return text ? Number(text) : undefined;
}

export function readNumbers(object: PDFObject | undefined): number[] {
  return readList(object).map((item) => readNumber(item) ?? NaN);
}

/** Reads a flat array of numbers as pairs. */
export function readPoints(object: PDFObject | undefined): Point[] {
  return readNumbers(object).flatMap((value, index, values): Point[] =>
    index % 2 === 0 ? [[value, values[index + 1] ?? NaN]] : [],
  );
}
