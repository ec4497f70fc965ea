import { expect, test } from 'vitest';
import { hasWordPrefixes, splitSearchWords } from './searchWords';

test.each([
  ['Cañon City', ['canon', 'city']],
  ['Devil’s  Peak', ['devils', 'peak']],
  ['Hawaiʻi', ['hawaii']],
  ['Sacré-Cœur', ['sacre', 'coeur']],
  ['DP-20', ['dp', '20']],
  [' - ', []],
])('splits %j into normalized words', (text, expected) => {
  expect(splitSearchWords(text)).toEqual(expected);
});

test('matches word prefixes in any order', () => {
  expect(hasWordPrefixes(['pine', 'flat'], ['fl', 'pin'])).toBe(true);
});

test('does not match the middle of a word', () => {
  expect(hasWordPrefixes(['alpine'], ['pine'])).toBe(false);
});
