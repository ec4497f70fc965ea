import { expect, test } from 'vitest';
import { buildParagraph, buildSection } from '../testing/guideFactories';
import { GuideSearch } from './GuideSearch';
import { serializeSearchIndex } from './searchIndex';

const SECTIONS = [
  buildSection({
    id: 'escape',
    title: 'Escape Routes',
    blocks: [
      buildParagraph('Reach a safety zone. Mark the safety zone. Time the safety zone.', 'xi'),
      buildParagraph('Stay 2,500 ft from the torching trees.', '6'),
    ],
  }),
  buildSection({ id: 'zones', title: 'Safety Zones', blocks: [buildParagraph('Avoid a saddle.')] }),
  buildSection({ id: 'burns', title: 'Burn Injuries', blocks: [buildParagraph('No LZ paddle.')] }),
  buildSection({ id: 'landing', title: 'Landing Areas', blocks: [buildParagraph('Wet it.')] }),
];

function createGuideSearch(sections = SECTIONS) {
  const serializedSearchIndex = serializeSearchIndex(sections, { landing: 'LZ' });
  return new GuideSearch({ sections, serializedSearchIndex });
}

function searchGuide(text: string) {
  return createGuideSearch().search(text);
}

function searchIds(text: string): string[] {
  return searchGuide(text).map(({ section }) => section.id);
}

test('ranks a title above a text that repeats the words', () => {
  expect(searchIds('safety zone')).toEqual(['zones', 'escape']);
});

test('ranks the shorter of two matching titles first', () => {
  const sections = ['Smoke Hazards and Mitigation', 'Smoke Column'].map((title) =>
    buildSection({ title }),
  );

  expect(createGuideSearch(sections).search('smoke')[0]?.section.title).toBe('Smoke Column');
});

test('a term of an earlier query does not restrict the next', () => {
  const guideSearch = createGuideSearch();
  guideSearch.search('safety saddle');

  expect(guideSearch.search('safety')).toEqual(searchGuide('safety'));
});

test('opens a title match at its top, so that no first step is skipped', () => {
  expect(searchGuide('safety zone').map(({ blockIndex }) => blockIndex)).toEqual([0, undefined]);
});

test('ranks a keyword above a mention in the text', () => {
  expect(searchIds('lz')).toEqual(['landing', 'burns']);
});

test('completes a word that is still being typed', () => {
  expect(searchGuide('torc')).toMatchObject([{ terms: ['torching'] }]);
});

test('finds a plural by its singular', () => {
  expect(searchIds('injury')).toEqual(['burns']);
});

test.each(['safty zone', 'saftey zone', 'safetty zone', 'safety zome', 'safety zoen'])(
  'tolerates the typo in "%s"',
  (text) => {
    expect(searchIds(text)[0]).toBe('zones');
  },
);

test('does not treat a word of the guide as a typo for another', () => {
  expect(searchIds('saddle')).toEqual(['zones']);
});

test('finds a number without its thousands separator', () => {
  expect(searchIds('2500')).toEqual(['escape']);
});

test.each(['1500', '250'])('does not correct or complete the number %s', (text) => {
  expect(searchIds(text)).toEqual([]);
});

test('requires every word', () => {
  expect(searchIds('saddle trees')).toEqual([]);
});

test('ignores the filler words of a question', () => {
  expect(searchIds('how to escape')).toEqual(['escape']);
});

test('matches a single letter against titles only', () => {
  expect(searchIds('s')).toEqual(['zones']);
});

test.each(['p 6', 'p6', 'P. 6', 'pg 6', 'page 6 '])(
  'opens "%s" at the top of that page',
  (text) => {
    expect(searchGuide(text)).toMatchObject([{ section: { id: 'escape' }, blockIndex: 1 }]);
  },
);

test('finds a page by its roman numeral', () => {
  expect(searchIds('page xi')).toEqual(['escape']);
});

test.each(['', '  ', '(*', 'p 999', 'constructor', 'x'.repeat(100_000)])(
  'finds nothing for an empty or unknown query (%#)',
  (text) => {
    expect(searchGuide(text)).toEqual([]);
  },
);

test('parses the index on the first search, not on construction', () => {
  const guideSearch = new GuideSearch({ sections: SECTIONS, serializedSearchIndex: 'not JSON' });

  expect(() => guideSearch.search('zone')).toThrow(SyntaxError);
});
