import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addFrame, joinFrames, splitIntoFrames, type FrameProgress } from './transferFrames';

const bytes = new Uint8Array(randomBytes(3000));
const frames = splitIntoFrames(bytes) ?? [];

function scanFrames(texts: string[]) {
  const progress = texts.reduce<FrameProgress | null>(addFrame, null);
  return progress && joinFrames(progress);
}

test('joins frames scanned in any order, with repeats', () => {
  const repeatedFrames = [...frames, ...frames];
  const orders = fc.shuffledSubarray(repeatedFrames, { minLength: repeatedFrames.length });

  fc.assert(
    fc.property(orders, (order) => void expect(scanFrames(order)).toEqual(bytes)),
    { numRuns: 20 },
  );
});

test('gives nothing while a frame is missing', () => {
  expect(scanFrames(frames.slice(1))).toBeNull();
});

test('never mixes the frames of two transfers', () => {
  const otherFrames = splitIntoFrames(randomBytes(3000)) ?? [];

  expect(scanFrames([...otherFrames.slice(0, 2), ...frames])).toEqual(bytes);
});

test.each(['https://example.com/join/K7QM4XHP', 'WFT:A1:4/4:MY', 'WFT:A1:0/1:M'])(
  'does not take %s for a frame',
  (text) => {
    expect(addFrame(null, text)).toBeNull();
  },
);

test('gives no frames for a payload that would need more than 60', () => {
  expect(splitIntoFrames(new Uint8Array(50_000))).toBeNull();
});
