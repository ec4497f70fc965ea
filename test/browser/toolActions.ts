import type { Page } from '@playwright/test';
import { buildLine, buildPoint, buildPolygon } from '@wildland/core/testing/factories';
import { getOffsetPosition, ORIGIN } from '@wildland/core/testing/locationFactories';
import { buildRectangleRing } from '@wildland/core/testing/rectangleRing';
import { fillField, pressControl } from './actions';
import { test as deviceTest } from './fixtures';
import { moveDevice } from './moveDevice';

const FEATURES = [
  { name: 'H-3', symbolCode: 'helispot', geometry: buildPoint(getOffsetPosition(0, 1290)) },
  { name: 'DP-20', symbolCode: 'drop-point', geometry: buildPoint(getOffsetPosition(-380, -450)) },
  { name: 'Clearing', geometry: buildPolygon(buildRectangleRing(160, 120)) },
  {
    name: 'Ridge route',
    symbolCode: 'escape-route',
    geometry: buildLine(
      getOffsetPosition(470, 100),
      getOffsetPosition(180, 370),
      getOffsetPosition(-160, 900),
    ),
  },
];

/** Adds `toolsPage`: a device with a fix, on the Tools tab, in an incident that has `FEATURES`. */
export const test = deviceTest.extend<{ toolsPage: Page }>({
  async toolsPage({ server, openDevice }, provideFixture) {
    const incident = await server.createIncident();
    await server.addFeatures(incident, FEATURES);
    const page = await openDevice({
      user: incident.owner,
      incidentName: incident.name,
      position: ORIGIN,
    });
    await pressControl(page, 'Tools', 'tab');
    // The emulated GPS repeats no fix, and reports ignore one that is older than 30 s.
    await moveDevice(page, ORIGIN);
    await provideFixture(page);
  },
});

export async function enterReadings(page: Page, dryBulbF: number, wetBulbF: number) {
  await fillField(page, 'Dry bulb, °F', String(dryBulbF));
  await fillField(page, 'Wet bulb, °F', String(wetBulbF));
  await fillField(page, 'Wind, mph', '8');
}

/** Gives 80 ft by the guide and 240 ft by the research rule. */
export async function enterSeparationInput(page: Page) {
  await fillField(page, 'Flame height, ft', '20');
  await fillField(page, 'Vegetation height, ft', '6');
  for (const name of ['11–20', '23–40', 'Extreme']) await pressControl(page, name, 'radio');
}
