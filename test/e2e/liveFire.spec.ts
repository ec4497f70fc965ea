import { expect } from '@playwright/test';
import { RED_FLAG_POSITION } from '../../dev/server/fakeLiveFire';
import { pressControl } from '../browser/actions';
import { openFeature } from '../browser/editorActions';
import { test } from '../browser/fixtures';

test('an incident started from an official fire has its number, perimeter and warning', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice({ user: await server.createUser(), position: RED_FLAG_POSITION });
  await pressControl(page, 'New incident');

  await pressControl(page, /^Sentinel/, 'radio');
  await expect(page.getByRole('textbox', { name: 'Incident number' })).toHaveValue('CA-YNP-000087');
  await pressControl(page, 'Save');

  await expect(page.getByText(/^Red Flag Warning until/)).toBeVisible();
  await openFeature(page, 'Sentinel perimeter');
  await expect(page.getByRole('heading', { name: 'Sentinel perimeter' })).toBeVisible();
});
