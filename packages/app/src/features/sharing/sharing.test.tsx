import { screen, waitFor } from '@testing-library/react-native';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { ORIGIN } from '@wildland/core/testing/locationFactories';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { pressControl, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { defineLocationTask } from '../location/defineLocationTask';
import { getLocationController } from '../location/LocationController';
import { moveDevice, setAppState } from '../location/testing/locationActions';
import { readServerPositions, reportMemberPosition } from './testing/serverPositions';

async function startSharing(alwaysAnswer: 'granted' | 'denied') {
  const app = await renderIncidentApp();
  defineLocationTask(app.services);
  app.services.locationSource.permissionAnswers.background = alwaysAnswer;
  await moveDevice(app);
  await pressControl('Share location');
  await pressControl('Share my location', 'switch');
  await pressControl('Continue');
  await screen.findByText(/^Sent \d+ s ago/);
  return app;
}

function getMarkers({ map }) {
  return map.getFeatures('members').map(({ properties }) => properties);
}

test('explains the battery cost before it asks for "always"', async () => {
  const { services } = await renderIncidentApp();

  await pressControl('Share location');
  await pressControl('Share my location', 'switch');

  expect(await screen.findByText(/drains the battery/)).toBeOnTheScreen();
  expect(services.locationSource.access.background).toBe('prompt');
});

test('acceptance 7: with "always" denied, backgrounding shows the notice and sends nothing', async () => {
  const app = await startSharing('denied');
  // A recording keeps background fixes arriving, so that there is something to withhold.
  await getLocationController(app.runtime).recorder.startRecording(null);
  await waitFor(() => expect(app.services.locationSource.backgroundOptions).not.toBeNull());
  const sendMessage = jest.spyOn(app.runtime.realtime, 'sendMessage');
  const callEndpoint = jest.spyOn(app.runtime.api, 'callEndpoint');

  setAppState('background');
  await moveDevice(app, { eastM: 500, timeMs: Date.now() + 20_000 });

  expect(screen.getByText('Sharing works only while the app is open.')).toBeOnTheScreen();
  expect(app.services.notifier.notifications).toMatchObject([{ title: 'Location sharing paused' }]);
  expect(sendMessage).not.toHaveBeenCalled();
  expect(callEndpoint).not.toHaveBeenCalledWith(reportPositionEndpoint, expect.anything());
});

test('turning sharing off without signal removes the stored position after reconnecting', async () => {
  const { services, user } = await startSharing('granted');
  services.network.setIsOnline(false);
  await pressControl('Share my location', 'switch');
  await screen.findByText('Off. Your last position shows until you have signal.');

  services.network.setIsOnline(true);

  await screen.findByText('Off. Nobody sees where you are.');
  expect(await readServerPositions(user)).toEqual([]);
});

test('stops sharing with a notification when the subscription expires', async () => {
  const { services, runtime, user } = await startSharing('granted');
  services.network.setIsOnline(false);

  const entitlement = { ...user.account.entitlement, status: 'expired' as const };
  await runtime.session.updateAccount({ ...user.account, entitlement });

  expect(await screen.findByText('Sharing needs a subscription')).toBeOnTheScreen();
  await waitFor(() =>
    expect(services.notifier.notifications).toMatchObject([{ title: 'Location sharing stopped' }]),
  );
  expect(services.locationSource.backgroundOptions).toBeNull();
});

test('markers show callsign and age, gray after 10 min and hidden after 60', async () => {
  const app = await renderIncidentApp();

  for (const [callsign, ageMinutes] of Object.entries({
    'DOZER 2': 61,
    'LOOKOUT 1': 14,
    'FOBS 1': 3,
  })) {
    const member = await server.addMember(app.incident, 'editor', { callsign });
    await reportMemberPosition(app.incident, member, {
      timeMs: Date.now() - ageMinutes * MINUTE_MS,
    });
  }

  await waitFor(() =>
    expect(getMarkers(app)).toMatchObject([
      { label: 'LOOKOUT 1 · 14 min', freshness: 'stale' },
      { label: 'FOBS 1 · 3 min', freshness: 'live' },
    ]),
  );
});

test("pressing a marker shows the member's distance", async () => {
  const app = await renderIncidentApp();
  await reportMemberPosition(app.incident, await server.addMember(app.incident, 'editor'));
  await moveDevice(app, { eastM: 100 });
  await waitFor(() => expect(getMarkers(app)).toHaveLength(1));

  app.map.pressAt(ORIGIN);

  expect(await screen.findByLabelText('Distance 328 ft')).toBeOnTheScreen();
});

test('last known positions survive a restart without signal', async () => {
  const app = await renderIncidentApp();
  await reportMemberPosition(
    app.incident,
    await server.addMember(app.incident, 'editor', { callsign: 'CREW 7' }),
  );
  await waitFor(() => expect(getMarkers(app)).toHaveLength(1));
  app.services.network.setIsOnline(false);

  const restartedApp = await app.restartApp();

  await waitFor(() => expect(getMarkers(restartedApp)).toMatchObject([{ label: 'CREW 7 · now' }]));
});
