import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Position } from '@wildland/core/model/geometry';
import { systemClock } from '@wildland/core/time/clock';
import { TestClient } from '../support/TestClient';
import { pressControl, signIn } from './actions';
import { suspendMapDrawing } from './mapDrawing';

interface DeviceOptions extends BrowserContextOptions {
  user?: { email: string; password: string };
  /** Opens the map of the user's incident with this name. */
  incidentName?: string;
  /** Grants the location permission, with a fix at this position. */
  position?: Position;
}

interface Fixtures {
  /** The label of a choice on the Settings screen that each device selects first. */
  settingLabel: string | null;
  server: TestClient;
  /** Opens the production desktop app with storage of its own. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

function collectErrors(page: Page, errors: Error[]) {
  page.on('pageerror', (error) => errors.push(error));
  // React only logs an error that a boundary catches.
  page.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && /^\w*Error: /.test(text)) errors.push(new Error(text));
  });
}

export const test = baseTest.extend<Fixtures>({
  settingLabel: [null, { option: true }],
  server: new TestClient(process.env.TEST_SERVER_URL, systemClock),

  async openDevice({ browser, server, settingLabel }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async ({ user, incidentName, position, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        serviceWorkers: 'block',
        ...(position && {
          permissions: ['geolocation'],
          geolocation: { longitude: position[0], latitude: position[1], accuracy: 4 },
        }),
        ...contextOptions,
      });
      contexts.push(context);
      await suspendMapDrawing(context);
      const page = await context.newPage();
      collectErrors(page, pageErrors);

      await page.goto('/incidents');
      if (user) await signIn(page, user);
      if (settingLabel) {
        await pressControl(page, 'Settings', 'tab');
        await pressControl(page, settingLabel, 'radio');
        await pressControl(page, 'Incidents', 'tab');
      }
      if (incidentName) await page.getByRole('button', { name: incidentName }).click();
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
