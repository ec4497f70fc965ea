import { expect, test } from 'vitest';
import { getShortcut } from './keyboardShortcuts';

const NO_MODIFIERS = { ctrlKey: false, metaKey: false, altKey: false, shiftKey: false };

test.each([
  [{ key: 'm' }, 'M'],
  [{ key: 'z', metaKey: true }, 'Control+Z'],
  [{ key: 'Z', ctrlKey: true, shiftKey: true }, 'Control+Shift+Z'],
  [{ key: '?', shiftKey: true }, '?'],
  [{ key: '+', shiftKey: true }, 'Plus'],
  [{ key: 'd', altKey: true }, 'Alt+D'],
])('reads %j as %s', (keyPress, expected) => {
  expect(getShortcut({ ...NO_MODIFIERS, ...keyPress })).toBe(expected);
});
