import { expect, test } from 'vitest';
import { getFileName, redirectSystemPath } from './fileUris';

test.each([
  ['https://example.com/maps/Div%20A+B.kmz?dl=1', 'Div A+B.kmz'],
  ['https://example.com/100%.pdf', '100%.pdf'],
  ['https://example.com/maps/', 'maps'],
])('names %s as %s', (url, expectedName) => {
  expect(getFileName(url)).toBe(expectedName);
});

test.each([
  ['file:///Documents/Inbox/ir.kmz', '/import'],
  ['content://media/external/downloads/7', '/import'],
  ['wildland://join', 'wildland://join'],
])('routes %s to %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
