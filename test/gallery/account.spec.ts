import { captureScreen, fillField, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';
import { readLatestMail } from '../support/readLatestMail';

test('sign-up', async ({ openDevice, server }) => {
  const email = `engine.${test.info().project.name}@example.com`;
  const page = await openDevice();
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in');
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in-errors');
  await fillField(page, 'Email', email);
  await pressControl(page, 'Forgot password');
  await page.getByLabel('New password').waitFor();
  await captureScreen(page, 'sign-in-reset');
  await pressControl(page, 'Back');
  await pressControl(page, 'Email me a code');
  await fillField(page, 'Code', '4071');
  await captureScreen(page, 'sign-in-code');

  const { html, linkToken } = await readLatestMail(server, email);
  await page.goto(`/sign-in/link#${linkToken}`);
  await page.getByText(email).waitFor();
  await captureScreen(page, 'sign-in-link');
  await pressControl(page, 'Continue');
  await fillField(page, 'Name', 'Engine 341');
  await fillField(page, 'Callsign', 'E-341');
  await captureScreen(page, 'profile');

  const mailPage = await page.context().newPage();
  await mailPage.setContent(html);
  await captureScreen(mailPage, 'sign-in-mail');
  await mailPage.goto(`/open#/sign-in/link?token=${linkToken}`);
  await mailPage.getByRole('link', { name: 'Open the app' }).waitFor();
  await captureScreen(mailPage, 'sign-in-phone-link');
});

test('expired sign-in link', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/sign-in/link#expired');
  await page.getByRole('button', { name: 'Get a new one' }).waitFor();
  await captureScreen(page, 'sign-in-link-expired');
});

test('settings', async ({ openDevice, server }) => {
  const owner = await server.createUser({ displayName: 'Division A', callsign: 'DIV A' });
  const incident = await server.createIncident({ owner });
  await server.addMember(incident, 'editor', { callsign: 'CREW 7' });
  await server.addMember(incident, 'viewer', { callsign: 'MEDIC 4' });
  const page = await openDevice({ user: owner });
  await pressControl(page, 'Settings', 'tab');
  await captureScreen(page, 'settings');

  for (const title of [
    'Coordinates',
    'Password',
    'Devices',
    'Sign out',
    'Delete account',
    'About',
  ]) {
    await pressControl(page, new RegExp(`^${title}`));
    await captureScreen(page, `settings-${title.toLowerCase().replace(' ', '-')}`);
    await pressControl(page, 'Back');
  }
  await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.context().setOffline(true);
  await pressControl(page, 'Incidents', 'tab');
  await pressControl(page, 'New incident');
  await fillField(page, 'Name', 'Tenaya');
  await pressControl(page, 'Save');
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('onboarding', async ({ page, server }) => {
  await page.goto(server.url);
  for (const name of ['map', 'offline', 'guide']) {
    await page.getByRole('button', { name: 'Next' }).waitFor();
    await captureScreen(page, `onboarding-${name}`);
    await pressControl(page, 'Next');
  }
  await captureScreen(page, 'onboarding-location');
});
