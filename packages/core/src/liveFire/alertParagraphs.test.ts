import { expect, test } from 'vitest';
import { listAlertParagraphs } from './alertParagraphs';

test('separates each topic from its text', () => {
  const description = '* WIND...West 20 mph...gusts to 40.\n* Relative Humidity... 8 percent.';

  expect(listAlertParagraphs({ description, instruction: '' })).toEqual([
    { topic: 'WIND', text: 'West 20 mph...gusts to 40.' },
    { topic: 'Relative Humidity', text: '8 percent.' },
  ]);
});

test('keeps a paragraph without a topic whole', () => {
  const alert = { description: '...IN EFFECT UNTIL 8 PM...', instruction: 'Avoid sparks.' };

  expect(listAlertParagraphs(alert)).toEqual([
    { topic: null, text: alert.description },
    { topic: null, text: alert.instruction },
  ]);
});
