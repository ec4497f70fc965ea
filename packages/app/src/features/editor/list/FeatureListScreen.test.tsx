import { screen, waitFor } from '@testing-library/react-native';
import { buildLine, buildPoint, buildPolygon } from '@wildland/core/testing/factories';
import { METERS_PER_CHAIN } from '@wildland/core/units/quantities';
import { Dimensions } from 'react-native';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../../testing/renderApp';
import { savedCameraSetting } from '../../map/savedCamera';
import { expectFeatures, pressControls } from '../testing/editorActions';
import { buildPosition, ORIGIN } from '../testing/editorFixtures';

function buildChainPosition(eastChains: number, northChains: number) {
  return buildPosition(eastChains * METERS_PER_CHAIN, northChains * METERS_PER_CHAIN);
}

const features = [
  { name: 'DP-20', symbolCode: 'drop-point', geometry: buildPoint(buildChainPosition(0, -90)) },
  {
    name: 'Hand Line 1',
    symbolCode: 'completed-hand-line',
    geometry: buildLine(buildChainPosition(0, -10), buildChainPosition(0, -40)),
  },
  {
    name: 'Hand Line 2',
    symbolCode: 'planned-hand-line',
    geometry: buildLine(buildChainPosition(0, -40), buildChainPosition(0, -52)),
  },
  {
    name: 'Perimeter 1',
    symbolCode: 'wildfire-daily-fire-perimeter',
    geometry: buildPolygon([ORIGIN, buildChainPosition(20, 0), buildChainPosition(0, 20), ORIGIN]),
  },
];

async function openList(options: Parameters<typeof renderIncidentApp>[0] = {}) {
  const app = await renderIncidentApp({ url: '/features', features, ...options });
  await screen.findByText('DP-20');
  return app;
}

function expectRows(expectedNames: string[]) {
  return waitFor(() =>
    expect(
      screen.queryAllByText(/^(DP-|Hand Line |Perimeter )\d+$/).map(({ props }) => props.children),
    ).toEqual(expectedNames),
  );
}

test('says what to do on an empty map', async () => {
  await renderApp({ url: '/features' });

  expect(await screen.findByText('Nothing on this map yet')).toBeOnTheScreen();
});

test('totals acres, and completed and planned line by type', async () => {
  await openList();

  expect(screen.getByLabelText('Fire 20 ac')).toBeOnTheScreen();
  expect(screen.getByText('30 ch completed · 12 ch planned')).toBeOnTheScreen();
});

test('searches by name', async () => {
  await openList();

  await fillField('Search names and notes', 'dp20');

  await expectRows(['DP-20']);
});

test('filters by category', async () => {
  await openList();

  await pressControls('Categories', 'Planned Hand Line');

  await expectRows(['Hand Line 2']);
});

test('sorts by the distance from the map center without a GPS fix', async () => {
  const savedCamera = { incidentId: null, camera: { center: ORIGIN, zoom: 14, bearingDeg: 0 } };
  await openList({
    prepareRuntime: ({ settings }) => settings.setValue(savedCameraSetting, savedCamera),
  });

  await pressControl('Newest');
  await pressControl('Nearest', 'radio');

  await expectRows(['Perimeter 1', 'Hand Line 1', 'Hand Line 2', 'DP-20']);
});

test('opens a feature on the map', async () => {
  await openList();

  await pressControl('Perimeter 1');

  expect(await screen.findByLabelText('Area 20 ac')).toBeOnTheScreen();
});

test('hides a category on the map, and says so there', async () => {
  const { map } = await openList();

  await pressControls('Categories', 'Hide Drop Point', 'Close', 'Back');

  expect(await screen.findByText('1 feature hidden')).toBeOnTheScreen();
  expect(map.getFeatureNames().sort()).toEqual(['Hand Line 1', 'Hand Line 2', 'Perimeter 1']);
});

test('deletes all features that match a filter', async () => {
  const app = await openList();
  await pressControls('Lines', 'Select', 'Select all', 'Delete');

  await pressControl('Delete 2 features');

  await expectFeatures(app, [{ name: 'DP-20' }, { name: 'Perimeter 1' }]);
});

test('opens Export with the selected features', async () => {
  await openList();

  await pressControls('Lines', 'Select', 'Select all', 'Export');

  expect(await screen.findByText(/^2 of 4/)).toBeOnTheScreen();
});

test('moves a selected feature to the personal map', async () => {
  const app = await openList({ features: features.slice(0, 1) });
  await pressControl('Select');
  await pressControl('DP-20', 'checkbox');

  await pressControls('Move', 'My map');

  await expectFeatures(app, [{ ...features[0], incidentId: null }]);
});

test('a viewer copies a feature and leaves the original', async () => {
  const app = await openList({ role: 'viewer', features: features.slice(0, 1) });

  await pressControls('Select', 'Select all', 'Copy', 'My map');

  await expectFeatures(app, [{ name: 'DP-20' }, { name: 'DP-20' }]);
});

test('on a large tablet, a feature opens from the list beside the map', async () => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  await openList({ url: '/' });

  await pressControl('Perimeter 1');

  expect(await screen.findByRole('button', { name: 'Move or reshape' })).toBeOnTheScreen();
});
