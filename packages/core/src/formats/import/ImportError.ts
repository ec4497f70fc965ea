export type ImportErrorCode =
  | 'too-large'
  | 'unsupported-format'
  | 'malformed'
  | 'missing-crs'
  | 'unsupported-crs'
  | 'no-coordinates'
  | 'no-coordinate-columns'
  | 'network-link-only'
  | 'image-overlay-only';

/** A file that cannot be imported. `message` gives the cause in the user's words. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function createMalformedError(fileKind: string): ImportError {
  return new ImportError(
    'malformed',
    `The ${fileKind} is damaged or incomplete. Ask for it again, or download it again.`,
  );
}

export function createUnsupportedFormatError(): ImportError {
  return new ImportError(
    'unsupported-format',
    'It isn’t a GPX, KML, KMZ, GeoJSON, CSV or PDF file, or a zipped shapefile.',
  );
}
