import type { Page } from '@playwright/test';
import { captureScreen, fillField, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';

async function openFirstResult(page: Page, query: string, title: string) {
  await fillField(page, 'Search the guide', query);
  await page.getByRole('button', { name: title }).first().click();
}

async function captureSection(page: Page, title: string, name: string) {
  await openFirstResult(page, title, title);
  await captureScreen(page, name);
  await pressControl(page, 'Back');
}

test('guide contents and search', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Guide', 'tab');
  await captureScreen(page, 'guide');
  for (const [control, name] of [
    ['Bookmarks', 'guide-bookmarks-empty'],
    [/^Aviation/, 'guide-chapter'],
    ['About this guide', 'guide-about'],
  ] as const) {
    await pressControl(page, control);
    await captureScreen(page, name);
    await pressControl(page, 'Back');
  }
  await fillField(page, 'Search the guide', 'snakebite');
  await captureScreen(page, 'guide-search-empty');
  await fillField(page, 'Search the guide', 'safety zone');
  await captureScreen(page, 'guide-search');
  await openFirstResult(page, 'LCES', 'LCES');
  await pressControl(page, 'Back');
  await openFirstResult(page, 'septic', 'Wildland Urban');
  await pressControl(page, 'Bookmark');
  await captureScreen(page, 'guide-match');
  await pressControl(page, 'Back');
  await pressControl(page, 'Bookmarks');
  await captureScreen(page, 'guide-bookmarks');
});

test('guide sections', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Guide', 'tab');
  await captureSection(page, '10 Standard', 'guide-orders');
  await captureSection(page, 'Medical Incident Report', 'guide-medical');
  await captureSection(page, 'Structure Hazard Marking', 'guide-symbols');
  await captureSection(page, 'Hand Signals', 'guide-hand-signals');
  await captureSection(page, 'Smoke Column', 'guide-smoke-column');
  await openFirstResult(page, 'briefing checklist', 'Briefing Checklist');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'guide-checklist');
  await pressControl(page, 'Back');
  await openFirstResult(page, 'p 67', 'One-Way Helispot');
  await captureScreen(page, 'guide-figure');
  await pressControl(page, /^Enlarge/);
  await pressControl(page, 'Zoom in');
  await captureScreen(page, 'guide-figure-zoomed');
});

test('guide at the largest font step', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Guide', 'tab');
  await openFirstResult(page, 'safety zone', 'Safety Zones');
  await captureScreen(page, 'guide-section');
  await pressControl(page, 'Text size and colors');
  await pressControl(page, 'Text size 5', 'radio');
  await captureScreen(page, 'guide-appearance');
  await pressControl(page, 'Text size and colors');
  await pressControl(page, 'Back');
  await captureSection(page, 'Engine Typing', 'guide-table-scrolling');
  await openFirstResult(page, 'p 46', 'Fine Fuel');
  await page.getByText('1400-1559').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-table-scrolled');
  await pressControl(page, 'Back');
  await captureSection(page, 'Fire Behavior Observations', 'guide-table-stacked');
});
