import * as v from 'valibot';
import { expect, test } from 'vitest';
import { buildInviteLinks, inviteCodeSchema, parseInviteLink } from './inviteCode';

test.each(['K7QM4XHP', 'k7qm 4xhp', ' K7QM-4XHP\n'])('normalizes the code %j', (text) => {
  expect(v.parse(inviteCodeSchema, text)).toBe('K7QM4XHP');
});

test.each(['K7QM4XH', 'K7QM4XHPP', 'K7QM4XH0'])('rejects the code %j', (text) => {
  expect(v.safeParse(inviteCodeSchema, text).success).toBe(false);
});

test.each(Object.values(buildInviteLinks('K7QM4XHP', 'https://map.example.com')))(
  'reads the code of the link %s',
  (link) => {
    expect(parseInviteLink(link)).toBe('K7QM4XHP');
  },
);

test.each(['https://example.com/map.pdf', 'wildlandfire://join?code=SHORT', ''])(
  'finds no code in "%s"',
  (text) => {
    expect(parseInviteLink(text)).toBeNull();
  },
);
