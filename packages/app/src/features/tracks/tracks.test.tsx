import { screen, waitFor } from '@testing-library/react-native';
import { featureCollection } from '../../data/collections';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { moveDevice, setAppState } from '../location/testing/locationActions';

async function startRecording() {
  await pressControl('More');
  await pressControl('Record track');
  await screen.findByRole('heading', { name: 'Recording track' });
}

/** Records three sides of a square that is 4 chains wide, and so holds 1.6 acres. */
async function recordThreeSides(app) {
  await startRecording();
  for (const [eastM, northM] of [
    [0, 0],
    [80.5, 0],
    [80.5, 80.5],
    [0, 80.5],
  ]) {
    await moveDevice(app, { eastM, northM });
  }
  await screen.findByLabelText('Chains 12 ch');
}

async function saveTrack({ runtime }) {
  await pressControl('Save');
  return waitFor(async () => {
    const features = await runtime.documents.readDocuments(featureCollection);
    expect(features).toHaveLength(1);
    return features[0];
  });
}

test('saves a track as a line type, and opens it', async () => {
  const app = await renderApp();
  await recordThreeSides(app);
  await pressControl('Finish');

  await pressControl(/Change type/);
  await fillField('Search symbols', 'completed hand line');
  await pressControl('Completed Hand Line');

  const feature = await saveTrack(app);
  expect(feature).toMatchObject({
    symbolCode: 'completed-hand-line',
    captureMethod: 'track',
    geometry: { type: 'LineString' },
  });
  expect(await screen.findByRole('heading', { name: feature.name })).toBeOnTheScreen();
});

test('closing a track into a polygon gives its acres and chains', async () => {
  const app = await renderApp();
  await recordThreeSides(app);
  await pressControl('Finish');

  await pressControl('Close into polygon', 'radio');

  expect(await screen.findByLabelText('Area 1.6 ac')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chains 16 ch')).toBeOnTheScreen();
  expect((await saveTrack(app)).geometry.type).toBe('Polygon');
});

test('a pause leaves a gap', async () => {
  const app = await renderApp();
  await recordThreeSides(app);
  await pressControl('Pause');
  await screen.findByRole('heading', { name: 'Track paused' });
  await moveDevice(app, { eastM: -50 });
  await pressControl('Resume');
  await screen.findByRole('heading', { name: 'Recording track' });

  for (const eastM of [-100, -150]) await moveDevice(app, { eastM });
  await pressControl('Finish');

  const { geometry } = await saveTrack(app);
  expect(geometry.coordinates.map(({ length }) => length)).toEqual([4, 2]);
});

test('a recording continues after a restart with every point', async () => {
  const app = await renderApp();
  await recordThreeSides(app);

  await app.restartApp();
  await pressControl(/^Recording/);

  expect(await screen.findByLabelText('Chains 12 ch')).toBeOnTheScreen();
});

test('does not draw the track in the background', async () => {
  const app = await renderApp();
  await recordThreeSides(app);
  await waitFor(() => expect(app.map.getFeatures('track')).toHaveLength(1));

  setAppState('background');

  await waitFor(() => expect(app.map.getFeatures('track')).toEqual([]));
});

test("a viewer's track is saved to the personal map", async () => {
  const app = await renderIncidentApp({ role: 'viewer' });
  await recordThreeSides(app);

  await pressControl('Finish');

  expect((await saveTrack(app)).incidentId).toBeNull();
  expect(await screen.findByText(/saved to My map$/)).toBeOnTheScreen();
});

test('a track that is too short to save can be continued', async () => {
  await renderApp();
  await startRecording();
  await pressControl('Finish');

  await pressControl('Keep recording');

  expect(await screen.findByRole('button', { name: /^Recording/ })).toBeOnTheScreen();
});

test('discarding a track stops background updates', async () => {
  const app = await renderApp();
  await recordThreeSides(app);
  await pressControl('Finish');

  await pressControl('Discard track');
  await pressControl('Discard');

  await waitFor(() => expect(app.map.getFeatures('track')).toEqual([]));
  expect(app.services.locationSource.backgroundOptions).toBeNull();
});

test('shows a failed write of a track point', async () => {
  const app = await renderApp();
  await startRecording();
  const driver = await app.services.openDatabaseDriver();
  driver.flushWrites = () => Promise.reject(new Error('Disk full'));
  jest.spyOn(console, 'warn').mockImplementation();

  await moveDevice(app);

  expect(await screen.findByText(/^Couldn’t save GPS data/)).toBeOnTheScreen();
});
