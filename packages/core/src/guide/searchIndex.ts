import MiniSearch, { type Options } from 'minisearch';
import { getBlockText } from './blockText';
import type { GuideSection } from './model';
import { extractTerms } from './terms';

const INDEX_OPTIONS: Options = {
  fields: ['title', 'keywords', 'headings', 'body'],
  tokenize: extractTerms,
  searchOptions: { boost: { keywords: 0.5, headings: 2 } },
};

/** A document's id is its index in `sections`. `keywords` is keyed by section id. */
export function serializeSearchIndex(
  sections: GuideSection[],
  keywords: Record<string, string>,
): string {
  const index = new MiniSearch(INDEX_OPTIONS);
  index.addAll(
    sections.map(({ id, title, blocks }, sectionIndex) => ({
      id: sectionIndex,
      title,
      keywords: keywords[id],
      headings: blocks
        .filter((block) => block.type === 'heading')
        .map(getBlockText)
        .join('\n'),
      body: blocks.map(getBlockText).join('\n'),
    })),
  );
  return JSON.stringify(index);
}

export function parseSearchIndex(serializedIndex: string): MiniSearch {
  return MiniSearch.loadJSON(serializedIndex, INDEX_OPTIONS);
}
