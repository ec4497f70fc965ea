import { getBlockText } from '@wildland/core/guide/blockText';
import type { GuideSection } from '@wildland/core/guide/model';

/** "One" is left out, because it is more often a pronoun than a quantity. */
const NUMBER_WORDS: Record<string, string> = {
  two: '2',
  twice: '2',
  three: '3',
  four: '4',
  five: '5',
  six: '6',
  seven: '7',
  eight: '8',
  nine: '9',
  ten: '10',
};
const NUMBER_PATTERN = new RegExp(
  String.raw`(?:[.,]?\d)+[¼½¾]?|[¼½¾]|\b(?:${Object.keys(NUMBER_WORDS).join('|')})\b`,
  'g',
);

function listNumbers(text: string): string[] {
  const matches = text.toLowerCase().match(NUMBER_PATTERN) ?? [];
  return matches.map((match) => NUMBER_WORDS[match] ?? match.replaceAll(',', ''));
}

/** List labels count only on the book's side, where some are ratings rather than step numbers. */
function listBookTexts({ title, blocks }: GuideSection): string[] {
  const labels = blocks.map((block) => (block.type === 'listItem' ? (block.label ?? '') : ''));
  return [title, ...labels, ...blocks.map(getBlockText)];
}

/** Each number of a section that the book's section of the same id lacks, as "id: number". */
export function findUnsourcedNumbers(
  sections: GuideSection[],
  bookSections: GuideSection[],
): string[] {
  return sections.flatMap((section) => {
    const bookTexts = bookSections.filter(({ id }) => id === section.id).flatMap(listBookTexts);
    const bookNumbers = new Set(bookTexts.flatMap(listNumbers));
    return [...new Set(section.blocks.map(getBlockText).flatMap(listNumbers))]
      .filter((number) => !bookNumbers.has(number))
      .map((number) => `${section.id}: ${number}`);
  });
}
