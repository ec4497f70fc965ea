import '@rnmapbox/maps/setup-jest';
import { buildRegion } from '@wildland/core/testing/offlineFactories';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { mapboxStyles } from './mapboxStyles';

const { RNMBXOfflineModule: nativeModule, RNMBXModule: constants } = NativeModules;

let regionCount = 0;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** Starts a download against the library's real JavaScript, with its native module replaced. */
async function startDownload({ hasPack = false } = {}) {
  const region = buildRegion({ id: `region-${++regionCount}`, baseMapId: 'mapbox-outdoors' });
  const packs = [{ metadata: JSON.stringify({ name: region.id }) }];
  const controller = new AbortController();
  const onProgress = jest.fn();
  for (const method of ['createPack', 'resumePackDownload', 'pausePackDownload', 'deletePack']) {
    jest.spyOn(nativeModule, method);
  }
  jest
    .spyOn(nativeModule, 'getPacks')
    .mockResolvedValue(packs)
    .mockResolvedValueOnce(hasPack ? packs : []);

  function setStatus(percentage: number) {
    const state = constants.OfflinePackDownloadState[percentage === 100 ? 'Complete' : 'Active'];
    const status = { name: region.id, state, percentage, completedResourceSize: percentage * 1000 };
    jest.spyOn(nativeModule, 'getPackStatus').mockResolvedValue(status);
    return status;
  }

  const result = mapboxStyles.downloadStyle(region, { signal: controller.signal, onProgress });
  await jest.advanceTimersByTimeAsync(0);
  return { region, result, controller, onProgress, setStatus };
}

function emitEvent(type: 'Progress' | 'Error', payload: object) {
  DeviceEventEmitter.emit(constants.OfflineCallbackName[type], { payload });
}

test('creates a pack with the region’s style, zoom range and corners', async () => {
  await startDownload();

  const [options] = nativeModule.createPack.mock.lastCall;
  expect(options).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/outdoors-v12',
    minZoom: 0,
    maxZoom: 14,
  });
  expect(JSON.parse(options.bounds).features).toMatchObject([
    { geometry: { coordinates: [-119.5, 37.75] } },
    { geometry: { coordinates: [-119.53, 37.72] } },
  ]);
});

test('reports progress', async () => {
  const { onProgress, setStatus } = await startDownload();

  emitEvent('Progress', setStatus(40));

  expect(onProgress).toHaveBeenCalledWith({ progress: 0.4, sizeBytes: 40_000 });
});

test('reports no progress before the pack has counted its resources', async () => {
  const { onProgress, setStatus } = await startDownload();

  emitEvent('Progress', { ...setStatus(NaN), requiredResourceCount: 0 });

  expect(onProgress).not.toHaveBeenCalled();
});

test('succeeds with the size of a complete pack', async () => {
  const { result, setStatus } = await startDownload();

  emitEvent('Progress', setStatus(100));

  expect(await result).toEqual({ ok: true, value: 100_000 });
});

test('fails on an error event, even with every tile stored', async () => {
  const { result, setStatus } = await startDownload();

  emitEvent('Error', { name: setStatus(100).name, message: 'Style pack failed' });

  expect(await result).toEqual({ ok: false, error: 'unavailable' });
});

test('resumes the pack that an earlier launch created', async () => {
  const { region } = await startDownload({ hasPack: true });

  expect(nativeModule.resumePackDownload).toHaveBeenCalledWith(region.id);
  expect(nativeModule.createPack).not.toHaveBeenCalled();
});

test.each([
  [100, true],
  [60, false],
])('a silent pack at %i%% settles with ok: %s', async (percentage, expectedOk) => {
  const { result, setStatus } = await startDownload({ hasPack: true });
  setStatus(percentage);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect((await result).ok).toBe(expectedOk);
});

test('does not pause a pack after reading its status, which Android rejects', async () => {
  const { result, setStatus } = await startDownload({ hasPack: true });
  setStatus(60);
  nativeModule.pausePackDownload.mockRejectedValue(new Error('Offline pack already cancelled'));

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await result).toEqual({ ok: false, error: 'unavailable' });
});

test('pauses the pack when aborted', async () => {
  const { region, result, controller } = await startDownload();

  controller.abort();
  await result;

  expect(nativeModule.pausePackDownload).toHaveBeenCalledWith(region.id);
});

test('deletes the region’s pack', async () => {
  const { region } = await startDownload();

  await mapboxStyles.deleteStyle(region);

  expect(nativeModule.deletePack).toHaveBeenCalledWith(region.id);
});
