import type { Collection } from './collection';
import type { DocumentStore } from './DocumentStore';

/** Incremented, with a migration in `checkFormatVersion`, when a stored document changes shape. */
const FORMAT_VERSION = 1;

export const formatCollection: Collection<{ version: number }> = {
  name: 'format',
  getId: () => 'current',
};

export class NewerFormatError extends Error {}

/** Records the version in a new database, and refuses one that a later release has written. */
export function checkFormatVersion(documents: DocumentStore): Promise<void> {
  return documents.writeBatch(async (batch) => {
    const [stored] = await documents.readDocuments(formatCollection);
    if (!stored) {
      batch.putDocument(formatCollection, { version: FORMAT_VERSION });
    } else if (stored.version > FORMAT_VERSION) {
      throw new NewerFormatError(
        `Stored format version ${stored.version} is newer than supported version ${FORMAT_VERSION}`,
      );
    }
  });
}
