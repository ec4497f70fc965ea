import { screen, waitFor } from '@testing-library/react-native';
import type { Position } from '@wildland/core/model/geometry';
import { buildPoint } from '@wildland/core/testing/factories';
import { setStringAsync } from 'expo-clipboard';
import { pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { setGpsPosition } from '../editor/testing/editorActions';
import { coordinateFormatSetting } from '../settings/displaySettings';

const POSITION: Position = [-119.5332, 37.7459];
const COORDINATES = 'N 37° 44.754′ W 119° 31.992′';

async function openOwnPositionCard() {
  const app = await renderApp();
  await setGpsPosition(app, POSITION);
  await pressControl(/You ·/);
  await screen.findByRole('heading', { name: 'Your position' });
  return app;
}

describe('long press', () => {
  test('copies the coordinates', async () => {
    const { map } = await renderApp();
    map.longPressAt(POSITION);

    await pressControl('Copy');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenLastCalledWith(COORDINATES);
  });

  test('marks a waypoint at the pressed position', async () => {
    const { map } = await renderApp();
    map.longPressAt(POSITION);

    await pressControl('Mark');

    await waitFor(() => expect(map.getFeatures()[0]?.geometry).toEqual(buildPoint(POSITION)));
  });

  test('starts guidance to the pressed position', async () => {
    const { map } = await renderApp();
    map.longPressAt(POSITION);

    await pressControl('Guide me');

    expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('disables Mark for a viewer and says why', async () => {
    const { map } = await renderIncidentApp({ role: 'viewer' });

    map.longPressAt(POSITION);

    expect(await screen.findByText(/You’re a viewer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark' })).toBeDisabled();
  });

  test('leaves an open panel in place', async () => {
    const { map } = await openOwnPositionCard();

    map.longPressAt(POSITION);

    expect(screen.getByRole('heading', { name: 'Your position' })).toBeOnTheScreen();
  });
});

describe('radio card', () => {
  test('shows the datum, accuracy and fix age with the coordinates', async () => {
    await openOwnPositionCard();

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(screen.getByText(/Datum WGS 84/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Accuracy ±\d+ ft/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Fix age \d+ s/)).toBeOnTheScreen();
  });

  test('holds its digits while new fixes arrive', async () => {
    const { services } = await openOwnPositionCard();

    await services.locationSource.setPosition([-119.5, 37.75]);

    await screen.findByRole('button', { name: 'Update', disabled: false });
    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  test('takes the latest fix on Update', async () => {
    const { services } = await openOwnPositionCard();
    await services.locationSource.setPosition([-119.5, 37.75]);

    await pressControl('Update');

    expect(await screen.findByText('N 37° 45.000′ W 119° 30.000′')).toBeOnTheScreen();
  });

  test('switches format without changing the setting', async () => {
    const { runtime } = await openOwnPositionCard();

    await pressControl('USNG', 'radio');

    expect(await screen.findByText('11S KB 76808 80644')).toBeOnTheScreen();
    expect(runtime.settings.getValue(coordinateFormatSetting)).toBe('ddm');
  });

  test('warns that it shows the map center when there is no fix', async () => {
    await renderApp();

    await pressControl(/Map center/);

    expect(await screen.findByText(/not your GPS position/)).toBeOnTheScreen();
  });
});

test('the readout uses the chosen format', async () => {
  const { map } = await renderApp({
    prepareRuntime: ({ settings }) => settings.setValue(coordinateFormatSetting, 'utm'),
  });

  map.panTo(POSITION);

  expect(await screen.findByText('11S 276808E 4180644N')).toBeOnTheScreen();
});
