import { createFailure, type Result } from '../result';

const CAUSES_AND_ADVICE = {
  'no-georeference': [
    'This PDF has no georeference, so it can’t be placed on the map.',
    'Ask for a georeferenced copy.',
  ],
  'invalid-georeference': [
    'This PDF’s georeference is incomplete or inconsistent.',
    'Ask for the map to be exported again.',
  ],
  'unsupported-crs': [
    'This PDF’s coordinate system isn’t supported.',
    'Ask for a copy in UTM on NAD83 or WGS 84.',
  ],
  'imagery-too-large': [
    'This PDF’s imagery needs more memory than a phone has.',
    'Ask for a copy at a lower resolution, such as 150 dpi.',
  ],
  encrypted: ['This PDF is protected by a password.', 'Ask for a copy without one.'],
  unreadable: ['This PDF is damaged or was not fully downloaded.', 'Download it again.'],
} as const;

export type PdfMapErrorKind = keyof typeof CAUSES_AND_ADVICE;

export interface PdfMapError {
  kind: PdfMapErrorKind;
  /** The cause and what to do about it, for the user. */
  message: string;
}

/** `specificCause` replaces the general cause of `kind` in the message. */
export function createPdfFailure(
  kind: PdfMapErrorKind,
  specificCause?: string,
): Result<never, PdfMapError> {
  const [cause, advice] = CAUSES_AND_ADVICE[kind];
  return createFailure({ kind, message: `${specificCause ?? cause} ${advice}` });
}
