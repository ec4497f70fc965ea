import { expect, test } from 'vitest';
import { buildParagraph, buildSection } from '../testing/guideFactories';
import { formatPageRange } from './pages';

test.each([
  ['6', '6', 'Page 6'],
  ['11', '15', 'Pages 11–15'],
  ['back cover', 'back cover', 'Back cover'],
])('formats pages %s to %s as "%s"', (page, lastPage, expected) => {
  const section = buildSection({ page, blocks: [buildParagraph('Text', lastPage)] });

  expect(formatPageRange(section)).toBe(expected);
});
