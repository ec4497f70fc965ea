import { buildParagraph, buildSection } from '@wildland/core/testing/guideFactories';
import { expect, test } from 'vitest';
import { compareWords } from './compareWords';

function compareText(compiledText: string, plainText: string) {
  return compareWords([buildSection({ blocks: [buildParagraph(compiledText)] })], '1', plainText);
}

test('reports a lost word that also occurs elsewhere on the page', () => {
  expect(compareText('Do not run. Do stop.', 'Do not run. Do not stop.').missingWords).toEqual([
    'not',
  ]);
});

test('reports a lost comparison sign', () => {
  expect(compareText('7 mph', '< 7 mph').missingWords).toEqual(['<']);
});

test('reports a repeated word', () => {
  expect(compareText('Rest. Rest.', 'Rest.').extraWords).toEqual(['rest']);
});

test('ignores the footer, the chapter banner and letter bullets', () => {
  const plainText = 'IRPG – Aviation (Blue) 1 of 122\nAVIATI ON (blue pages)\no Wind';

  expect(compareText('Wind', plainText)).toEqual({ missingWords: [], extraWords: [] });
});
