import type { TextRun } from '@wildland/core/guide/model';
import { expect, test } from 'vitest';
import { convertPage } from './convertPage';
import { getDraftText } from './draftBlock';
import type { TagNode } from './readPage';

/** A string child is the id of marked content. */
function buildTag(role: string, ...children: (TagNode | string)[]): TagNode {
  return {
    role,
    children: children.map((child) => (typeof child === 'string' ? { id: child } : child)),
  };
}

function convertTags(tags: TagNode[], content: Record<string, string | TextRun>) {
  const runsByContentId = new Map(
    Object.entries(content).map(([id, run]) => [
      id,
      [typeof run === 'string' ? { text: run } : run],
    ]),
  );
  return convertPage({ page: '1', tagTree: buildTag('Root', ...tags), runsByContentId });
}

test.each([
  ['\nescape\nroute ', 'escape route'],
  ['short-\nhaul', 'short-haul'],
  ['day/\nnight', 'day/night'],
  ['day /\nnight', 'day / night'],
])('unwraps %j to %j', (text, expected) => {
  expect(convertTags([buildTag('P', 'a')], { a: text }).map(getDraftText)).toEqual([expected]);
});

test('reads a paragraph that starts with the letter o as a list item', () => {
  expect(convertTags([buildTag('P', 'a')], { a: 'o Hazards' })).toMatchObject([
    { type: 'listItem', runs: [{ text: 'Hazards' }] },
  ]);
});

test.each([
  ['heading', 'Lookouts'],
  ['callout', 'Stop and look again. '.repeat(4)],
])('reads a bold paragraph as a %s by its length', (type, text) => {
  expect(convertTags([buildTag('P', 'a')], { a: { text, isBold: true } })).toMatchObject([
    { type },
  ]);
});

test('keeps text that the tag tree omits, in its printed position', () => {
  const blocks = convertTags([buildTag('P', 'a'), buildTag('P', 'c')], { a: 'A', b: 'B', c: 'C' });

  expect(blocks.map(getDraftText)).toEqual(['A', 'B', 'C']);
});

test('reads content once when its tag refers to it twice', () => {
  expect(convertTags([buildTag('P', 'a', 'a')], { a: 'Once' }).map(getDraftText)).toEqual(['Once']);
});

test('drops the empty rows of a table that continues from another page', () => {
  const table = buildTag(
    'Table',
    buildTag('TR', buildTag('TD')),
    buildTag('TR', buildTag('TD', 'a')),
  );

  expect(convertTags([table], { a: 'Cell' })).toMatchObject([{ rows: [[[{ text: 'Cell' }]]] }]);
});

test('unwraps a one-row table, which is only a box', () => {
  const table = buildTag('Table', buildTag('TR', buildTag('TH', buildTag('P', 'a'))));

  expect(convertTags([table], { a: 'Note' })).toMatchObject([{ type: 'paragraph' }]);
});

test('drops a figure whose content is on another page', () => {
  expect(convertTags([{ ...buildTag('Figure'), bbox: [0, 0, 9, 9] }], {})).toEqual([]);
});
