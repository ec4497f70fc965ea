import { expect, test, vi } from 'vitest';
import { createFailure, createSuccess } from '../result';
import { FakeClock } from '../testing/FakeClock';
import { MemoryFileStore } from '../testing/MemoryFileStore';
import { buildRegion } from '../testing/offlineFactories';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import type { StyleStore } from './downloadRegion';
import type { TileFetcher } from './downloadTiles';
import { RegionManager } from './RegionManager';
import { countRegionTiles } from './regionTiles';

const TILE_BYTES = new Uint8Array(10);
const REGION = buildRegion();
const LARGE_REGION = buildRegion({ bounds: [-119.6, 37.65, -119.4, 37.8], maxZoom: 16 });
const TILE_COUNT = countRegionTiles(REGION);

const fetchAnyTile: TileFetcher = async () => createSuccess(TILE_BYTES);

function createDevice(fileStore = new MemoryFileStore()) {
  const clock = new FakeClock();
  const fetchTile = vi.fn(fetchAnyTile);
  const styleStore = {
    downloadStyle: vi.fn<StyleStore['downloadStyle']>(async () => createSuccess(0)),
    deleteStyle: vi.fn(async () => {}),
  };
  const manager = new RegionManager({ fileStore, clock, fetchTile, styleStore });

  async function downloadRegion(region = REGION) {
    void manager.addRegion(region);
    await manager.restartJobs();
  }

  /** Runs `action` during the request with the given number. */
  function runDuringRequest(requestNumber: number, action: () => unknown) {
    fetchTile.mockImplementation(async () => {
      if (fetchTile.mock.calls.length === requestNumber) action();
      return createSuccess(TILE_BYTES);
    });
  }

  return {
    manager,
    clock,
    fileStore,
    fetchTile,
    styleStore,
    downloadRegion,
    runDuringRequest,
    getRegion: () => manager.store.getRegions()[0],
    listTilePaths: () => fileStore.listPaths('tiles'),
  };
}

async function relaunchDevice({ fileStore }: ReturnType<typeof createDevice>) {
  const device = createDevice(fileStore);
  await device.manager.store.loadRegions();
  await device.manager.restartJobs();
  return device;
}

test('a ready region has every tile, and their size', async () => {
  const device = createDevice();

  await device.downloadRegion();

  expect(device.listTilePaths()).toHaveLength(TILE_COUNT);
  expect(device.getRegion()).toMatchObject({
    state: 'ready',
    sizeBytes: TILE_COUNT * TILE_BYTES.length,
  });
});

test('stores the base map, the overlays and elevation', async () => {
  const device = createDevice();

  await device.downloadRegion(buildRegion({ overlayLayerIds: ['slope'], maxZoom: 16 }));

  expect(device.listTilePaths()).toEqual(
    expect.arrayContaining([
      'tiles/national-map/0/0/0',
      'tiles/national-map/16/11011/25341',
      'tiles/slope/15/5505/12670',
      'tiles/elevation/14/2752/6335',
    ]),
  );
});

test('an interrupted download resumes at the next launch without fetching a tile twice', async () => {
  const device = createDevice();
  device.runDuringRequest(20, () => device.manager.stopJobs());
  await device.downloadRegion();
  const storedCount = device.listTilePaths().length;

  const relaunchedDevice = await relaunchDevice(device);

  expect(storedCount).toBeLessThan(TILE_COUNT);
  expect(relaunchedDevice.fetchTile).toHaveBeenCalledTimes(TILE_COUNT - storedCount);
  expect(relaunchedDevice.getRegion().state).toBe('ready');
});

test('retries a lost connection without limit', async () => {
  const device = createDevice();
  device.fetchTile.mockResolvedValue(createFailure('unreachable'));
  await device.downloadRegion();
  await device.clock.advanceTime(2 * HOUR_MS);
  expect(device.getRegion()).toMatchObject({ state: 'queued', error: 'unreachable' });

  device.fetchTile.mockImplementation(fetchAnyTile);
  await device.clock.advanceTime(5 * MINUTE_MS);

  expect(device.getRegion().state).toBe('ready');
});

test('resets the backoff whenever an attempt makes progress', async () => {
  const device = createDevice();
  device.fetchTile.mockImplementation(async () =>
    device.fetchTile.mock.calls.length % 50 === 0
      ? createFailure('unreachable')
      : createSuccess(TILE_BYTES),
  );

  await device.downloadRegion(LARGE_REGION);
  await device.clock.advanceTime(MINUTE_MS);

  expect(device.getRegion().state).toBe('ready');
});

test('fetches a tile again that failed once', async () => {
  const device = createDevice();
  device.fetchTile.mockResolvedValueOnce(createFailure('unavailable'));

  await device.downloadRegion();
  await device.clock.advanceTime(SECOND_MS);

  expect(device.listTilePaths()).toHaveLength(TILE_COUNT);
});

