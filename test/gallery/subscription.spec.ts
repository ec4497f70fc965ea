import { checkoutEndpoint, restorePurchasesEndpoint } from '@wildland/core/api/billingEndpoints';
import { submitPaymentPageEndpoint } from '../../dev/devBillingEndpoints';
import { captureScreen, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';

test('subscription when signed out', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Subscription/);
  await page.getByText('Yearly').waitFor();
  await captureScreen(page, 'subscription-signed-out');
  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await pressControl(page, /^Subscription/);
  await captureScreen(page, 'subscription-offline');
});

test('subscription states', async ({ openDevice, server }) => {
  const user = await server.createUser({ entitlementStatus: 'none' });
  const page = await openDevice({ user });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Subscription/);
  await page.getByText('Yearly').waitFor();
  await captureScreen(page, 'subscription');
  await pressControl(page, 'Start free trial');
  await page.getByRole('button', { name: '14 days left' }).waitFor();
  await page.goto('/subscription');
  await page.getByText('Yearly').waitFor();
  await captureScreen(page, 'subscription-trial');

  const request = { productId: 'yearly', returnApp: 'desktop' } as const;
  const { url } = (await server.postRequest(user, checkoutEndpoint, request)).body;
  for (const state of ['pending', 'renewing', 'payment_failed', 'canceled'] as const) {
    await server.postRequest(null, submitPaymentPageEndpoint, { url, state });
    await server.postRequest(user, restorePurchasesEndpoint, {});
    await page.reload();
    await page.getByText('Restore').waitFor();
    await captureScreen(page, `subscription-${state}`);
  }
});

test('subscription when expired', async ({ openDevice, server }) => {
  const page = await openDevice({
    user: await server.createUser({ entitlementStatus: 'expired' }),
  });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Subscription expired/);
  await pressControl(page, 'Restore');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'subscription-expired');
});
