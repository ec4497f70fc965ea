import type { Page } from '@playwright/test';
import { buildSamplePdf } from '../support/pdfSamples';
import { pressControl } from './actions';

export async function addPhotos(page: Page, ...photos: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose photos');
  await (
    await fileChooser
  ).setFiles(photos.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
}

/** Imports "Briefing map" and opens the incident's shared maps. */
export async function importBriefingMap(page: Page, incidentId: string) {
  await page.goto('/import');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  const buffer = Buffer.from(await buildSamplePdf());
  await (
    await fileChooser
  ).setFiles({ name: 'Briefing map.pdf', mimeType: 'application/pdf', buffer });
  await pressControl(page, 'Add PDF map');
  await page.getByText('Added Briefing map').waitFor();
  await page.goto(`/incident/${incidentId}/pdf-maps`);
}
