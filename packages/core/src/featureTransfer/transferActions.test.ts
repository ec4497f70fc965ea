import { expect, test } from 'vitest';
import { buildFeature } from '../testing/factories';
import { buildFeatureChange } from '../testing/syncFactories';
import { getSharedTransferAction } from './transferActions';

function buildRow(version: number, ...localChangeIds: string[]) {
  return buildFeature({ version, localChangeIds });
}

test.each([
  ['a feature that the receiver lacks', 'add', buildRow(1), undefined],
  ['a later version', 'replace', buildRow(2), buildRow(1)],
  ["the receiver's changes and one more", 'replace', buildRow(1, 'a', 'b'), buildRow(1, 'a')],
  ["a change that lacks the receiver's", 'relay', buildRow(1, 'b'), buildRow(1, 'a')],
  ['a change to an earlier version', 'relay', buildRow(1, 'b'), buildRow(2)],
  ["a later version without the receiver's change", 'none', buildRow(2), buildRow(1, 'a')],
  ['the same row', 'none', buildRow(1, 'a'), buildRow(1, 'a')],
])('the action for %s is %s', (_description, expectedAction, feature, localFeature) => {
  const changes = feature.localChangeIds
    .filter((changeId) => !localFeature?.localChangeIds.includes(changeId))
    .map((changeId) => buildFeatureChange({ changeId }));

  expect(getSharedTransferAction({ feature, changes }, localFeature)).toBe(expectedAction);
});
