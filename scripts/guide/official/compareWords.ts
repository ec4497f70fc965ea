import { getBlockText } from '@wildland/core/guide/blockText';
import type { GuideBlock, GuideSection } from '@wildland/core/guide/model';
import { getLookupTableBlocks } from '../lookupTables';
import { isChapterBanner } from './textBlocks';

/** Signs count as words, because losing one changes a threshold. */
const WORD_PATTERN = /[\p{L}\p{N}]+|[<>≤≥±≈%°+]/gu;
const FOOTER_PATTERN = /^IRPG (– .* \d+ of \d+|[ivx]+)/;
const LETTER_BULLET_PATTERN = /^o /;

function listWords(texts: string[]): string[] {
  return texts.join(' ').toLowerCase().match(WORD_PATTERN) ?? [];
}

function getPrintedText(block: GuideBlock): string {
  if (block.type === 'figure') return '';
  const label = block.type === 'listItem' ? (block.label ?? '') : '';
  return `${label} ${getBlockText(block)}`;
}

/** Removes one occurrence from `words` for each occurrence in `removedWords`. */
function subtractWords(words: string[], removedWords: string[]): string[] {
  const remainingWords = [...words];
  for (const word of removedWords) {
    const index = remainingWords.indexOf(word);
    if (index >= 0) remainingWords.splice(index, 1);
  }
  return remainingWords;
}

/** Compares what `sections` have on `page` with the page's `plainText`, counting repetitions. */
export function compareWords(
  sections: GuideSection[],
  page: string,
  plainText: string,
): { missingWords: string[]; extraWords: string[] } {
  const compiledWords = listWords([
    ...sections.filter((section) => section.page === page).map(({ title }) => title),
    ...sections
      .flatMap(({ blocks }) => blocks)
      .filter((block) => block.page === page)
      .map(getPrintedText),
  ]);
  const expectedWords = listWords([
    ...plainText
      .split('\n')
      .map((line) => line.replace(FOOTER_PATTERN, '').replace(LETTER_BULLET_PATTERN, ''))
      .filter((line) => !isChapterBanner(line)),
    ...getLookupTableBlocks(page).map(getBlockText),
  ]);
  return {
    missingWords: subtractWords(expectedWords, compiledWords),
    extraWords: subtractWords(compiledWords, expectedWords),
  };
}
