import { screen, waitFor } from '@testing-library/react-native';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { formatInviteCode } from '@wildland/core/model/inviteCode';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { pressControl, renderApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { pullIncident } from '../incidents/testing/pullIncident';

async function renderMembers(role = 'owner') {
  const incident = await server.createIncident();
  const dozer = await server.addMember(incident, 'editor', { callsign: 'DOZER 2' });
  const user = role === 'owner' ? incident.owner : await server.addMember(incident, role);
  return {
    incident,
    dozer,
    ...(await renderApp({ url: `/incident/${incident.id}/members`, user })),
  };
}

test('shares an invite with the code and a link', async () => {
  const { incident, services } = await renderMembers();
  const shareText = jest.spyOn(services.shareSheet, 'shareText');

  await pressControl('Share');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining(`/open#/join?code=${incident.inviteCode}`),
  );
});

test('shows the new code after replacing it', async () => {
  const { incident } = await renderMembers();

  await pressControl('New code');
  await pressControl('Replace');

  await waitFor(() =>
    expect(screen.queryByText(formatInviteCode(incident.inviteCode))).not.toBeOnTheScreen(),
  );
  const { inviteCode } = await pullIncident(incident.owner);
  expect(screen.getByText(formatInviteCode(inviteCode))).toBeOnTheScreen();
});

test('lists a member whose last position is old as not reporting', async () => {
  const { incident, dozer } = await renderMembers();
  const reading = { lat: 37.7369, lon: -119.5145, accuracyM: 4, headingDeg: null };
  const timestamp = Date.now() - 72 * MINUTE_MS;

  await server.postRequest(dozer, reportPositionEndpoint, {
    incidentId: incident.id,
    ...reading,
    timestamp,
  });

  expect(await screen.findByText('Not reporting · 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /DOZER 2/ })).toHaveTextContent(
    /Last seen 1 h 12 min ago/,
  );
});

test('the owner makes a member a viewer', async () => {
  const { dozer } = await renderMembers();
  await pressControl(/DOZER 2/);

  await pressControl('Viewer', 'radio');

  await screen.findByRole('radio', { name: 'Viewer', checked: true });
  expect((await pullIncident(dozer)).role).toBe('viewer');
});

test('transferring ownership takes away the owner’s controls', async () => {
  const { dozer } = await renderMembers();
  await pressControl(/DOZER 2/);

  await pressControl('Make owner');
  await pressControl('Transfer');

  await waitFor(() => expect(screen.queryByText('Make owner')).not.toBeOnTheScreen());
  expect((await pullIncident(dozer)).role).toBe('owner');
});

test('the owner removes a member', async () => {
  const { dozer } = await renderMembers();
  await pressControl(/DOZER 2/);

  await pressControl('Remove from incident');
  await pressControl('Remove');

  expect(await screen.findByText('Not sharing location · 1')).toBeOnTheScreen();
  expect(await pullIncident(dozer)).toBeUndefined();
});

test.each([
  ['editor', ['Share']],
  ['viewer', []],
])('the invite actions of role %s are %j', async (role, expectedLabels) => {
  await renderMembers(role);

  await screen.findByText('DOZER 2');

  const buttons = screen.queryAllByRole('button', { name: /^(Share|New code)$/ });
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});
