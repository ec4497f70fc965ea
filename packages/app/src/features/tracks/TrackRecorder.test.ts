import { FakeClock } from '@wildland/core/testing/FakeClock';
import { buildFix, getOffsetPosition } from '@wildland/core/testing/locationFactories';
import { expect, test, vi } from 'vitest';
import { openDataLayer } from '../../data/dataLayer';
import { createDataServices } from '../../data/testing/dataServices';
import { trackPointCollection } from './trackCollections';
import { TrackRecorder } from './TrackRecorder';

async function startRecorder() {
  const services = { ...createDataServices('https://api.example.com'), clock: new FakeClock() };
  const dataLayer = await openDataLayer(services);
  const recorder = new TrackRecorder(dataLayer);
  await recorder.loadRecording();
  await recorder.startRecording(null);
  const fixes = [0, 10, 20].map((offset) =>
    buildFix({
      position: getOffsetPosition(offset),
      timeMs: services.clock.getTimeMs() + offset * 1000,
    }),
  );
  return { ...dataLayer, driver: await services.openDatabaseDriver(), recorder, fixes };
}

test('commits the fixes that queue up behind a write together', async () => {
  const { documents, driver, recorder, fixes } = await startRecorder();
  driver.flushWrites = vi.fn();

  await Promise.all(fixes.map((fix) => recorder.handleFixes([fix])));

  expect(driver.flushWrites).toHaveBeenCalledOnce();
  expect(await documents.readDocuments(trackPointCollection)).toHaveLength(3);
});

test('keeps the points when saving the feature fails', async () => {
  const { documents, recorder, fixes } = await startRecorder();
  await recorder.handleFixes(fixes);

  const saving = recorder.saveTrack(null, { geometry: { type: 'LineString', coordinates: [] } });

  await expect(saving).rejects.toThrow('A line needs at least 2 points.');
  expect(await documents.readDocuments(trackPointCollection)).toHaveLength(3);
});

test('starting again keeps the track in progress', async () => {
  const { recorder, fixes } = await startRecorder();
  await recorder.handleFixes(fixes);

  await recorder.startRecording(null);

  expect(recorder.state.getState().recording?.pointCount).toBe(3);
});
