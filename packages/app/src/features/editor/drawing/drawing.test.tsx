import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDestination } from '@wildland/core/geo/sphere';
import { buildPoint } from '@wildland/core/testing/factories';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../../testing/renderApp';
import { unitSystemSetting } from '../../settings/displaySettings';
import {
  addPoints,
  expectFeatures,
  pickSymbol,
  pressControls,
  setGpsPosition,
} from '../testing/editorActions';
import {
  EAST,
  matchLine,
  matchPosition,
  NORTH,
  NORTHEAST,
  ORIGIN,
  plannedLine,
  TEN_CHAINS_M,
  TRIANGLE,
} from '../testing/editorFixtures';

test('acceptance 4: a polygon drawn offline goes from pending to synced and shows its area', async () => {
  const app = await renderIncidentApp();
  app.services.network.setIsOnline(false);
  await pressControl('Polygon');
  await addPoints(app, TRIANGLE);
  await pressControls('Done', 'Edit');
  await screen.findByLabelText('Notes');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  app.services.network.setIsOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(screen.getByLabelText('Area 5 ac')).toBeOnTheScreen();
});

test('draws a line by tapping, with undo and redo', async () => {
  const app = await renderApp();
  await pressControl('Line');
  for (const position of TRIANGLE) app.map.pressAt(position);

  await pressControls('Undo', 'Undo', 'Redo', 'Done');

  await expectFeatures(app, [{ name: 'Line 1', ...matchLine(ORIGIN, EAST) }]);
});

test('a double tap on Done saves one feature', async () => {
  const app = await renderApp();
  await pressControl('Line');
  await addPoints(app, TRIANGLE);

  const doneButton = screen.getByRole('button', { name: 'Done' });
  fireEvent.press(doneButton);
  fireEvent.press(doneButton);

  await screen.findByRole('button', { name: 'Edit' });
  await expectFeatures(app, [{ name: 'Line 1' }]);
});

test('a polygon with two points cannot be saved', async () => {
  const app = await renderApp();
  await pressControl('Polygon');

  await addPoints(app, [ORIGIN, EAST]);

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a self-intersecting polygon saves with a warning and its enclosed area', async () => {
  const app = await renderApp();
  await pressControl('Polygon');
  await addPoints(app, [ORIGIN, NORTHEAST, EAST, NORTH]);

  await pressControl('Done');

  await screen.findByText('Polygon 1');
  expect(screen.getByText(/^The outline crosses itself/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Area 5 ac')).toBeOnTheScreen();
});

test('a drawing and its undo history survive a restart', async () => {
  const app = await renderApp();
  await pressControl('Line');
  await addPoints(app, TRIANGLE);
  await app.runtime.documents.writeBatch(() => undefined);

  const restartedApp = await app.restartApp();
  await pressControls('Undo', 'Done');

  await expectFeatures(restartedApp, [matchLine(ORIGIN, EAST)]);
});

test('closing a drawing asks first, and keeps it when declined', async () => {
  const app = await renderApp();
  await pressControl('Line');
  await addPoints(app, TRIANGLE);

  await pressControls('Close', 'Keep drawing');

  expect(screen.getByLabelText('Points 3')).toBeOnTheScreen();
});

test('places a symbol at typed coordinates under the next name', async () => {
  const app = await renderIncidentApp({ features: [{ name: 'DP-20', geometry: buildPoint() }] });
  await pressControl('Symbol');
  await pickSymbol('Drop Point');
  await pressControl('Coords');
  await fillField('Coordinates', '37 45.000 119 30.000');

  fireEvent(screen.getByLabelText('Coordinates'), 'submitEditing');

  await expectFeatures(app, [
    {},
    {
      name: 'DP-21',
      symbolCode: 'drop-point',
      captureMethod: 'typed',
      geometry: buildPoint([-119.5, 37.75]),
    },
  ]);
});

test('projects a spot fire by bearing and distance from the GPS position', async () => {
  const app = await renderApp();
  await setGpsPosition(app, ORIGIN);
  await pressControl('Symbol');
  await pickSymbol('Spot Fire');
  await pressControl('Bearing');
  await fillField('Bearing', '35');
  await fillField('Distance', '10');

  await pressControl('Use this position');

  const coordinates = matchPosition(getDestination(ORIGIN, 35, TEN_CHAINS_M));
  await expectFeatures(app, [
    { name: 'Spot 1', captureMethod: 'projected', geometry: { coordinates } },
  ]);
});

test('adds a vertex at the GPS position', async () => {
  const app = await renderApp();
  await setGpsPosition(app, NORTH);
  await pressControl('Line');
  await addPoints(app, [ORIGIN]);

  await pressControls('GPS', 'Done');

  await expectFeatures(app, [matchLine(ORIGIN, NORTH)]);
});

test('explains that a vertex cannot be added without a GPS fix', async () => {
  await renderApp();

  await pressControls('Line', 'GPS');

  expect(screen.getByText(/^No current GPS fix/)).toBeOnTheScreen();
});

test('measures distance, chains and bearing', async () => {
  const app = await renderApp();
  await pressControls('More', 'Measure');

  await addPoints(app, [ORIGIN, EAST]);

  expect(screen.getByLabelText('Length 660 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chains 10 ch')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bearing 090° true')).toBeOnTheScreen();
});

test('measures an area in metric units', async () => {
  const app = await renderApp({
    prepareRuntime: ({ settings }) => settings.setValue(unitSystemSetting, 'metric'),
  });
  await pressControls('More', 'Measure', 'Area');

  await addPoints(app, TRIANGLE);

  expect(screen.getByLabelText('Area 2 ha')).toBeOnTheScreen();
});

test('a viewer’s measurement is saved to the personal map', async () => {
  const app = await renderIncidentApp({ role: 'viewer' });
  await pressControls('More', 'Measure');
  await addPoints(app, [ORIGIN, EAST]);

  await pressControl('Save');

  await expectFeatures(app, [{ incidentId: null, ...matchLine(ORIGIN, EAST) }]);
});

test('a GPS fix changes no feature source or layer', async () => {
  const app = await renderIncidentApp({ features: [plannedLine] });
  await waitFor(() => expect(app.map.getFeatures()).toHaveLength(1));
  const getFeatureObjects = ({ sources, layers } = app.map.props.scene) => [
    sources['features-bulk'],
    sources['features-recent'],
    ...layers.filter(({ id }) => id.startsWith('features')),
  ];
  const previousObjects = new Set(getFeatureObjects());

  await setGpsPosition(app, NORTH);

  expect(getFeatureObjects().filter((object) => !previousObjects.has(object))).toEqual([]);
});
