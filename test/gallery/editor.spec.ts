import { DEMO_FEATURES } from '../../dev/server/seed/demoFeatures';
import { captureScreen, fillField, pressControl, waitForMaps } from '../browser/actions';
import { openFeature, openFeatureList, panMap, tapFramedPoint } from '../browser/editorActions';
import { test } from '../browser/fixtures';
import { DEMO_DEVICE } from './demoDevice';

test('drawing a line', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await waitForMaps(page);
  await pressControl(page, 'Line');
  await pressControl(page, 'Symbol');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Completed Hand Line' })
    .first()
    .click();
  for (const [x, y] of [
    [-25, 50],
    [-10, 50],
    [-45, 35],
    [-50, 70],
  ] as const) {
    await pressControl(page, 'Add point');
    await panMap(page, x, y);
  }
  await captureScreen(page, 'editor-draw-line');
  await pressControl(page, 'Bearing');
  await fillField(page, 'Bearing', '35');
  await pressControl(page, 'Use this position');
  await captureScreen(page, 'editor-bearing');
  await page.keyboard.press('Escape');
  await pressControl(page, 'Adjust');
  await captureScreen(page, 'editor-adjust');
  await pressControl(page, 'Move point');
  await waitForMaps(page);
  await panMap(page, -70, -20);
  await captureScreen(page, 'editor-move-vertex');
});

test('measuring and placing a point', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await waitForMaps(page);
  await pressControl(page, 'More');
  await pressControl(page, 'Measure');
  for (const [x, y] of [
    [-90, 70],
    [90, 0],
    [-90, -70],
  ] as const) {
    await pressControl(page, 'Add point');
    await panMap(page, x, y);
  }
  await captureScreen(page, 'editor-measure');
  await pressControl(page, 'Add point');
  await pressControl(page, 'Area');
  await captureScreen(page, 'editor-measure-crossing');
  await pressControl(page, 'Close');
  await pressControl(page, 'Symbol');
  await page.getByRole('dialog').getByRole('button', { name: 'Spot Fire' }).first().click();
  await captureScreen(page, 'editor-place-point');
  await pressControl(page, 'Coords');
  await fillField(page, 'Coordinates', '37 44.212 119 30.871');
  await captureScreen(page, 'editor-coordinates');
});

test('feature sheets and the editor', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await openFeature(page, 'Div A escape route');
  await captureScreen(page, 'editor-sheet-line');
  // The desktop's side panel lists the actions itself.
  if (test.info().project.name !== 'desktop') {
    await pressControl(page, 'More actions');
    await captureScreen(page, 'editor-menu');
    await page.keyboard.press('Escape');
  }
  await pressControl(page, 'Close');
  await openFeature(page, 'Granite Creek perimeter');
  await captureScreen(page, 'editor-sheet-polygon');
  await pressControl(page, 'Close');
  await openFeature(page, 'Burning snag');
  await captureScreen(page, 'editor-sheet-point');
  await pressControl(page, '300 ft alert');
  await captureScreen(page, 'editor-alert');
  await page.keyboard.press('Escape');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'editor-form');
  await pressControl(page, /^Hazard Tree/);
  await pressControl(page, /^No symbol/);
  await captureScreen(page, 'editor-form-color');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'editor-delete');
});

test('splitting a planned line', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, DEMO_FEATURES);
  const page = await openDevice({ user: incident.owner, incidentName: incident.name });
  await openFeature(page, 'Tie-in to the summit');
  await captureScreen(page, 'editor-sheet-planned');
  await pressControl(page, 'Split');
  await captureScreen(page, 'editor-split');
  await pressControl(page, 'Split here');
  await pressControl(page, /^Part A/, 'checkbox');
  await captureScreen(page, 'editor-split-result');
});

test('overlapping features, as a viewer', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  const geometry = { type: 'Point', coordinates: DEMO_DEVICE.position } as const;
  await server.addFeatures(incident, [
    { geometry, name: 'H-3', symbolCode: 'helispot' },
    {
      geometry,
      name: 'Turnout below the second switchback on the north road',
      symbolCode: 'drop-point',
    },
  ]);
  const page = await openDevice({
    user: await server.addMember(incident, 'viewer'),
    incidentName: incident.name,
  });
  await waitForMaps(page);
  await tapFramedPoint(page);
  await captureScreen(page, 'editor-choice');
  await pressControl(page, /^Turnout/);
  await captureScreen(page, 'editor-sheet-viewer');
});

test('feature list', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await openFeatureList(page);
  await captureScreen(page, 'editor-list');
  await pressControl(page, 'Categories');
  await pressControl(page, 'Hide Completed Dozer Line');
  await captureScreen(page, 'editor-list-categories');
  await pressControl(page, 'Close');
  await pressControl(page, 'Symbols');
  await pressControl(page, 'Select');
  await pressControl(page, 'Select all');
  await captureScreen(page, 'editor-list-selection');
  await pressControl(page, 'Cancel');
  await fillField(page, 'Search names and notes', 'helibase');
  await captureScreen(page, 'editor-list-no-match');
});

test('empty feature list', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/features');
  await captureScreen(page, 'editor-list-empty');
});
