import { screen, waitFor } from '@testing-library/react-native';
import {
  checkoutEndpoint,
  restorePurchasesEndpoint,
  startTrialEndpoint,
} from '@wildland/core/api/billingEndpoints';
import { createFailure } from '@wildland/core/result';
import { buildIncidentDetails, buildPoint } from '@wildland/core/testing/factories';
import { systemClock } from '@wildland/core/time/clock';
import { DAY_MS } from '@wildland/core/time/durations';
import { openAuthSessionAsync } from 'expo-web-browser';
import { submitPaymentPageEndpoint } from '../../../../../dev/devBillingEndpoints';
import { createFakePurchases } from '../../../../../dev/fakePurchases';
import { getFeatures } from '../../../../../test/support/TestClient';
import { pressControl, renderApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { createBackendPurchases } from './backendPurchases';
import { createPaymentBrowser } from './paymentBrowser';

async function renderSubscription(entitlementStatus, createPurchases = createFakePurchases) {
  const user = await server.createUser({ entitlementStatus });
  return {
    user,
    ...(await renderApp({ url: '/subscription', user, services: { createPurchases } })),
  };
}

function createPhonePurchases(api) {
  return createBackendPurchases(api, createPaymentBrowser('phone'));
}

function submitPaymentPage(url, state) {
  return server.postRequest(null, submitPaymentPageEndpoint, { url, state });
}

async function purchaseOnAnotherDevice(user, state) {
  const request = { productId: 'monthly', returnApp: 'desktop' };
  await submitPaymentPage(
    (await server.postRequest(user, checkoutEndpoint, request)).body.url,
    state,
  );
}

test('shows the prices from the backend to a signed-out user', async () => {
  await renderApp({ url: '/subscription' });

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    /\$29\.99.*Save 49%/,
  );
  expect(screen.getByRole('button', { name: 'Sign in to continue' })).toBeOnTheScreen();
});

test('starting the trial returns to the lock, now unlocked', async () => {
  await renderApp({
    url: '/incident/new',
    user: await server.createUser({ entitlementStatus: 'none' }),
    prepareRuntime: ({ incidents }) => incidents.createIncident(buildIncidentDetails()),
  });
  await pressControl('See plans');

  await pressControl('Start free trial');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a purchase sends the edits that waited while the subscription was expired', async () => {
  const { runtime, user } = await renderSubscription('expired');
  await runtime.features.createFeature(null, { name: 'Truck', geometry: buildPoint() });

  await pressControl('Purchase');

  await waitFor(async () =>
    expect(getFeatures(await server.postSync(user))).toMatchObject([{ name: 'Truck' }]),
  );
});

test('the phone buys the selected plan in an in-app browser', async () => {
  openAuthSessionAsync.mockImplementationOnce((url) => submitPaymentPage(url, 'renewing'));
  const { runtime } = await renderSubscription('none', createPhonePurchases);

  await pressControl(/Monthly/, 'radio');
  await pressControl('Purchase');

  await screen.findByRole('heading', { name: 'My map' });
  expect(runtime.session.state.getState().account.entitlement.productId).toBe('monthly');
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe('wildlandfire://subscription');
});

test('a browser that returns without a payment unlocks nothing', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({
    type: 'success',
    url: 'wildlandfire://subscription',
  });
  await renderSubscription('none', createPhonePurchases);

  await pressControl('Purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(/purchase wasn’t completed/);
});

test('Restore finds a purchase that the account does not show', async () => {
  const { runtime, user } = await renderSubscription('none');
  await purchaseOnAnotherDevice(user, 'renewing');

  await pressControl('Restore');

  await waitFor(() =>
    expect(runtime.session.state.getState().account.entitlement.status).toBe('active'),
  );
});

test.each([
  ['renewing', 'Subscription active', 'Manage subscription'],
  ['payment_failed', 'Payment failed', 'Update card'],
])('a plan that is %s shows "%s" and offers %s', async (state, expectedTitle, expectedAction) => {
  const user = await server.createUser({ entitlementStatus: 'none' });
  await purchaseOnAnotherDevice(user, state);
  await server.postRequest(user, restorePurchasesEndpoint, {});

  await renderApp({ url: '/subscription', user });

  expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('offline, shows the stored entitlement and offers a retry', async () => {
  await renderApp({
    url: '/subscription',
    user: await server.createUser(),
    prepareRuntime: async ({ services }) => services.network.setIsOnline(false),
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('Subscription active')).toBeOnTheScreen();
});

test('says that purchases are unavailable on a server without payments', async () => {
  const getProducts = async () => createFailure('purchases_unavailable');

  await renderSubscription('none', (api) => ({ ...createFakePurchases(api), getProducts }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Purchases are unavailable/);
  expect(screen.queryByRole('button', { name: /Purchase|trial/ })).not.toBeOnTheScreen();
});

test('warns on the map a week before the trial ends', async () => {
  const user = await server.createUser({ entitlementStatus: 'none' });
  await server.postRequest(user, startTrialEndpoint, {});
  const clock = { ...systemClock, getTimeMs: () => Date.now() + 8 * DAY_MS };

  await renderApp({ user, services: { clock } });

  expect(await screen.findByText(/^Your trial ends in 6 days/)).toBeOnTheScreen();
});
