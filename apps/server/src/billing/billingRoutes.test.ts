import {
  checkoutEndpoint,
  listProductsEndpoint,
  startTrialEndpoint,
} from '@wildland/core/api/billingEndpoints';
import { DAY_MS } from '@wildland/core/time/durations';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';

describe('the trial', () => {
  const server = setUpTestServer();

  async function createTrialUser() {
    const user = await server.createUser({ entitlementStatus: 'none' });
    await server.postRequest(user, startTrialEndpoint, {});
    return user;
  }

  test('lasts 14 days and reaches a device with its next sync', async () => {
    const { account } = await server.postSync(await createTrialUser());

    const expiresAt = server.clock.getTimeMs() + 14 * DAY_MS;
    expect(account.entitlement).toEqual({ status: 'trial', productId: null, expiresAt });
  });

  test.each([
    [13, 'ok'],
    [15, 'paused'],
  ])('after %i days, the sync status is %s', async (dayCount, expectedStatus) => {
    const user = await createTrialUser();

    await server.clock.advanceTime(dayCount * DAY_MS);

    expect((await server.postSync(user)).status).toBe(expectedStatus);
  });

  test('is available once per account', async () => {
    const user = await createTrialUser();
    await server.clock.advanceTime(15 * DAY_MS);

    const response = await server.postRequest(user, startTrialEndpoint, {});

    expect(response.body).toEqual({ code: 'trial_used' });
  });
});

describe('a server with no payment configuration', () => {
  const server = setUpTestServer({ paymentGateway: null });
  const expectedBody = { code: 'purchases_unavailable' };

  test('lists no products', async () => {
    expect((await server.postRequest(null, listProductsEndpoint, {})).body).toEqual(expectedBody);
  });

  test('starts no trial', async () => {
    const user = await server.createUser({ entitlementStatus: 'none' });

    expect((await server.postRequest(user, startTrialEndpoint, {})).body).toEqual(expectedBody);
  });

  test('starts no checkout', async () => {
    const request = { productId: 'monthly', returnApp: 'phone' } as const;

    const response = await server.postRequest(await server.createUser(), checkoutEndpoint, request);

    expect(response.body).toEqual(expectedBody);
  });
});
