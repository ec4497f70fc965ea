import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import { createFakePlaceSearch } from '../../../../../test/fakePlaceSearch';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';

async function searchMap(text: string) {
  await pressControl('Search the map');
  await fillField('Name or coordinates', text);
}

test('moves the map to a place found without a network', async () => {
  const { map, services } = await renderApp();
  services.network.setIsOnline(false);
  await searchMap('pine fl');

  await pressControl(/Pine Flat Campground/);

  await waitFor(() =>
    expect(map.camera.center).toEqual([expect.closeTo(-119.35), expect.closeTo(37.08, 1)]),
  );
});

test('marks a place as a waypoint with its name', async () => {
  const { map } = await renderApp();
  await searchMap('half dome');
  await pressControl(/Half Dome/);

  await pressControl('Mark');

  await waitFor(() => expect(map.getFeatureNames()).toEqual(['Half Dome']));
});

test('opens a feature found by name', async () => {
  await renderIncidentApp({
    features: [{ name: 'DP-20', symbolCode: 'drop-point', geometry: buildPoint() }],
  });
  await searchMap('dp20');

  await pressControl(/DP-20/);

  expect(await screen.findByRole('heading', { name: 'DP-20' })).toBeOnTheScreen();
});

test('shows how coordinates were read and how far away they are', async () => {
  const { map } = await renderApp();
  map.panTo([-119.51452, 37.7]);

  await searchMap('37 44.212 119 30.871');

  expect(await screen.findByText('N 37° 44.212′ W 119° 30.871′')).toBeOnTheScreen();
  expect(screen.getByText(/Degrees and minutes\s2.5 mi N of the map center/)).toBeOnTheScreen();
});

test('offers east for a longitude that was read as west', async () => {
  await renderApp();
  await searchMap('37 44.212 119 30.871');

  await pressControl('Use east');

  expect(await screen.findByText('N 37° 44.212′ E 119° 30.871′')).toBeOnTheScreen();
});

test('names the mistake in invalid coordinates', async () => {
  await renderApp();

  await searchMap('37 74.212 119 30.871');

  expect(await screen.findByText('Minutes must be under 60, not 74.212.')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await renderApp();

  await searchMap('qzxv');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('retries after the gazetteer fails to open', async () => {
  const placeSearch = createFakePlaceSearch();
  jest.spyOn(placeSearch, 'search').mockRejectedValueOnce(new Error('No space left on device'));
  await renderApp({ services: { placeSearch } });
  await searchMap('half dome');

  await pressControl('Try again');

  expect(await screen.findByText('Half Dome')).toBeOnTheScreen();
});
