import { expect, test } from 'vitest';
import { findStripeConfig } from './stripeConfig';
import { STRIPE_TEST_CONFIG } from './testing/StripeSimulator';

test('payments are off when no Stripe variable is set', () => {
  expect(findStripeConfig({})).toBeNull();
});

test('accepts a complete configuration', () => {
  expect(findStripeConfig(STRIPE_TEST_CONFIG)).toEqual(STRIPE_TEST_CONFIG);
});

test('names the variable that an incomplete configuration lacks', () => {
  const config = { ...STRIPE_TEST_CONFIG, STRIPE_WEBHOOK_SECRET: undefined };

  expect(() => findStripeConfig(config)).toThrow('Payments also require STRIPE_WEBHOOK_SECRET');
});
