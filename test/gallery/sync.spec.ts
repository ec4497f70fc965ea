import { expect } from '@playwright/test';
import { removeMemberEndpoint, setMemberRoleEndpoint } from '@wildland/core/api/incidentEndpoints';
import { getDestination } from '@wildland/core/geo/sphere';
import { buildLine, buildPoint } from '@wildland/core/testing/factories';
import { buildIncidentChange } from '@wildland/core/testing/syncFactories';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { captureScreen, pressControl } from '../browser/actions';
import { installFakeCamera } from '../browser/fakeCamera';
import { test } from '../browser/fixtures';
import { postConcurrentEdits } from '../support/concurrentEdits';
import type { TestClient } from '../support/TestClient';
import { DEMO_DEVICE } from './demoDevice';

const { position } = DEMO_DEVICE;
// A screenshot of the smallest phone has too few pixels per module for the fake camera.
const SCANNED_VIEWPORT = { width: 430, height: 1200 };

function buildPointAt(bearingDeg: number, distanceM: number) {
  return buildPoint(getDestination(position, bearingDeg, distanceM));
}

function buildArc(bulgeM: number) {
  const positions = Array.from({ length: 120 }, (_, index) =>
    getDestination(
      position,
      index - 60,
      500 + bulgeM * Math.sin(index / 19) + 9 * Math.sin(index / 2),
    ),
  );
  return buildLine(...positions);
}

async function createIncident(server: TestClient) {
  const owner = await server.createUser({ callsign: 'DIV A' });
  const incident = await server.createIncident({ owner });
  const dozer = await server.addMember(incident, 'editor', { callsign: 'DOZER 2' });
  const [line, dropPoint, hazard, helispot] = await server.addFeatures(incident, [
    { name: 'Ridge line', symbolCode: 'completed-dozer-line', geometry: buildArc(0) },
    { name: 'DP-20', symbolCode: 'drop-point', geometry: buildPointAt(200, 300) },
    { name: 'Snag patch', symbolCode: 'hazard-tree', geometry: buildPointAt(90, 400) },
    { name: 'H-3', symbolCode: 'helispot', geometry: buildPointAt(270, 600) },
  ]);
  return { incident, owner, dozer, line, dropPoint, hazard, helispot };
}

test('sync status, conflicts and history', async ({ server, openDevice }) => {
  const { incident, owner, dozer, ...features } = await createIncident(server);
  await postConcurrentEdits(server, features.line, [
    [owner, { geometry: buildArc(-60), notes: 'Tied in at the rock knob.' }, 2000],
    [dozer, { geometry: buildArc(80), notes: 'Two blades wide. Went around the seep.' }],
  ]);
  await postConcurrentEdits(server, features.dropPoint, [
    [dozer, { name: 'DP-21', geometry: buildPointAt(190, 340) }],
    [owner, { name: 'DP-20 South', geometry: buildPointAt(210, 320) }, 40 * MINUTE_MS],
    [owner, { notes: 'Turnaround fits a lowboy.' }],
  ]);
  await postConcurrentEdits(server, features.hazard, [[dozer, { deleted: true }]]);
  await postConcurrentEdits(server, features.helispot, [[owner, { deleted: true }]]);
  const page = await openDevice({ user: owner, incidentName: incident.name, position });

  await captureScreen(page, 'sync-header');
  await pressControl(page, /need review/);
  await captureScreen(page, 'sync');
  await pressControl(page, /Ridge line/);
  await captureScreen(page, 'sync-conflict');
  await pressControl(page, 'Back');
  await pressControl(page, /DP-21/);
  await captureScreen(page, 'sync-overwrite');
  await pressControl(page, 'Back');
  await pressControl(page, /Recently deleted/);
  await captureScreen(page, 'recently-deleted');
  await page.goto(`/feature/${features.dropPoint.featureId}/history`);
  await expect(page.getByText('Added')).toBeVisible();
  await captureScreen(page, 'history');
  await pressControl(page, /Added/);
  // `captureScreen` waits only for maps that exist, and the first one after a page load mounts late.
  await expect(page.locator('.maplibregl-canvas:visible')).toHaveCount(1);
  await captureScreen(page, 'history-version');

  const changes = ['Ridge 4 North', 'Ridge Complex'].map((name) =>
    buildIncidentChange({ incidentId: incident.id, baseVersion: 1, fields: { name } }),
  );
  await server.postSync(owner, { changes });
  await pressControl(page, 'Review');
  await captureScreen(page, 'sync-incident-replaced');
});

test('sync offline, rejected and removed', async ({ server, openDevice }) => {
  const { incident, owner, dozer } = await createIncident(server);
  const member = { incidentId: incident.id, userId: dozer.userId };
  const page = await openDevice({ user: dozer, incidentName: incident.name, position });
  await page.context().setOffline(true);
  await pressControl(page, 'Mark');
  await pressControl(page, /^Ridge 4.*1 to send/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureScreen(page, 'sync-offline');

  await server.postRequest(owner, setMemberRoleEndpoint, { ...member, role: 'viewer' });
  await page.context().setOffline(false);
  await pressControl(page, 'Review');
  await pressControl(page, /Waypoint 1/);
  await captureScreen(page, 'sync-rejected');
  await pressControl(page, 'Back');

  await server.postRequest(owner, removeMemberEndpoint, member);
  await pressControl(page, 'Review');
  await captureScreen(page, 'sync-removed');
});

test('sync paused, and nothing to restore or hand off', async ({ server, openDevice }) => {
  const user = await server.createUser({ entitlementStatus: 'expired' });
  const page = await openDevice({ user });
  await page.goto('/sync');
  await captureScreen(page, 'sync-paused');
  await pressControl(page, /Recently deleted/);
  await captureScreen(page, 'recently-deleted-empty');
  await pressControl(page, 'Back');
  await pressControl(page, /^Hand off/);
  await captureScreen(page, 'hand-off-empty');
});

test('hand-off', async ({ server, openDevice }) => {
  const { incident, dozer } = await createIncident(server);
  const sender = await openDevice({ user: dozer, incidentName: incident.name, position });
  await pressControl(sender, 'More');
  await pressControl(sender, 'Hand off');
  await pressControl(sender, 'Select all');
  await captureScreen(sender, 'hand-off-choose');
  await pressControl(sender, 'Hand off 4 features');
  await captureScreen(sender, 'hand-off-code');
  const download = sender.waitForEvent('download');
  await pressControl(sender, 'Send as a file');
  await sender.setViewportSize(SCANNED_VIEWPORT);

  const receiver = await openDevice();
  await receiver.goto('/sync');
  await expect(receiver.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(receiver, 'sync-signed-out');
  const showToCamera = await installFakeCamera(receiver);
  await pressControl(receiver, /^Hand off/);
  await pressControl(receiver, 'Receive');
  const clip = await sender.evaluate(() => {
    const codes = [...document.querySelectorAll('[aria-label="Hand-off code"]')];
    return codes.map((code) => code.getBoundingClientRect().toJSON()).find((box) => box.width > 0);
  });
  await showToCamera(await sender.screenshot({ clip }));
  await expect(receiver.getByText(/^1 of \d parts/)).toBeVisible();
  await captureScreen(receiver, 'hand-off-scan');

  const fileChooser = receiver.waitForEvent('filechooser');
  await pressControl(receiver, 'Open a file');
  await (await fileChooser).setFiles(await (await download).path());
  await expect(receiver.getByText('Add 4 features')).toBeVisible();
  await captureScreen(receiver, 'hand-off-preview');
});
