import { expect, test } from 'vitest';
import { buildFeature, buildPoint } from '../testing/factories';
import { getOffsetPosition, ORIGIN } from '../testing/locationFactories';
import { findEvacuationSites } from './evacuationSites';

function buildSite(name: string, symbolCode: string, eastM: number) {
  return buildFeature({ name, symbolCode, geometry: buildPoint(getOffsetPosition(eastM)) });
}

test('lists the two nearest landing sites, then the nearest drop points', () => {
  const features = [
    buildSite('H-1', 'helispot', 3000),
    buildSite('DP-1', 'drop-point', 50),
    buildSite('Base', 'helibase', 2000),
    buildSite('Snag', 'hazard-tree', 10),
    buildSite('H-2', 'helispot', 1000),
  ];
  const names = findEvacuationSites(features, ORIGIN).map(({ feature }) => feature.name);
  expect(names).toEqual(['H-2', 'Base', 'DP-1']);
});

test('a helispot with several points is measured to the nearest', () => {
  const coordinates = [getOffsetPosition(900), getOffsetPosition(300)];
  const feature = buildFeature({
    symbolCode: 'helispot',
    geometry: { type: 'MultiPoint', coordinates },
  });
  expect(findEvacuationSites([feature], ORIGIN)[0].distanceM).toBeCloseTo(300, 0);
});
