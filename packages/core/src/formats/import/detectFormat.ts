import stripJsonComments from 'strip-json-comments';
import { createUnsupportedFormatError, ImportError } from './ImportError';

const SIGNATURE_LENGTH = 1024;
const TEXT_SAMPLE_LENGTH = 16_384;

const UNSUPPORTED_SIGNATURES: [offset: number, signature: string, message: string][] = [
  [
    0,
    '\x00\x00\x27\x0a',
    'This is one part of a shapefile. Import a ZIP file that holds its .shp, .dbf and .prj files.',
  ],
  [0, '\xd0\xcf\x11\xe0', 'This is an Excel or Word file. Save the table as CSV first.'],
  [0, 'SQLite format 3', 'This is a GeoPackage or other database. Ask for it as KMZ or GeoJSON.'],
  [0, 'II*\x00', 'This is a TIFF image. Ask for the map as a georeferenced PDF.'],
  [8, '.FIT', 'This is a Garmin FIT file. Export it as GPX first.'],
];

/** Recognizes a binary file by its signature. Returns null for any other content. */
export function detectBinaryFormat(bytes: Uint8Array): 'pdf' | 'zip' | null {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature.startsWith('PK\x03\x04') || signature.startsWith('PK\x05\x06')) return 'zip';
  if (/(^|[\n\xbf])%PDF-\d/.test(signature)) return 'pdf';
  for (const [offset, prefix, message] of UNSUPPORTED_SIGNATURES) {
    if (signature.startsWith(prefix, offset)) throw new ImportError('unsupported-format', message);
  }
  return null;
}

function detectXmlFormat(sample: string): 'gpx' | 'kml' {
  const rootName = /<(?:[\w-]+:)?(\w+)/.exec(sample.replace(/<!--[^]*?-->/g, ''))?.[1] ?? '';
  if (rootName === 'gpx') return 'gpx';
  if (['kml', 'Document', 'Folder', 'Placemark'].includes(rootName)) return 'kml';
  if (!/<(!doctype )?html/i.test(sample)) throw createUnsupportedFormatError();
  throw new ImportError(
    'unsupported-format',
    'This is a web page, not a map file. Open it in a browser and download the file from there.',
  );
}

/** Recognizes a text file by its first characters. Throws an `ImportError` for binary content. */
export function detectTextFormat(text: string): 'gpx' | 'kml' | 'geojson' | 'csv' {
  const sample = text.trimStart().slice(0, TEXT_SAMPLE_LENGTH);
  if (!sample) throw new ImportError('no-coordinates', 'The file is empty.');
  // A NUL further on does not prove binary content, because some exports pad cells with them.
  if (sample.slice(0, 8).includes('\0') || sample.includes('\x01')) {
    throw createUnsupportedFormatError();
  }
  if (sample.startsWith('<')) return detectXmlFormat(sample);
  const jsonSample = stripJsonComments(sample).trimStart();
  return /^(\{|\[\s*[[\]{\d"-])/.test(jsonSample) ? 'geojson' : 'csv';
}
