import * as v from 'valibot';
import { expect, test } from 'vitest';
import { fileLinkSchema } from './fileLink';

test.each([
  ' https://example.com/Div A.pdf\n',
  'example.com/Div%20A.pdf',
  'avenzamaps://example.com/Div%20A.pdf',
])('normalizes %j', (text) => {
  expect(v.parse(fileLinkSchema, text)).toBe('https://example.com/Div%20A.pdf');
});

test.each(['', 'ops map', 'file:///maps/ops.pdf', 'mailto:crew7@example.com'])(
  'rejects %j',
  (text) => {
    expect(v.safeParse(fileLinkSchema, text).success).toBe(false);
  },
);

test.each([
  ['https://www.dropbox.com/scl/fi/a/ops.pdf?rlkey=b&dl=0', 'rlkey=b&dl=1'],
  ['https://drive.google.com/file/d/1a-B/view?usp=sharing', '/uc?export=download&id=1a-B'],
])('converts the share link %s to a download link', (text, expectedEnd) => {
  expect(v.parse(fileLinkSchema, text)).toContain(expectedEnd);
});
