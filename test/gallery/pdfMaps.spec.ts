import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { captureScreen, fillField, pressControl } from '../browser/actions';
import { chooseFile, openMoreAction } from '../browser/fileActions';
import { test } from '../browser/fixtures';
import { buildSamplePdf, SAMPLE_PDF_NAME } from '../support/pdfSamples';
import { DEMO_DEVICE } from './demoDevice';

async function captureViewer(page: Page, name: string) {
  await expect(page.getByRole('button', { name: 'Fit page' })).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, name);
}

test('a printed map, imported as a PDF map', async ({ openDevice }) => {
  test.slow();
  const page = await openDevice(DEMO_DEVICE);
  await openMoreAction(page, 'Print');
  await captureScreen(page, 'print-frame');
  await pressControl(page, 'Scale: fit');
  await captureScreen(page, 'print-scale');
  await pressControl(page, /^1:24,000/, 'radio');
  await pressControl(page, 'Edit title');
  await fillField(page, 'Title', 'Division A');
  await captureScreen(page, 'print-title');
  await pressControl(page, 'Save');
  await pressControl(page, 'Preview');
  await captureViewer(page, 'print-preview');
  const download = page.waitForEvent('download');
  await pressControl(page, 'Share PDF');
  const pdfPath = `screenshots/${test.info().project.name}/printed-map.pdf`;
  await (await download).saveAs(pdfPath);
  await pressControl(page, 'Back');
  await pressControl(page, 'Close');

  await openMoreAction(page, 'Import');
  await chooseFile(page, SAMPLE_PDF_NAME, await readFile(pdfPath));
  await captureViewer(page, 'pdf-import');
  await pressControl(page, 'Add PDF map');
  await page.getByRole('button', { name: 'Layers' }).waitFor();
  await expect(page.getByText(/^Drawing Bear Creek/)).toBeHidden({ timeout: 60_000 });
  await captureScreen(page, 'pdf-on-map');
  await pressControl(page, 'Layers');
  await page.getByText('Add a PDF map').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pdf-layers');
  await pressControl(page, /^Bear Creek Operations/);
  await captureScreen(page, 'pdf-options');
  await pressControl(page, 'Whole page and legend');
  await pressControl(page, 'Zoom in');
  await captureViewer(page, 'pdf-page');
});

test('a PDF map without a subscription', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/import');
  await chooseFile(page, 'Map book.pdf', Buffer.from(await buildSamplePdf({ hasCover: true })));
  await captureViewer(page, 'pdf-import-locked');
});
