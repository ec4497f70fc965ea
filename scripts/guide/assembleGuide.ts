import { createHash } from 'node:crypto';
import type { Guide, GuideContent } from '@wildland/core/guide/model';
import { serializeSearchIndex } from '@wildland/core/guide/searchIndex';
import { CHAPTERS, EDITION } from './contents';
import { SEARCH_KEYWORDS } from './searchKeywords';

const VERSION_LENGTH = 8;

export function assembleGuide(content: GuideContent): Guide {
  const contentHash = createHash('sha256').update(JSON.stringify(content)).digest('hex');
  return {
    ...content,
    version: contentHash.slice(0, VERSION_LENGTH),
    edition: EDITION,
    chapters: CHAPTERS,
    serializedSearchIndex: serializeSearchIndex(content.sections, SEARCH_KEYWORDS),
  };
}
