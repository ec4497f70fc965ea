import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { pressControl, takeScreenshot } from '../browser/actions';
import { chooseFile, openMoreAction } from '../browser/fileActions';
import { test } from '../browser/fixtures';
import { buildSamplePdf, SAMPLE_PDF_NAME } from '../support/pdfSamples';

async function readPixel(page: Page, x: number, y: number) {
  const screenshot = await takeScreenshot(page, { clip: { x, y, width: 1, height: 1 } });
  return [...(await sharp(screenshot).removeAlpha().raw().toBuffer())];
}

test('an imported PDF is drawn on the map with north up', async ({ openDevice, server }) => {
  const page = await openDevice({ user: (await server.createIncident()).owner });
  const redImage = sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } });
  const jpegBytes = new Uint8Array(await redImage.jpeg().toBuffer());
  await page.goto('/import');
  await chooseFile(page, SAMPLE_PDF_NAME, Buffer.from(await buildSamplePdf({ jpegBytes })));

  await pressControl(page, 'Add PDF map');

  // The import preview shows the same colors, so the pixels are read once the map has replaced it.
  await expect(page.getByRole('button', { name: 'Layers' })).toBeVisible();
  await expect
    .poll(async () => ({
      north: await readPixel(page, 140, 310),
      south: await readPixel(page, 140, 420),
    }))
    .toEqual({
      north: [255, 0, 0].map((value) => expect.closeTo(value, -1)),
      south: [0, 255, 0].map((value) => expect.closeTo(value, -1)),
    });
});

test('printing gives the browser a PDF', async ({ openDevice, server }) => {
  const page = await openDevice({ user: (await server.createIncident()).owner });
  await pressControl(page, 'Map', 'tab');
  await openMoreAction(page, 'Print');
  await pressControl(page, 'Preview');

  await pressControl(page, 'Print');

  const content = await page
    .locator('iframe')
    .evaluate(async ({ src }: HTMLIFrameElement) => (await fetch(src)).text());
  expect(content).toMatch(/^%PDF-/);
});
