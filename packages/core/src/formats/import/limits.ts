import { formatNumber } from '../../units/quantities';
import { ImportError } from './ImportError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_SIZE_MB = 50;
const MAX_EXPANDED_SIZE_MB = 100;
const MAX_FEATURE_COUNT = 100_000;

/** Throws an `ImportError` if a file of `sizeBytes` is too large to import. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_MB * BYTES_PER_MEGABYTE) return;
  throw new ImportError(
    'too-large',
    `The file is larger than the ${MAX_FILE_SIZE_MB} MB limit. Ask for it in smaller parts.`,
  );
}

/** Throws an `ImportError` if archive entries that total `sizeBytes` are too large to import. */
export function assertExpandedSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_EXPANDED_SIZE_MB * BYTES_PER_MEGABYTE) return;
  throw new ImportError(
    'too-large',
    `The archive expands past the ${MAX_EXPANDED_SIZE_MB} MB limit. Ask for it in smaller parts.`,
  );
}

/** Throws an `ImportError` if `featureCount` is too many to import. Readers call it as they go. */
export function assertFeatureCount(featureCount: number): void {
  if (featureCount <= MAX_FEATURE_COUNT) return;
  throw new ImportError(
    'too-large',
    `The file has more than the limit of ${formatNumber(MAX_FEATURE_COUNT)} features. Ask for it in smaller parts.`,
  );
}
