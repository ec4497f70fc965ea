import type { Page } from '@playwright/test';
import type { Position } from '@wildland/core/model/geometry';

/** Gives the browser a GPS fix. Playwright's own `setGeolocation` cannot set a course. */
export async function moveDevice(page: Page, [longitude, latitude]: Position, courseDeg?: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setGeolocationOverride', {
    longitude,
    latitude,
    accuracy: 4,
    ...(courseDeg !== undefined && { heading: courseDeg, speed: 1.4 }),
  });
}
