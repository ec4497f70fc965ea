import { expect, test } from 'vitest';
import type { FeatureFields } from '../../model/feature';
import { buildFeature, buildPolygon, buildSquareRing } from '../../testing/factories';
import { FakeClock } from '../../testing/FakeClock';
import { runTask } from '../../time/task';
import { findDuplicates } from './findDuplicates';

const RING = buildSquareRing([-119, 37], 1);
const EXISTING_FEATURE = buildFeature({
  name: 'Spot 1',
  symbolCode: 'ir-heat-perimeter',
  geometry: buildPolygon(RING),
});

async function isDuplicate(overrides: Partial<FeatureFields>) {
  const task = findDuplicates([{ ...EXISTING_FEATURE, ...overrides }], [EXISTING_FEATURE]);
  return (await runTask(task, { clock: new FakeClock() })).size === 1;
}

test.each([
  ['an identical feature', {}],
  ['the same feature without its symbol', { symbolCode: null }],
  ['a reversed ring', { geometry: buildPolygon([...RING].reverse()) }],
])('treats %s as a duplicate', async (_description, overrides) => {
  expect(await isDuplicate(overrides)).toBe(true);
});

test.each([
  ['another name', { name: 'Spot 2' }],
  ['another symbol', { symbolCode: 'ir-intense-heat' }],
  ['other notes', { notes: 'Lined' }],
  [
    'a shape that grew around the same center',
    { geometry: buildPolygon(buildSquareRing([-119.5, 36.5], 2.25)) },
  ],
])('treats a feature with %s as new', async (_description, overrides) => {
  expect(await isDuplicate(overrides)).toBe(false);
});
