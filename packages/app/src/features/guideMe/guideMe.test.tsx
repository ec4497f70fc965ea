import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import { getOffsetPosition, ORIGIN } from '@wildland/core/testing/locationFactories';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';
import { featureCollection } from '../../data/collections';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { moveDevice } from '../location/testing/locationActions';
import { reportMemberPosition } from '../sharing/testing/serverPositions';

async function openDestinations() {
  await pressControl('More');
  await pressControl('Guide me');
}

/** Starts guiding to a waypoint from 500 m west of it. */
async function startGuiding() {
  const app = await renderIncidentApp({
    features: [{ name: 'Meadow', geometry: buildPoint(ORIGIN) }],
  });
  await moveDevice(app, { eastM: -500 });
  await openDestinations();
  await pressControl(/^Meadow/);
  await screen.findByLabelText('Distance 1,640 ft');
  return app;
}

test('acceptance 12: the distance falls from 500 m, and one arrival sound plays within 10 m', async () => {
  const app = await startGuiding();

  await moveDevice(app, { eastM: -11 });
  expect(await screen.findByLabelText('Distance 36 ft')).toBeOnTheScreen();
  expect(app.services.notifier.sounds).toEqual([]);

  for (const eastM of [-9, -30, -2]) await moveDevice(app, { eastM });
  expect(await screen.findByText('You’ve arrived')).toBeOnTheScreen();
  await waitFor(() => expect(app.services.notifier.sounds).toEqual(['arrival']));
});

test('keeps the screen awake', async () => {
  await startGuiding();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('shows the true bearing, and the magnetic bearing about 12° less', async () => {
  await startGuiding();

  expect(screen.getByLabelText('Bearing 090° true')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Compass 07[789]° mag/)).toBeOnTheScreen();
});

test('turns by the GPS course and prompts when the compass needs calibration', async () => {
  const app = await startGuiding();

  app.services.locationSource.setCompassReading({
    magneticHeadingDeg: 200,
    needsCalibration: true,
  });
  await moveDevice(app, { eastM: -400, courseDeg: 66 });

  expect(await screen.findByText('Bear right 24° · By GPS')).toBeOnTheScreen();
  expect(await screen.findByText(/figure 8/)).toBeOnTheScreen();
});

test('follows a member who moves', async () => {
  const app = await renderIncidentApp();
  const member = await server.addMember(app.incident, 'editor', { callsign: 'MEDIC 4' });
  await reportMemberPosition(app.incident, member, { position: getOffsetPosition(500) });
  await moveDevice(app);
  await openDestinations();
  await pressControl(/^MEDIC 4/);

  await reportMemberPosition(app.incident, member, { position: getOffsetPosition(100) });

  expect(await screen.findByLabelText('Distance 328 ft')).toBeOnTheScreen();
});

test('guides to typed coordinates', async () => {
  await moveDevice(await renderApp(), { northM: 100 });
  await openDestinations();

  await fillField('Name or coordinates', '37.7369, -119.5145');
  await pressControl(/Read as/);

  expect(await screen.findByLabelText('Distance 328 ft')).toBeOnTheScreen();
});

test('says so when the destination is deleted', async () => {
  const { runtime } = await startGuiding();
  const [feature] = await runtime.documents.readDocuments(featureCollection);

  await runtime.features.updateFeature(feature, { deleted: true });

  expect(await screen.findByText('This destination is gone')).toBeOnTheScreen();
});

test("opens driving directions in the platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await startGuiding();

  await pressControl('Driving directions');

  const host = Platform.OS === 'ios' ? 'maps.apple.com' : 'www.google.com';
  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(`^https://${host}/.*=37.736900,-119.514500$`),
  );
});

test('keeps guiding on the map after Show map', async () => {
  const { map } = await startGuiding();

  await pressControl('Show map');

  expect(await screen.findByText('1,640 ft · 090° T')).toBeOnTheScreen();
  expect(map.getFeatures('guide-line')).toHaveLength(1);
});
