import { expect, test } from 'vitest';
import { measureWidthPt, Typeface, wrapText } from './Typeface';

const STYLE = { sizePt: 10 };

function getRisePt(text: string) {
  return Number(/([\d.]+) Ts/.exec(new Typeface().formatText(text, STYLE))[1]);
}

test.each([
  'Kīlauea',
  'Tsé Bitʼaʼí',
  'Tk’emlúps',
  'Łį́į́ʼ',
  'Sḵwx̱wú7mesh',
  'xʷməθkʷəy̓əm',
  'Ж → ≥ ½ ✓',
])('has every glyph of %s', (text) => {
  const typeface = new Typeface();

  typeface.formatText(text, STYLE);

  expect(typeface.listMissingCharacters()).toEqual([]);
});

test('a combining mark takes no width', () => {
  expect(measureWidthPt('x̱', STYLE)).toBe(measureWidthPt('x', STYLE));
});

test('a mark above a tall letter is raised', () => {
  expect(getRisePt('k̓')).toBeGreaterThan(getRisePt('c̓') + 1);
});

test('a mark below a tall letter is not raised', () => {
  expect(getRisePt('X̱')).toBe(0);
});

test('text wraps between words', () => {
  expect(wrapText('Snag patch below the dome', STYLE, 70)).toEqual([
    'Snag patch',
    'below the dome',
  ]);
});
