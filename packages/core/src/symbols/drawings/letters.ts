import { scalePath } from './paths';

const LETTER_HEIGHT = 100;

// Center lines to be stroked, so that no renderer needs a font.
const LETTER_PATHS = {
  F: 'M-24 50L-24 -44L32 -44M-24 0L26 0',
  H: 'M-33 -50L-33 50M33 -50L33 50M-33 -2L33 -2',
  M: 'M-42 50L-42 -42L-36 -42L0 42L36 -42L42 -42L42 50',
  P: 'M-26 50L-26 -42L4 -42C40 -42 40 6 4 6L-26 6',
  R: 'M-28 50L-28 -42L4 -42C38 -42 38 2 4 2L-28 2M2 2L32 50',
  S: 'M30 -24C28 -55 -30 -54 -30 -24C-30 6 33 -8 33 23C33 55 -32 56 -34 20',
  U: 'M-32 -50L-32 12C-32 58 32 58 32 12L32 -50',
  W: 'M-46 -50L-24 44L0 -40L24 44L46 -50',
};

export type Letter = keyof typeof LETTER_PATHS;

export function buildLetterPath(letter: Letter, height: number): string {
  return scalePath(LETTER_PATHS[letter], height / LETTER_HEIGHT);
}
