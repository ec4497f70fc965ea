import { expect } from '@playwright/test';
import { pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';

test('a desktop joins by scanning the QR code in Members, with no outside request', async ({
  openDevice,
  server,
}) => {
  const incident = await server.createIncident({ name: 'Tenaya' });
  const ownerPage = await openDevice({ user: incident.owner });
  await pressControl(ownerPage, 'Incident options');
  await pressControl(ownerPage, /^Members/);
  await pressControl(ownerPage, 'Enlarge QR code');
  const qrPng = await ownerPage.getByRole('img', { name: 'Invite QR code' }).last().screenshot();

  const page = await openDevice({ user: await server.createUser() });
  const outsideUrls: string[] = [];
  await page.route(
    (url) => url.origin !== server.url,
    (route) => {
      outsideUrls.push(route.request().url());
      return route.abort();
    },
  );
  // The camera shows the owner's screen.
  await page.evaluate(
    async (pngBytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(pngBytes)]));
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
        setInterval(() => canvas.getContext('2d')?.drawImage(image, 140, 60), 100);
        return canvas.captureStream();
      };
    },
    [...qrPng],
  );

  await pressControl(page, 'Join by code');
  await pressControl(page, 'Scan');

  await expect(page.getByRole('heading', { name: 'Tenaya' })).toBeVisible();
  expect(outsideUrls).toEqual([]);
});
