const MESSAGES = {
  'no-georeference':
    "This PDF has no georeference, so it can't be placed on the map. Ask for a georeferenced copy.",
  'invalid-georeference':
    "This PDF's georeference is incomplete or inconsistent. Ask for the map to be exported again.",
  'unsupported-crs':
    "This PDF's coordinate system isn't supported. Ask for a copy in UTM on NAD83 or WGS 84.",
  encrypted: 'This PDF is protected by a password. Ask for a copy without one.',
  unreadable: 'This PDF is damaged or was not fully downloaded. Download it again.',
};

export type PdfMapErrorKind = keyof typeof MESSAGES;

export interface PdfMapError {
  kind: PdfMapErrorKind;
  /** The cause and what to do about it, for the user. */
  message: string;
}

export function createPdfMapError(kind: PdfMapErrorKind): PdfMapError {
  return { kind, message: MESSAGES[kind] };
}
