import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDistanceM } from '@wildland/core/geo/sphere';
import { fillField, pressControl, renderApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { currentIncidentIdSetting } from '../incidents/useIncidents';
import {
  coordinateFormatSetting,
  themeSetting,
  unitSystemSetting,
} from '../settings/displaySettings';
import { DEFAULT_LAYER_SETTINGS, defineLayerSetting } from './layerSettings';
import {
  buildErrorResponse,
  DROP_POINT,
  listLabels,
  listTileUrls,
  renderDropPointMap,
} from './testing/layerTesting';

const OUTDOORS_URL = 'mapbox://styles/mapbox/outdoors-v12';
const PHONE_SERVICES = { nativeStyles: { styleUrls: { 'mapbox-outdoors': OUTDOORS_URL } } };

async function openLayersSheet(services = {}) {
  const app = await renderDropPointMap(services);
  await pressControl('Layers');
  return app;
}

async function chooseBaseMap(name: string) {
  await pressControl('See all 12');
  await pressControl(name, 'radio');
}

async function openRingsSheet() {
  const app = await openLayersSheet();
  await pressControl('Rings', 'switch');
  await pressControl(/Waiting for a GPS fix/);
  return app;
}

test('acceptance 10: after the subscription expires, premium base maps are locked and features stay', async () => {
  const { map } = await renderApp({
    user: await server.createUser({ entitlementStatus: 'expired' }),
    async prepareRuntime({ features, settings }) {
      await features.createFeature(null, DROP_POINT);
      const premiumLayers = { baseMapId: 'terrain', overlayIds: ['slope'] };
      await settings.setValue(defineLayerSetting(null), {
        ...DEFAULT_LAYER_SETTINGS,
        ...premiumLayers,
      });
    },
  });

  await pressControl('Layers');

  expect(
    await screen.findByRole('radio', { name: 'Terrain, Worldwide, locked' }),
  ).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Slope, locked' })).not.toBeChecked();
  expect(listTileUrls(map)).toEqual(['/tiles/national-map']);
  expect(map.getFeatureNames()).toEqual(['DP-20']);
});

test('the base map and overlays survive a restart', async () => {
  const { restartApp } = await openLayersSheet();
  await pressControl('Terrain, Worldwide', 'radio');
  await pressControl('Hillshade', 'switch');
  await screen.findByLabelText('Hillshade opacity');

  const { map } = await restartApp();

  await waitFor(() => expect(listTileUrls(map)).toEqual(['/tiles/terrain', '/tiles/hillshade']));
});

test('another map keeps layers of its own', async () => {
  const { map, runtime } = await openLayersSheet();
  await pressControl('Terrain, Worldwide', 'radio');

  await runtime.settings.setValue(currentIncidentIdSetting, null);

  await waitFor(() => expect(listTileUrls(map)).toEqual(['/tiles/national-map']));
});

test('a hosted base map is requested without the session token', async () => {
  const { services } = await openLayersSheet();

  await chooseBaseMap('Topo, MapTiler');

  await waitFor(() =>
    expect(services.network.fetch).toHaveBeenCalledWith(
      expect.stringContaining('/maptiler-topo/'),
      expect.objectContaining({ headers: {} }),
    ),
  );
});

test('night red draws a pale vector map and its overlay as negatives', async () => {
  const { map, runtime } = await renderDropPointMap();
  const layers = { ...DEFAULT_LAYER_SETTINGS, baseMapId: 'forest-service', overlayIds: ['slope'] };
  const incidentId = runtime.settings.getValue(currentIncidentIdSetting);
  await runtime.settings.setValue(defineLayerSetting(incidentId), layers);

  await runtime.settings.setValue(themeSetting, 'nightRed');

  await waitFor(() =>
    expect(map.props.scene.layers.map(({ paint }) => paint)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ 'fill-color': 'rgba(33, 0, 0, 1)' }),
        expect.objectContaining({ 'raster-brightness-min': 1 }),
      ]),
    ),
  );
});

