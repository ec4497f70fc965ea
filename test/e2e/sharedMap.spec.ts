import { expect, type Page } from '@playwright/test';
import { fillField, pressControl, waitForMaps } from '../browser/actions';
import { test } from '../browser/fixtures';

const POSITION = [-119.5145, 37.7369];

/** A map frames its only feature above the center of the screen. */
async function expectOnlyFeature(page: Page, name: string) {
  await expect(async () => {
    await page.mouse.click(195, 367);
    await expect(page.getByRole('heading', { name })).toBeVisible({ timeout: 1000 });
  }).toPass();
}

test('acceptance 2: a new incident is listed with its owner and an 8-character code', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice({ user: await server.createUser() });

  await pressControl(page, 'New incident');
  await fillField(page, 'Name', 'Ridge 4');
  await pressControl(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ridge 4' })).toBeVisible();
  await pressControl(page, 'Incidents', 'tab');

  await expect(page.getByRole('button', { name: 'Ridge 4' })).toHaveText(/Owner.*Code \w{4} \w{4}/);
});

test('acceptance 3: a waypoint marked after joining appears on the first device', async ({
  server,
  openDevice,
}) => {
  const { owner, name, inviteCode } = await server.createIncident();
  const ownerPage = await openDevice({ user: owner, incidentName: name });
  const joinerPage = await openDevice({ user: await server.createUser(), position: POSITION });
  await pressControl(joinerPage, 'Join by code');
  await fillField(joinerPage, 'Invite code', inviteCode);
  await pressControl(joinerPage, 'Join');

  await pressControl(joinerPage, 'Mark');

  await expectOnlyFeature(ownerPage, 'Waypoint 1');
});

test('a waypoint marked offline survives a restart and then reaches the other device', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  const incidentName = incident.name;
  const ownerPage = await openDevice({ user: incident.owner, incidentName });
  const user = await server.addMember(incident, 'editor');
  const page = await openDevice({
    user,
    incidentName,
    position: POSITION,
    serviceWorkers: 'allow',
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await waitForMaps(page);
  await page.context().setOffline(true);
  await pressControl(page, 'Mark');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('1 to send').first()).toBeVisible();
  await page.context().setOffline(false);

  await expectOnlyFeature(ownerPage, 'Waypoint 1');
});

test('a second tab takes over from the first, with its data', async ({ openDevice }) => {
  const firstTab = await openDevice();
  await pressControl(firstTab, 'Map', 'tab');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await pressControl(firstTab, 'Mark');
  await expect(firstTab.getByRole('button', { name: 'Undo' })).toBeVisible();

  await pressControl(secondTab, 'Use this tab');

  await expect(firstTab.getByText('Your maps are open in another tab')).toBeVisible();
  await expectOnlyFeature(secondTab, 'Waypoint 1');
});

test('a keyboard shortcut presses its control, except while typing', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Map', 'tab');
  await expect(page.getByRole('button', { name: 'Mark' })).toBeVisible();

  await page.keyboard.press('/');
  await page.getByRole('textbox').pressSequentially('Half/Dome');

  await expect(page.getByRole('textbox')).toHaveValue('Half/Dome');
});
