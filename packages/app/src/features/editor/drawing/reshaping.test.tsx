import { fireEvent, screen } from '@testing-library/react-native';
import { buildLine, buildPolygon } from '@wildland/core/testing/factories';
import { pressControl } from '../../../testing/renderApp';
import { addPoints, expectFeatures, pressControls, selectFeature } from '../testing/editorActions';
import {
  buildPosition,
  EAST,
  matchLine,
  NORTH,
  NORTHEAST,
  ORIGIN,
  plannedLine,
  TEN_CHAINS_M,
  TRIANGLE,
} from '../testing/editorFixtures';

async function reshapeLine(line = plannedLine) {
  const app = await selectFeature([line]);
  await pressControls('More actions', 'Move or reshape');
  return app;
}

test('moves a vertex with the crosshair', async () => {
  const app = await reshapeLine();
  app.map.pressAt(EAST);
  app.map.panTo(NORTH);

  await pressControls('Place here', 'Done');

  await expectFeatures(app, [matchLine(ORIGIN, NORTH, NORTHEAST)]);
});

test('moves a vertex by dragging it', async () => {
  const app = await reshapeLine();
  app.map.pressAt(ORIGIN);

  // At zoom 15 and this latitude, 10 chains are 106.6 points.
  fireEvent(screen.getByTestId('reticle'), 'responderGrant', {
    nativeEvent: { pageX: 195, pageY: 400 },
  });
  fireEvent(screen.getByTestId('reticle'), 'responderRelease', {
    nativeEvent: { pageX: 195, pageY: 293.4 },
  });
  await pressControl('Done');

  await expectFeatures(app, [matchLine(NORTH, EAST, NORTHEAST)]);
});

test('deletes a vertex', async () => {
  const app = await reshapeLine();
  app.map.pressAt(EAST);

  await pressControls('Delete', 'Done');

  await expectFeatures(app, [matchLine(ORIGIN, NORTHEAST)]);
});

test('extends a line from the end nearest to the crosshair', async () => {
  const app = await reshapeLine();
  await pressControl('Extend');

  await addPoints(app, [NORTH]);
  await pressControl('Done');

  await expectFeatures(app, [matchLine(NORTH, ...TRIANGLE)]);
});

test('reverses a line', async () => {
  const app = await reshapeLine();

  await pressControls('Reverse', 'Done');

  await expectFeatures(app, [matchLine(NORTHEAST, EAST, ORIGIN)]);
});

test('moves a whole line', async () => {
  const app = await reshapeLine({ ...plannedLine, geometry: buildLine(ORIGIN, EAST) });
  await pressControl('Move all');

  app.map.pressAt(NORTH);
  await pressControl('Done');

  await expectFeatures(app, [matchLine(NORTH, NORTHEAST)]);
});

test('closes a fire edge into a perimeter', async () => {
  const app = await reshapeLine({
    ...plannedLine,
    name: 'Fire Edge 4',
    symbolCode: 'uncontained-fire-edge',
  });

  await pressControls('To polygon', 'Done');

  await expectFeatures(app, [
    {
      name: 'Perimeter 1',
      symbolCode: 'wildfire-daily-fire-perimeter',
      geometry: { type: 'Polygon' },
    },
  ]);
});

test('replaces a stretch of a perimeter with a new edge', async () => {
  const app = await selectFeature([
    { geometry: buildPolygon([ORIGIN, EAST, NORTHEAST, NORTH, ORIGIN]) },
  ]);
  await pressControls('More actions', 'Move or reshape');
  app.map.panTo(buildPosition(TEN_CHAINS_M / 2, 0));
  await pressControl('Extend');
  await addPoints(app, [
    buildPosition(2 * TEN_CHAINS_M, 0),
    buildPosition(2 * TEN_CHAINS_M, TEN_CHAINS_M),
  ]);
  app.map.panTo(buildPosition(0.8 * TEN_CHAINS_M, TEN_CHAINS_M));

  await pressControl('Join');

  expect(await screen.findByLabelText('Area 20 ac')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points 5')).toBeOnTheScreen();
});

async function splitPlannedLine() {
  const app = await selectFeature([plannedLine]);
  app.map.panTo(EAST);
  await pressControls('Split', 'Split here');
  return app;
}

test('a split and one tap complete part of a planned line', async () => {
  const app = await splitPlannedLine();

  await pressControl(/^Part A/, 'checkbox');

  await expectFeatures(app, [
    { name: 'Hand Line 1', symbolCode: 'completed-hand-line', ...matchLine(ORIGIN, EAST) },
    { name: 'Hand Line 2', symbolCode: 'planned-hand-line', ...matchLine(EAST, NORTHEAST) },
  ]);
});

test('undoes a split', async () => {
  const app = await splitPlannedLine();

  await pressControl('Undo split');

  await expectFeatures(app, [plannedLine]);
});
