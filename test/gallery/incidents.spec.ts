import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { captureScreen, fillField, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';
import { DEMO_DEVICE } from './demoDevice';

const MEMBERS = [
  { callsign: 'DOZER 2', role: 'editor', ageMin: 72, lat: 37.741, lon: -119.468 },
  { callsign: 'LOOKOUT 1', role: 'editor', ageMin: 14, lat: 37.767, lon: -119.51 },
  { callsign: 'FOBS 1', role: 'editor', ageMin: 3, lat: 37.724, lon: -119.493 },
  { callsign: 'MEDIC 4', role: 'viewer', ageMin: 1, lat: 37.724, lon: -119.513 },
  { callsign: 'E-341', role: 'editor', ageMin: 0, lat: 37.738, lon: -119.567 },
] as const;

test('incidents when signed out', async ({ openDevice }) => {
  const page = await openDevice();
  await captureScreen(page, 'incidents-empty');
  await pressControl(page, 'Join by code');
  await fillField(page, 'Invite code', 'K7QM 4XHP');
  await captureScreen(page, 'join');
  await pressControl(page, 'Scan');
  await captureScreen(page, 'join-camera-denied');
  await pressControl(page, 'Back');
  await pressControl(page, 'New incident');
  await fillField(page, 'Name', 'Ridge 4');
  await pressControl(page, 'Save');
  await pressControl(page, 'Invite members');
  await captureScreen(page, 'members-signed-out');
  await pressControl(page, 'Back');
  await pressControl(page, 'Incidents', 'tab');
  await pressControl(page, 'New incident');
  await captureScreen(page, 'incident-new-locked');
});

test('incidents of an owner', async ({ openDevice }) => {
  const page = await openDevice({ user: DEMO_DEVICE.user });
  await page.locator('.maplibregl-map:visible').waitFor();
  await captureScreen(page, 'incidents');
  await pressControl(page, 'New incident');
  await captureScreen(page, 'incident-new');
  await pressControl(page, 'Back');
  await page.getByRole('button', { name: 'Incident options' }).first().click();
  await captureScreen(page, 'incident-options');
  await pressControl(page, 'Delete incident');
  await captureScreen(page, 'incident-delete');
});

test('many incidents', async ({ openDevice, server }) => {
  const owner = await server.createUser();
  await server.createIncident({ owner, name: 'Bear Wallow', startDate: '2026-09-09' });
  await server.createIncident({ owner, name: 'North Fork Tuolumne Lightning Complex, West Zone' });
  await server.createIncident({ owner, name: 'Tenaya', status: 'archived' });
  const page = await openDevice({ user: owner });
  await captureScreen(page, 'incidents-many');
  await pressControl(page, /^Archived/);
  await captureScreen(page, 'incidents-archived');
});

test('members', async ({ openDevice, server }) => {
  const owner = await server.createUser({ displayName: 'Division A', callsign: 'DIV A' });
  const incident = await server.createIncident({ owner });
  for (const { callsign, role, ageMin, lat, lon } of MEMBERS) {
    const member = await server.addMember(incident, role, { callsign });
    const reading = {
      lat,
      lon,
      accuracyM: 4,
      headingDeg: null,
      timestamp: Date.now() - ageMin * MINUTE_MS,
    };
    await server.postRequest(member, reportPositionEndpoint, {
      incidentId: incident.id,
      ...reading,
    });
  }
  const page = await openDevice({ ...DEMO_DEVICE, user: owner, incidentName: incident.name });
  await pressControl(page, '6 members');
  await captureScreen(page, 'members');
  await pressControl(page, /QR code$/);
  await captureScreen(page, 'members-qr');
  await pressControl(page, 'Close');
  await pressControl(page, /DOZER 2/);
  await captureScreen(page, 'member');
  await pressControl(page, 'Back');
  for (let number = 11; number <= 19; number++) {
    await server.addMember(incident, 'editor', {
      callsign: `${number % 3 ? 'CREW' : 'DOZER'} ${number}`,
    });
  }
  await fillField(page, 'Name or callsign', 'dozer');
  await captureScreen(page, 'members-search');
});
