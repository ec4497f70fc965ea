import { captureScreen, fillField, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';
import { DEMO_DEVICE } from './demoDevice';

test('incidents when signed out', async ({ openDevice }) => {
  const page = await openDevice();
  await captureScreen(page, 'incidents-empty');
  await pressControl(page, 'Join by code');
  await fillField(page, 'Invite code', 'K7QM 4XHP');
  await captureScreen(page, 'join');
  await pressControl(page, 'Sign in to join');
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in-errors');
});

test('incidents of an owner', async ({ openDevice }) => {
  const page = await openDevice({ user: DEMO_DEVICE.user });
  await captureScreen(page, 'incidents');
  await pressControl(page, 'New incident');
  await captureScreen(page, 'incident-new');
});
