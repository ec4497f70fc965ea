import { screen, waitFor } from '@testing-library/react-native';
import { buildLine, buildPoint } from '@wildland/core/testing/factories';
import { buildFeatureChange } from '@wildland/core/testing/syncFactories';
import { router } from 'expo-router';
import { featureCollection, incidentCollection } from '../../data/collections';
import { fillField, pressControl, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { expectFeatures, pickSymbol, pressControls, selectFeature } from './testing/editorActions';
import { buildPosition, ORIGIN } from './testing/editorFixtures';

const waypoint = { name: 'Waypoint 3', geometry: buildPoint(ORIGIN) };

function expectDisabled(...names: string[]) {
  for (const name of names) expect(screen.getByRole('button', { name })).toBeDisabled();
}

async function openEditor() {
  const app = await selectFeature([waypoint], { role: 'editor' });
  await pressControl('Edit');
  return app;
}

async function editAsOwner(
  { runtime, incident }: Awaited<ReturnType<typeof openEditor>>,
  fields: object,
) {
  const [feature] = await runtime.documents.readDocuments(featureCollection);
  const change = buildFeatureChange({
    incidentId: incident.id,
    featureId: feature?.id,
    baseVersion: 1,
    updatedAt: Date.now(),
    fields: { deleted: false, ...fields },
  });
  await server.postSync(incident.owner, { changes: [change] });
  await runtime.sync.requestSync();
}

test('acceptance 5: a viewer cannot move, edit or delete a feature', async () => {
  await selectFeature([waypoint], { role: 'viewer' });
  expect(screen.getByText(/^You’re a viewer/)).toBeOnTheScreen();
  expectDisabled('Edit');

  await pressControl('More actions');

  expectDisabled('Move', 'Delete');
});

test('acceptance 5: a viewer sees the drawing tools disabled, with the reason', async () => {
  await renderIncidentApp({ role: 'viewer' });

  expect(await screen.findByText(/^You’re a viewer/)).toBeOnTheScreen();
  expectDisabled('Mark', 'Symbol', 'Line', 'Polygon');
});

test('the owner of an archived incident sees the drawing tools disabled, with the reason', async () => {
  const { runtime } = await renderIncidentApp();

  for (const incident of await runtime.documents.readDocuments(incidentCollection)) {
    await runtime.incidents.updateIncident(incident, { status: 'archived' });
  }

  expect(await screen.findByText(/^This incident is archived/)).toBeOnTheScreen();
  expectDisabled('Mark', 'Symbol', 'Line', 'Polygon');
});

test('shows the coordinates, author and time of a point', async () => {
  await selectFeature([waypoint]);

  expect(await screen.findByText(/^Waypoint · Crew 7 · \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('N 37° 44.214′ W 119° 30.870′')).toBeOnTheScreen();
});

test('offers a choice between overlapping features', async () => {
  await selectFeature([
    waypoint,
    { name: 'Spur', geometry: buildLine(ORIGIN, buildPosition(0, 152.4)) },
  ]);

  await pressControl(/^Spur/);

  expect(screen.getByLabelText('Length 500 ft')).toBeOnTheScreen();
});

test('moves a point to where the map is tapped', async () => {
  const app = await selectFeature([waypoint]);
  await pressControls('More actions', 'Move');

  app.map.pressAt(buildPosition(0, 100));

  await expectFeatures(app, [{ geometry: buildPoint(buildPosition(0, 100)) }]);
});

test('Guide me starts guidance to the feature', async () => {
  await selectFeature([waypoint]);

  await pressControl('Guide me');

  expect(await screen.findByText('Straight line, not a route')).toBeOnTheScreen();
  expect(screen.getByText('Waypoint 3')).toBeOnTheScreen();
});

test.each([
  ['History', /^\/feature\/.+\/history$/],
  ['Hand off', /^\/hand-off\/send\?featureIds=./],
])('the menu opens %s', async (label, expectedPath) => {
  await selectFeature([waypoint]);
  const pushRoute = jest.spyOn(router, 'push');

  await pressControls('More actions', label);

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(pushRoute).toHaveBeenLastCalledWith(expect.stringMatching(expectedPath));
});

test('rotates a break', async () => {
  const app = await selectFeature([{ ...waypoint, symbolCode: 'division-break' }]);

  await pressControl('Turn left');

  await expectFeatures(app, [{ rotationDeg: 345 }]);
});

test('deletes a feature after a confirmation that names it', async () => {
  const app = await selectFeature([waypoint]);
  await pressControls('More actions', 'Delete');
  expect(await screen.findByText('Delete Waypoint 3?')).toBeOnTheScreen();

  await pressControl('Delete');

  await expectFeatures(app, []);
});

test('Undo restores a deleted feature', async () => {
  const app = await selectFeature([waypoint]);

  await pressControls('More actions', 'Delete', 'Delete', 'Undo');

  await expectFeatures(app, [waypoint]);
});

test('saves the name, notes, color and alert radius', async () => {
  const app = await openEditor();
  await fillField('Name', 'Snag patch');
  await fillField('Notes', 'Flagged <pink>');
  await pressControl('Orange', 'radio');
  await fillField('Alert radius', '328');

  await pressControl('Save');

  await expectFeatures(app, [
    { name: 'Snag patch', notes: 'Flagged <pink>', color: '#F2780C', alertRadiusM: 100 },
  ]);
});

test('a generated name follows the chosen symbol', async () => {
  const app = await openEditor();
  await pressControl(/^No symbol/);

  await pickSymbol('Helispot');
  await pressControl('Save');

  await expectFeatures(app, [{ name: 'H-1', symbolCode: 'helispot' }]);
});

test('Move in the form saves what was typed before it returns to the map', async () => {
  const app = await openEditor();
  await fillField('Name', 'Turnout');

  await pressControl('Move');

  expect(await screen.findByRole('button', { name: 'Place here' })).toBeOnTheScreen();
  await expectFeatures(app, [{ name: 'Turnout' }]);
});

test('saving the first alert explains background location, and then returns to the map', async () => {
  await openEditor();

  await pressControls('300 ft', 'Save', 'Only while the app is open');

  expect(await screen.findByText('300 ft alert')).toBeOnTheScreen();
});

test('sets an alert from the sheet', async () => {
  const app = await selectFeature([waypoint]);
  await pressControl('No alert');

  await pressControl('300 ft', 'radio');

  await expectFeatures(app, [{ alertRadiusM: 91 }]);
});

test('rejects an alert radius beyond the limit', async () => {
  await openEditor();
  await fillField('Alert radius', '20000');

  await pressControl('Save');

  expect(await screen.findByText('Enter a radius from 33 to 16,404 ft.')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await openEditor();
  await fillField('Notes', 'Unsaved');

  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('saving keeps a teammate’s change that arrived while the form was open', async () => {
  const app = await openEditor();
  await fillField('Name', 'Turnout');
  await editAsOwner(app, { notes: 'Room for 3 engines' });
  await expectFeatures(app, [{ notes: 'Room for 3 engines' }]);

  await pressControl('Save');

  await expectFeatures(app, [{ name: 'Turnout', notes: 'Room for 3 engines' }]);
});

test('saving restores a feature that a teammate deleted while the form was open', async () => {
  const app = await openEditor();
  await fillField('Notes', 'Still in use');
  await editAsOwner(app, { deleted: true });
  await waitFor(() => screen.getByText(/^This feature was deleted/));

  await pressControl('Save');

  await expectFeatures(app, [{ notes: 'Still in use' }]);
});
