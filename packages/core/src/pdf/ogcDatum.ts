import type { PDFObject } from '@cantoo/pdf-lib';
import { getEntry, readNumber, readText } from './pdfValues';

interface Datum {
  name: string;
  /** The datum's terms of a PROJ string. */
  definition: string;
}

// A pattern matches the datum's code or its description. `parseCrs` picks the NAD27 shift by
// position, which covers the regional suffixes of NAS and the two island datums.
const KNOWN_DATUMS = [
  { pattern: /^(WE|WGE)$|WGS.?(19)?84/i, name: 'WGS 84', definition: '+datum=WGS84' },
  { pattern: /^NAR(-|$)|NAD.?(19)?83|American.*1983/i, name: 'NAD83', definition: '+datum=NAD83' },
  { pattern: /^NAS(-|$)|NAD.?(19)?27|American.*1927/i, name: 'NAD27', definition: '+datum=NAD27' },
  { pattern: /^OHA(-|$)|Old.Hawaiian/i, name: 'Old Hawaiian', definition: '+datum=NAD27' },
  { pattern: /^PUR$|Puerto.Rico/i, name: 'Puerto Rico', definition: '+datum=NAD27' },
];

/** `datum` is a code or a dictionary. Returns null when its shift to WGS 84 is unknown. */
export function readOgcDatum(datum: PDFObject | undefined): Datum | null {
  const name = readText(datum) ?? readText(getEntry(datum, 'Description')) ?? 'Custom datum';
  const knownDatum = KNOWN_DATUMS.find(({ pattern }) => pattern.test(name));
  if (knownDatum) return knownDatum;

  const ellipsoid = getEntry(datum, 'Ellipsoid');
  const semiMajorAxisM = readNumber(getEntry(ellipsoid, 'SemiMajorAxis'));
  const inverseFlattening = readNumber(getEntry(ellipsoid, 'InvFlattening'));
  if (!semiMajorAxisM || !inverseFlattening) return null;

  const terms = [`+a=${semiMajorAxisM}`, `+rf=${inverseFlattening}`];
  const shift = getEntry(datum, 'ToWGS84');
  if (shift) {
    const keys = ['dx', 'dy', 'dz', 'rx', 'ry', 'rz', 'sf'];
    terms.push(`+towgs84=${keys.map((key) => readNumber(getEntry(shift, key)) ?? 0).join(',')}`);
  }
  return { name, definition: terms.join(' ') };
}
