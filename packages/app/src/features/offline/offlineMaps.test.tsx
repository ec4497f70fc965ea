import { screen, waitFor } from '@testing-library/react-native';
import { RegionStore } from '@wildland/core/offline/RegionStore';
import { buildLine } from '@wildland/core/testing/factories';
import { MemoryFileStore } from '@wildland/core/testing/MemoryFileStore';
import { buildRegion } from '@wildland/core/testing/offlineFactories';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import {
  buildErrorResponse,
  createTileNetwork,
  DROP_POINT,
  listLabels,
  listTileUrls,
  renderDropPointMap,
} from '../layers/testing/layerTesting';
import { getRegionManager, getTileRepository, loadTile } from './offlineRuntime';

const POSITION = DROP_POINT.geometry.coordinates;

async function renderOfflineMaps(regionOverrides = {}) {
  const fileStore = new MemoryFileStore();
  await new RegionStore(fileStore).addRegion(buildRegion(regionOverrides));
  const { network, fetchBaseMapTile } = createTileNetwork();
  const app = await renderApp({ url: '/offline-maps', services: { fileStore, network } });
  return { ...app, fetchBaseMapTile };
}

async function openDownloadSheet(services = {}) {
  const app = await renderDropPointMap(services);
  await pressControl('Layers');
  await pressControl('Download this area');
  await screen.findByLabelText('Area 3.7 × 3.7 mi');
  return app;
}

async function waitForReadyRegion(runtime) {
  const { getRegions } = getRegionManager(runtime).store;
  await waitFor(() => expect(getRegions()[0]?.state).toBe('ready'));
  return getRegions()[0];
}

test('after one tap and an offline restart, the map draws stored tiles and where they end', async () => {
  const { runtime, services, restartApp } = await renderDropPointMap();
  await pressControl(/^Get \d+ MB$/);
  await waitForReadyRegion(runtime);
  services.network.setIsOnline(false);

  const { map } = await restartApp();
  map.panTo(POSITION, 11);

  await waitFor(() => expect(listLabels(map, 'coverage-edges')).toContain('Offline map ends'));
  expect(listTileUrls(map)).toContain('file:///documents/tiles/national-map');
  // The timeout is shorter than the time after which the tile error hides itself.
  await waitFor(() => expect(screen.queryByText('1 more')).not.toBeOnTheScreen(), {
    timeout: 4000,
  });
});

test('a long press reads slope from stored tiles when offline', async () => {
  const { map, runtime, services } = await renderDropPointMap();
  const tile = { z: 14, x: 2753, y: 6335 };
  const bytes = await loadTile(runtime, 'elevation', tile);
  await getTileRepository(runtime).writeTile('elevation', tile, bytes);
  services.network.setIsOnline(false);

  map.longPressAt([-119.5, 37.735]);

  expect(await screen.findByLabelText(/^Slope \d+% \d+°$/)).toBeOnTheScreen();
});

test('a long press says that there is no elevation data, until signal returns', async () => {
  const { map, services } = await renderDropPointMap();
  services.network.setIsOnline(false);
  map.longPressAt([-119.54, 37.72]);
  await screen.findByText(/^No elevation data here/);

  services.network.setIsOnline(true);

  expect(await screen.findByLabelText(/^Elevation [\d,]+ ft$/)).toBeOnTheScreen();
});

test('a line shows its elevation profile', async () => {
  const { map } = await renderIncidentApp({
    features: [{ geometry: buildLine(POSITION, [-119.51, 37.73]) }],
  });
  await waitFor(() => expect(map.camera.zoom).toBeGreaterThan(12));

  map.pressAt(POSITION);

  expect(
    await screen.findByLabelText(/^Elevation profile from 7,\d+ ft to .* Steepest \d+%$/),
  ).toBeOnTheScreen();
});

test('downloads the framed area with the chosen detail', async () => {
  const { map, runtime } = await openDownloadSheet();
  map.panTo([-119.52, 37.74], 15);

  await pressControl('Basic', 'radio');
  await pressControl('Download');

  const { bounds, maxZoom } = await waitForReadyRegion(runtime);
  expect(maxZoom).toBe(14);
  expect((bounds[0] + bounds[2]) / 2).toBeCloseTo(-119.52, 5);
});

test('closing the download sheet restores the view from which it zoomed out', async () => {
  const { map } = await openDownloadSheet();
  await waitFor(() => expect(map.camera.zoom).toBeLessThan(13));

  await pressControl('Close');

  await waitFor(() => expect(map.camera.zoom).toBeGreaterThan(13));
});

test('refuses an area over 2 GB', async () => {
  const { map } = await openDownloadSheet();

  map.panTo(POSITION, 5);

  expect(await screen.findByText(/^Over the 2 GB limit/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

async function downloadBaseMap(name: string, services = {}) {
  const { runtime } = await renderDropPointMap(services);
  await pressControl('Layers');
  await pressControl('See all 12');
  await pressControl(name, 'radio');
  await pressControl('Download');
  return waitForReadyRegion(runtime);
}

test('stores the National Map in place of a base map that is online only', async () => {
  const region = await downloadBaseMap('Topo, MapTiler');

  expect(region.baseMapId).toBe('national-map');
});

test('a phone stores a Mapbox style through the map library', async () => {
  const downloadStyle = jest.fn(async () => ({ ok: true, value: 0 }));
  const nativeStyles = { styleUrls: { 'mapbox-outdoors': 'mapbox://outdoors' }, downloadStyle };

  await downloadBaseMap('Outdoors, Mapbox', { nativeStyles });

  expect(downloadStyle.mock.lastCall[0].baseMapId).toBe('mapbox-outdoors');
});

test('a download waits for signal and then finishes by itself', async () => {
  const { services } = await renderOfflineMaps({ state: 'paused', progress: 0.2 });
  services.network.setIsOnline(false);
  await pressControl('Resume');
  await screen.findByText(/^Waiting for signal/);

  services.network.setIsOnline(true);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('pauses a download', async () => {
  const { fetchBaseMapTile } = await renderOfflineMaps({ state: 'paused', progress: 0.2 });
  fetchBaseMapTile.mockImplementation(async () => buildErrorResponse(502, 'unavailable'));
  await pressControl('Resume');

  await pressControl('Pause');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

test('a failed download gives its reason and can be retried', async () => {
  await renderOfflineMaps({ state: 'failed', error: 'no_space', progress: 0.2 });
  await screen.findByText(/^Not enough free space/);

  await pressControl('Retry');

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('renames a region', async () => {
  await renderOfflineMaps();

  await pressControl('Rename Ridge 4');
  await fillField('Name', 'Division A');
  await pressControl('Save');

  expect(await screen.findByText('Division A')).toBeOnTheScreen();
});

test('deletes a region after confirmation', async () => {
  await renderOfflineMaps();

  await pressControl('Delete Ridge 4');
  await pressControl('Delete');

  expect(await screen.findByText('No offline maps yet')).toBeOnTheScreen();
});
