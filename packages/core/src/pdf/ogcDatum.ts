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
  { pattern: /^GDS$/, name: 'GDA94', definition: '+datum=WGS84' },
];

const ELLIPSOIDS_BY_CODE = new Map([
  ['WE', '+ellps=WGS84'],
  ['RF', '+ellps=GRS80'],
  ['CC', '+ellps=clrk66'],
]);

const SHIFT_KEYS = ['dx', 'dy', 'dz', 'rx', 'ry', 'rz', 'sf'];

/** Returns the semi-major and semi-minor axis of an ellipsoid that is given as a dictionary. */
function readAxesM(ellipsoid: PDFObject | undefined): [majorM: number, minorM: number] | null {
  const majorM = readNumber(getEntry(ellipsoid, 'SemiMajorAxis'));
  const minorM = readNumber(getEntry(ellipsoid, 'SemiMinorAxis'));
  const inverseFlattening = readNumber(getEntry(ellipsoid, 'InvFlattening'));
  if (!majorM) return null;
  if (inverseFlattening === undefined) return minorM ? [majorM, minorM] : null;
  return [majorM, inverseFlattening === 0 ? majorM : majorM - majorM / inverseFlattening];
}

/** `datum` is a code or a dictionary. Returns null when it is unknown and has no ellipsoid. */
export function readOgcDatum(datum: PDFObject | undefined): Datum | null {
  const name = readText(datum) ?? readText(getEntry(datum, 'Description')) ?? 'Custom datum';
  const ellipsoid = getEntry(datum, 'Ellipsoid');
  const axesM = readAxesM(ellipsoid);
  // Web Mercator's sphere is named after WGS 84, and the ellipsoid would move a map by 20 km.
  const isSphere = axesM !== null && axesM[0] === axesM[1];
  const knownDatum = KNOWN_DATUMS.find(({ pattern }) => pattern.test(name));
  if (knownDatum && !isSphere) return knownDatum;

  const shape = axesM
    ? `+a=${axesM[0]} +b=${axesM[1]}`
    : ELLIPSOIDS_BY_CODE.get(readText(ellipsoid) ?? '');
  if (!shape) return null;
  const shift = getEntry(datum, 'ToWGS84');
  const shiftValues = SHIFT_KEYS.map((key) => readNumber(getEntry(shift, key)) ?? 0);
  return { name, definition: shift ? `${shape} +towgs84=${shiftValues.join(',')}` : shape };
}
