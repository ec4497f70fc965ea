import * as v from 'valibot';
import {
  counterSchema,
  idSchema,
  singleLineTextSchema,
  timestampSchema,
} from '../model/primitives';

const MEBIBYTE = 1024 * 1024;

/** The unit of transfer and storage. One takes 16 s on a 64 kbit/s link. */
export const CHUNK_BYTES = 128 * 1024;
export const MAX_MAP_ATTACHMENT_BYTES = 1024 * MEBIBYTE;
export const MAX_MAP_ATTACHMENT_COUNT = 2000;
const MAX_PHOTO_BYTES = 4 * MEBIBYTE;
const MAX_PDF_BYTES = 50 * MEBIBYTE;

/** A JPEG photo of a feature, or a PDF map of an incident. It never changes once created. */
export const attachmentSchema = v.pipe(
  v.object({
    id: idSchema,
    /** Null on the personal map. */
    incidentId: v.nullable(idSchema),
    /** Null for a PDF map. */
    featureId: v.nullable(idSchema),
    /** Null for a photo taken while signed out, or by an account that was since deleted. */
    authorId: v.nullable(idSchema),
    fileName: v.pipe(singleLineTextSchema, v.nonEmpty(), v.maxLength(1000)),
    sizeBytes: v.pipe(counterSchema, v.minValue(1)),
    createdAt: v.pipe(timestampSchema, v.minValue(0)),
  }),
  v.check(
    ({ featureId, sizeBytes }) =>
      sizeBytes <= (featureId === null ? MAX_PDF_BYTES : MAX_PHOTO_BYTES),
    'A photo can be 4 MB at most, and a PDF map 50 MB.',
  ),
);

export type Attachment = v.InferOutput<typeof attachmentSchema>;

export function isPhoto({ featureId }: Attachment): boolean {
  return featureId !== null;
}

export function getChunkCount({ sizeBytes }: Pick<Attachment, 'sizeBytes'>): number {
  return Math.ceil(sizeBytes / CHUNK_BYTES);
}

export function getChunkBytes(
  { sizeBytes }: Pick<Attachment, 'sizeBytes'>,
  chunkIndex: number,
): number {
  return Math.min(CHUNK_BYTES, sizeBytes - chunkIndex * CHUNK_BYTES);
}

export function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: getChunkCount({ sizeBytes: bytes.length }) }, (_, index) =>
    bytes.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}
