import type { Page } from '@playwright/test';
import { buildSamplePdf } from '../support/pdfSamples';
import { pressControl } from './actions';
import { chooseFile } from './fileActions';

export async function addPhotos(page: Page, ...photos: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose photos');
  const files = photos.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}

/** Imports "Briefing map" and opens the incident's shared maps. */
export async function importBriefingMap(page: Page, incidentId: string) {
  await page.goto('/import');
  await chooseFile(page, 'Briefing map.pdf', Buffer.from(await buildSamplePdf()));
  await pressControl(page, 'Add PDF map');
  await page.getByText('Added Briefing map').waitFor();
  await page.goto(`/incident/${incidentId}/pdf-maps`);
}
