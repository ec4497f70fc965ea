import type { Locator, Page } from '@playwright/test';
import { fillField } from './actions';
import { openMoreAction } from './fileActions';

type PagePoint = [x: number, y: number];

export async function getCenter(locator: Locator): Promise<PagePoint> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return [box.x + box.width / 2, box.y + box.height / 2];
}

export async function tapMap(page: Page, ...points: PagePoint[]) {
  for (const point of points) await page.mouse.click(...point);
}

/** Pauses before the release, so that a dragged map does not glide on. */
export async function dragMouse(page: Page, from: PagePoint, to: PagePoint) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 2 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

export async function openFeatureList(page: Page) {
  await openMoreAction(page, 'Features');
  await page.getByRole('heading', { name: 'Features' }).waitFor();
}

/** Selects a feature on the map, through the feature list. */
export async function openFeature(page: Page, name: string) {
  await openFeatureList(page);
  await fillField(page, 'Search names and notes', name);
  await page.getByRole('button', { name }).first().click();
}

async function getMapPoint(page: Page, xFraction: number, yFraction: number): Promise<PagePoint> {
  const box = await page.getByTestId('map-canvas').boundingBox();
  const uncoveredBox = await page.getByTestId('map-controls').boundingBox();
  if (!box || !uncoveredBox) throw new Error('The map is not visible');
  return [uncoveredBox.x + uncoveredBox.width * xFraction, box.y + box.height * yFraction];
}

/** Drags the map by `x` and `y` points, from a spot that no sheet covers. */
export async function panMap(page: Page, x: number, y: number) {
  const from = await getMapPoint(page, 0.7, 0.25);
  await dragMouse(page, from, [from[0] + x, from[1] + y]);
}

/** Taps the center of the area that the controls leave uncovered, where a map frames its features. */
export async function tapFramedPoint(page: Page) {
  await tapMap(page, await getMapPoint(page, 0.5, 0.435));
}

export async function longPressMap(page: Page) {
  await page.mouse.click(...(await getMapPoint(page, 0.55, 0.47)), { button: 'right' });
}