test('a phone draws a Mapbox style natively, but not offline without its pack', async () => {
  const { map, services } = await openLayersSheet(PHONE_SERVICES);
  await chooseBaseMap('Outdoors, Mapbox');
  await waitFor(() => expect(map.props.scene.nativeStyleUrl).toBe(OUTDOORS_URL));

  services.network.setIsOnline(false);

  await waitFor(() => expect(map.props.scene.nativeStyleUrl).toBeUndefined());
});

test('the slider sets an overlay’s opacity', async () => {
  const { map } = await openLayersSheet();
  await pressControl('Hillshade', 'switch');

  fireEvent(await screen.findByLabelText('Hillshade opacity'), 'valueChange', 80);

  const layer = map.props.scene.layers.find(({ id }) => id.startsWith('hillshade'));
  expect(layer.paint).toMatchObject({ 'raster-opacity': 0.8 });
});

test('contours follow the user’s units', async () => {
  const { map, runtime } = await openLayersSheet();
  await pressControl('Elevation', 'switch');

  await runtime.settings.setValue(unitSystemSetting, 'metric');

  expect(await screen.findByText('Contours every 10 m')).toBeOnTheScreen();
  expect(listTileUrls(map)).toContain('/tiles/contours-metric');
});

test('a warning replaces the slope legend below the layer’s minimum zoom', async () => {
  const { map } = await openLayersSheet();
  await pressControl('Slope', 'switch');
  await pressControl('Close');
  await screen.findByText('Over 75%');

  map.panTo(DROP_POINT.geometry.coordinates, 9);

  expect(await screen.findByText('Zoom in to see slope')).toBeOnTheScreen();
});

test('the grid is labeled in the chosen coordinate format', async () => {
  const { map, runtime } = await openLayersSheet();
  await runtime.settings.setValue(coordinateFormatSetting, 'utm');

  await pressControl('Grid', 'switch');

  await waitFor(() => expect(listLabels(map, 'grid')).toContain('278500E'));
});

test('land ownership shows a note outside the United States', async () => {
  const { map } = await openLayersSheet();
  await pressControl('Public land', 'switch');
  await screen.findByText('Park Service');

  map.panTo([-119.5, 49.9]);

  expect(
    await screen.findByText('Land ownership covers the United States only.'),
  ).toBeOnTheScreen();
});

test('rings center on a chosen feature', async () => {
  const { map } = await openRingsSheet();

  await pressControl('Feature', 'radio');
  await pressControl(/DP-20/);

  const [vertex] = map.getFeatures('rings')[0].geometry.coordinates;
  expect(getDistanceM(vertex, DROP_POINT.geometry.coordinates)).toBeCloseTo(402.336);
});

test('rings around a tapped point take new radii', async () => {
  const { map } = await openRingsSheet();
  map.pressAt([-119.5, 37.7]);

  await pressControl('0.25 mi');
  await fillField('New ring', '5');
  await pressControl('ch');
  await pressControl('Add ring');

  await waitFor(() => expect(listLabels(map, 'rings')).toEqual(['5 ch', '0.5 mi', '1 mi']));
});

test('a provider that is down is reported over its cached tiles', async () => {
  const { map, fetchBaseMapTile } = await renderDropPointMap();
  fetchBaseMapTile.mockImplementation(async () => buildErrorResponse(502, 'unavailable'));

  map.panTo([-120, 38]);

  expect(await screen.findByText('Map tiles unavailable')).toBeOnTheScreen();
  expect(listTileUrls(map)).toEqual(['/tiles/national-map']);
});

test('replaces the base map’s source when signal returns, so that failed tiles load', async () => {
  const { map, services } = await renderDropPointMap();
  services.network.setIsOnline(false);
  await screen.findByText('Offline — changes saved locally.');
  const [failedSourceId] = Object.keys(map.props.scene.sources);

  services.network.setIsOnline(true);

  await waitFor(() => expect(map.props.scene.sources).not.toHaveProperty(failedSourceId));
  expect(listTileUrls(map)).toEqual(['/tiles/national-map']);
});
