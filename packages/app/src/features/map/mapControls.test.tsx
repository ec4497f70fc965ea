import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

async function openMoreMenu() {
  const app = await renderApp();
  await pressControl('More');
  await screen.findByText('Measure');
  return app;
}

test('a press on the map closes More', async () => {
  const { map } = await openMoreMenu();

  map.pressAt(map.camera.center);

  expect(screen.queryByText('Measure')).toBeNull();
});

if (Platform.OS === 'android') {
  const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the Back button closes More', async () => {
    await openMoreMenu();

    pressBackButton();

    expect(screen.queryByText('Measure')).toBeNull();
  });

  test('the Back button closes a sheet', async () => {
    await renderApp();
    await pressControl('Search the map');

    pressBackButton();

    expect(screen.getByRole('button', { name: 'Mark' })).toBeOnTheScreen();
  });
}

test.each([
  ['Zoom in', 13],
  ['Zoom out', 11],
])('on a large tablet, %s changes zoom 12 to %i', async (buttonName, expectedZoom) => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  const { map } = await renderApp();
  map.panTo([-119.5, 37.7], 12);

  await pressControl(buttonName);

  await waitFor(() =>
    expect(map.camera).toMatchObject({ center: [-119.5, 37.7], zoom: expectedZoom }),
  );
});
