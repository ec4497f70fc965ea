import { v7 as buildTimeOrderedUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

/**
 * Returns a generator of UUIDs that sort by time. Records made together are then neighbors in each
 * index, on the device and the server, so a batch of them writes few pages.
 */
export function createIdGenerator(
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array,
): () => string {
  return () => buildTimeOrderedUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