test('fails, with all other tiles stored, when one tile keeps failing', async () => {
  const device = createDevice();
  device.fetchTile.mockImplementation(async (layerId, { z }) =>
    layerId === 'elevation' && z === 3 ? createFailure('unavailable') : createSuccess(TILE_BYTES),
  );

  await device.downloadRegion();
  await device.clock.advanceTime(MINUTE_MS);

  expect(device.getRegion()).toMatchObject({ state: 'failed', error: 'unavailable' });
  expect(device.listTilePaths()).toHaveLength(TILE_COUNT - 1);
});

test('ends an attempt early when the provider is down', async () => {
  const device = createDevice();
  device.fetchTile.mockResolvedValue(createFailure('unavailable'));

  await device.downloadRegion(LARGE_REGION);

  expect(device.fetchTile.mock.calls.length).toBeLessThan(50);
});

test('is not ready where the base map has only its coarse levels', async () => {
  const device = createDevice();
  device.fetchTile.mockImplementation(async (layerId, { z }) =>
    layerId === 'national-map' && z > 8 ? createFailure('not_found') : createSuccess(TILE_BYTES),
  );

  await device.downloadRegion();

  expect(device.getRegion()).toMatchObject({ state: 'failed', error: 'no_coverage' });
});

test('is not ready without its style', async () => {
  const device = createDevice();
  device.styleStore.downloadStyle.mockResolvedValue(createFailure('subscription_required'));

  await device.downloadRegion(buildRegion({ baseMapId: 'forest-service' }));

  expect(device.getRegion()).toMatchObject({ state: 'failed', error: 'subscription_required' });
});

test('refuses a region over 2 GB without a request', async () => {
  const device = createDevice();

  await device.downloadRegion(buildRegion({ bounds: [-125, 32, -114, 42] }));

  expect(device.getRegion().error).toBe('too_large');
  expect(device.fetchTile).not.toHaveBeenCalled();
});

test('refuses a region that does not fit on the device without a request', async () => {
  const device = createDevice();
  device.fileStore.freeBytes = 210e6;

  await device.downloadRegion(LARGE_REGION);

  expect(device.getRegion().error).toBe('no_space');
  expect(device.fetchTile).not.toHaveBeenCalled();
});

test('stops before the device is full', async () => {
  const device = createDevice();
  device.runDuringRequest(20, () => (device.fileStore.freeBytes = 150e6));

  await device.downloadRegion(LARGE_REGION);

  expect(device.getRegion()).toMatchObject({ state: 'failed', error: 'no_space' });
});

test('reports a failed write', async () => {
  const device = createDevice();
  device.runDuringRequest(20, () => (device.fileStore.freeBytes = 0));

  await device.downloadRegion();

  expect(device.getRegion()).toMatchObject({ state: 'failed', error: 'storage_error' });
});

test('a paused region stays paused after a relaunch, with its progress', async () => {
  const device = createDevice();
  device.runDuringRequest(20, () => device.manager.pauseRegion(REGION.id));
  await device.downloadRegion();

  const relaunchedDevice = await relaunchDevice(device);

  const progress = device.listTilePaths().length / TILE_COUNT;
  expect(relaunchedDevice.getRegion()).toMatchObject({ state: 'paused', progress });
  expect(relaunchedDevice.fetchTile).not.toHaveBeenCalled();
});

test('a failed region can be retried', async () => {
  const device = createDevice();
  device.fetchTile.mockResolvedValueOnce(createFailure('unauthorized'));
  await device.downloadRegion();

  await device.manager.resumeRegion(REGION.id);

  await expect.poll(() => device.getRegion().state).toBe('ready');
});

test('deleting a region leaves exactly the tiles that another needs', async () => {
  const device = createDevice();
  await device.downloadRegion();
  const expectedPaths = device.listTilePaths();
  await device.downloadRegion({ ...LARGE_REGION, id: 'region-2', overlayLayerIds: ['slope'] });

  await device.manager.deleteRegion('region-2');

  await expect.poll(device.manager.store.getRegions).toHaveLength(1);
  expect(device.listTilePaths()).toEqual(expectedPaths);
});

test('deleting a region during its download leaves nothing', async () => {
  const device = createDevice();
  device.runDuringRequest(20, () => device.manager.deleteRegion(REGION.id));

  await device.downloadRegion();

  await expect.poll(device.manager.store.getRegions).toEqual([]);
  expect(device.listTilePaths()).toEqual([]);
  expect(device.styleStore.deleteStyle).toHaveBeenCalledOnce();
});

test('an interrupted deletion finishes at the next launch', async () => {
  const device = createDevice();
  await device.downloadRegion();
  await Promise.all([device.manager.deleteRegion(REGION.id), device.manager.stopJobs()]);

  const relaunchedDevice = await relaunchDevice(device);

  expect(relaunchedDevice.listTilePaths()).toEqual([]);
});

test('keeps its regions when the app was killed while replacing their list', async () => {
  const device = createDevice();
  await device.downloadRegion();
  await device.fileStore.deleteFile('offline-regions.json');

  const relaunchedDevice = await relaunchDevice(device);

  expect(relaunchedDevice.getRegion().state).toBe('ready');
});
