import { screen, waitFor } from '@testing-library/react-native';
import { buildPolygon } from '@wildland/core/testing/factories';
import { getOffsetPosition } from '@wildland/core/testing/locationFactories';
import { buildRectangleRing } from '@wildland/core/testing/rectangleRing';
import { buildObservation } from '@wildland/core/testing/weatherFactories';
import { systemClock } from '@wildland/core/time/clock';
import { HOUR_MS } from '@wildland/core/time/durations';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { COLORS_BY_THEME } from '../../ui/themes';
import { schemeSetting } from '../guide/guideSettings';
import { unitSystemSetting } from '../settings/displaySettings';
import { observationCollection } from './weather/useObservations';

function renderWeatherLog() {
  return renderApp({
    url: '/tools/weather-log',
    prepareRuntime: ({ documents }) =>
      documents.writeBatch((batch) => batch.putDocument(observationCollection, buildObservation())),
  });
}

/** Compares 20 ft flames with a polygon that is 1,000 m long. */
async function compareWithPolygon(widthM: number) {
  const features = [{ name: 'Clearing', geometry: buildPolygon(buildRectangleRing(widthM, 1000)) }];
  const app = await renderIncidentApp({ url: '/tools/safety-zone', features });
  await fillField('Flame height, ft', '20');
  await pressControl('Choose a polygon');
  await pressControl(/^Clearing/);
  return app;
}

test('without a position, humidity waits for a typed elevation', async () => {
  await renderApp({ url: '/tools/weather' });
  await fillField('Dry bulb, °F', '85');
  await fillField('Wet bulb, °F', '56');
  await screen.findByText(/^Enter your elevation/);

  await pressControl(/^Elevation/);
  await fillField('Elevation, ft', '6,940');
  await pressControl('Done');

  expect(await screen.findByLabelText('Humidity 17 %')).toBeOnTheScreen();
});

test('Reset to here and now keeps the shading', async () => {
  await renderApp({ url: '/tools/weather' });
  await pressControl(/^Shading/);
  await pressControl('Shaded', 'radio');
  await pressControl(/^Aspect and slope/);
  await pressControl('West', 'radio');
  await pressControl('Done');

  await pressControl('Reset to here and now');

  await waitFor(() => expect(screen.queryByText('Set by you')).toBeNull());
  expect(screen.getByText('Shaded')).toBeOnTheScreen();
});

test('with metric units, a separation distance is also given in meters', async () => {
  await renderApp({
    url: '/tools/safety-zone',
    prepareRuntime: ({ settings }) => settings.setValue(unitSystemSetting, 'metric'),
  });
  await fillField('Flame height, ft', '50');
  expect(await screen.findByText('61 m · 2.9 acres')).toBeOnTheScreen();
});

test('a reading is accepted after the device clock is set back', async () => {
  let offsetMs = 0;
  const clock = { ...systemClock, getTimeMs: () => Date.now() + offsetMs };
  await renderApp({ url: '/tools/safety-zone', services: { clock } });
  offsetMs = -HOUR_MS;

  await fillField('Flame height, ft', '20');

  expect(await screen.findByLabelText(/^Pocket guide 80 ft/)).toBeOnTheScreen();
});

test('a reading that is not a whole number gets an error', async () => {
  await renderApp({ url: '/tools/weather' });
  await fillField('Dry bulb, °F', '85,5');
  expect(await screen.findByText('Enter a whole number from 0 to 130.')).toBeOnTheScreen();
});

test('the weather log exports through the share sheet', async () => {
  const { services } = await renderWeatherLog();
  await pressControl('Export CSV');
  const [file] = services.shareSheet.sharedFiles;
  expect(new TextDecoder().decode(file.bytes)).toContain(',85,56,17,35,8,SW,3,90,');
});

test('Undo restores a deleted observation', async () => {
  await renderWeatherLog();
  await pressControl('Radio script');
  await pressControl('Delete observation');
  await screen.findByText('No observations yet');
  await pressControl('Undo');
  expect(await screen.findByText('85 °F · RH 17%')).toBeOnTheScreen();
});

test('a polygon with enough acres but too little width does not fit the circle', async () => {
  await compareWithPolygon(30);
  expect(await screen.findByText(/80 ft circle doesn’t fit.*31 ft short/)).toBeOnTheScreen();
});

test('pressing the map moves the circle and repeats the comparison', async () => {
  const { map } = await compareWithPolygon(100);
  await pressControl('Show on map');
  await waitFor(() => expect(map.getFeatures('separation-rings')).toHaveLength(1));

  map.pressAt(getOffsetPosition(200));

  expect(await screen.findByText('The circle’s center isn’t inside Clearing.')).toBeOnTheScreen();
});

test('a guide section opens its tool in the guide’s colors', async () => {
  await renderApp({
    url: '/guide',
    prepareRuntime: ({ settings }) => settings.setValue(schemeSetting, 'nightRed'),
  });
  await fillField('Search the guide', 'p 5');
  await pressControl(/^LCES/);

  await pressControl('Time your escape routes');

  expect(await screen.findByText('No escape routes on this map')).toHaveStyle({
    color: COLORS_BY_THEME.nightRed.text,
  });
});
