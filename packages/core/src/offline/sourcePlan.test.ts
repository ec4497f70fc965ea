import { expect, test } from 'vitest';
import { getBoundsCenter } from '../geo/bounds';
import type { Bounds } from '../model/geometry';
import { buildRegion } from '../testing/offlineFactories';
import {
  chooseStoredBaseMap,
  planBaseMapSources,
  planOverlaySource,
  type PlanContext,
} from './sourcePlan';

const REGION = buildRegion({ overlayLayerIds: ['hillshade'] });
const INSIDE: Bounds = [-119.52, 37.73, -119.51, 37.74];
const ACROSS_THE_EDGE: Bounds = [-119.52, 37.73, -119.49, 37.74];

function buildContext({
  bounds = INSIDE,
  zoom = 13,
  isReachable = true,
  regions = [REGION],
}): PlanContext {
  const camera = { center: getBoundsCenter(bounds), zoom, bearingDeg: 0 };
  return { view: { camera, bounds }, regions, isReachable };
}

test.each([
  ['inside a region needs no network', {}, ['region-1']],
  ['across a region’s edge adds the network', { bounds: ACROSS_THE_EDGE }, ['network', 'region-1']],
  ['beyond a region’s detail uses the network', { zoom: 15 }, ['network']],
  [
    'beyond a region’s detail enlarges it when offline',
    { zoom: 15, isReachable: false },
    ['surroundings', 'network', 'region-1'],
  ],
  [
    'beyond the provider’s detail needs no network',
    { zoom: 18, regions: [buildRegion({ maxZoom: 16 })] },
    ['region-1'],
  ],
  [
    'in an unfinished region uses the network',
    { regions: [buildRegion({ state: 'paused' })] },
    ['network'],
  ],
  [
    'in an unfinished region shows what is stored when offline',
    { regions: [buildRegion({ state: 'paused' })], isReachable: false },
    ['surroundings', 'network'],
  ],
])('a base map %s', (_description, options, expectedSources) => {
  const sources = planBaseMapSources('national-map', buildContext(options));

  expect(sources.map(({ id }) => id.replace('national-map-', ''))).toEqual(expectedSources);
});

test('an overlay across a region’s edge comes from the network alone', () => {
  expect(
    planOverlaySource('hillshade', buildContext({ bounds: ACROSS_THE_EDGE })).stored,
  ).toBeNull();
});

test('offline, an overlay spans all regions in view that hold it', () => {
  const regions = [REGION, { ...REGION, bounds: [-119.5, 37.72, -119.4, 37.75] as Bounds }];

  const source = planOverlaySource(
    'hillshade',
    buildContext({ bounds: ACROSS_THE_EDGE, isReachable: false, regions }),
  );

  expect(source.stored).toEqual({ maxZoom: 14, bounds: [-119.53, 37.72, -119.4, 37.75] });
});

test('an overlay that no region holds stays with the network’s cache', () => {
  expect(planOverlaySource('slope', buildContext({ isReachable: false })).stored).toBeNull();
});

test('a downloaded base map replaces one that is not downloaded', () => {
  expect(chooseStoredBaseMap('usgs-topo', buildContext({}))).toBe('national-map');
});

test('of two downloaded base maps, the chosen one is shown', () => {
  const regions = [REGION, buildRegion({ baseMapId: 'terrain' })];

  expect(chooseStoredBaseMap('terrain', buildContext({ regions }))).toBe('terrain');
});
