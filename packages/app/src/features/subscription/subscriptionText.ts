import { getEntitlementStatus, type Entitlement } from '@wildland/core/model/entitlement';
import type { BillingStatus, Product, ProductId } from '@wildland/core/model/subscription';
import { DAY_MS } from '@wildland/core/time/durations';
import { formatCount } from '@wildland/core/units/quantities';
import { format } from 'date-fns/format';
import { joinDetails } from '../../ui/joinDetails';

const EXPIRY_WARNING_MS = 7 * DAY_MS;

export const PLAN_TEXTS: Record<ProductId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

interface SubscriptionSummary {
  title: string;
  message: string;
  isProblem: boolean;
}

function formatDate(timeMs: number): string {
  return format(timeMs, 'MMM d, yyyy');
}

function formatDaysUntil(timeMs: number, nowMs: number): string {
  // Not rounded up: with a device clock a second slow, a new 14-day trial would show 15 days.
  return formatCount(Math.max(1, Math.round((timeMs - nowMs) / DAY_MS)), 'day');
}

export function formatPrice({ unitAmount, currency }: Omit<Product, 'productId'>): string {
  const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  const { maximumFractionDigits = 2 } = formatter.resolvedOptions();
  return formatter.format(unitAmount / 10 ** maximumFractionDigits);
}

function describeActiveAccess({ entitlement, subscription }: BillingStatus): SubscriptionSummary {
  const title = 'Subscription active';
  if (entitlement.expiresAt === null) {
    return { title, message: 'Everything is unlocked, with no end date.', isProblem: false };
  }

  const expiryDate = formatDate(entitlement.expiresAt);
  switch (subscription?.state) {
    case 'renewing': {
      const renewal = `Your ${subscription.productId} plan renews on ${formatDate(subscription.paidUntil)}.`;
      const message = `${renewal} With no signal, it keeps working until ${expiryDate}.`;
      return { title, message, isProblem: false };
    }
    case 'payment_failed': {
      const message = `Update your card before ${expiryDate} to keep sharing and sync.`;
      return { title: 'Payment failed', message, isProblem: true };
    }
    case 'canceled': {
      const message = `You won’t be charged again. Everything stays unlocked until ${expiryDate}.`;
      return { title: 'Subscription canceled', message, isProblem: false };
    }
    default:
      return { title, message: `Everything is unlocked until ${expiryDate}.`, isProblem: false };
  }
}

export function describeSubscription(status: BillingStatus, nowMs: number): SubscriptionSummary {
  const { entitlement, subscription } = status;
  if (subscription?.state === 'pending') {
    const message = 'Your bank hasn’t confirmed the payment yet. Your plan starts when it does.';
    return { title: 'Payment pending', message, isProblem: true };
  }

  switch (getEntitlementStatus(entitlement, nowMs)) {
    case 'none': {
      const message = 'Share one live map with your crew, on every base map and overlay.';
      return { title: 'Unlock the full map', message, isProblem: false };
    }
    case 'trial': {
      const title = 'Free trial';
      const daysLeft =
        entitlement.expiresAt !== null && `${formatDaysUntil(entitlement.expiresAt, nowMs)} left`;
      const message = 'Everything is unlocked. Nothing is charged when the trial ends.';
      return { title: joinDetails(title, daysLeft), message, isProblem: false };
    }
    case 'active':
      return describeActiveAccess(status);
    case 'expired': {
      const title = entitlement.status === 'trial' ? 'Trial ended' : 'Subscription expired';
      const message =
        'Your maps are still here. Sharing and sync resume when you subscribe, with nothing lost.';
      return { title, message, isProblem: true };
    }
  }
}

/** Like `describeSubscription`, but says why a user who is joining an incident needs one. */
export function describeJoinRequirement(status: BillingStatus, nowMs: number): SubscriptionSummary {
  const summary = describeSubscription(status, nowMs);
  if (status.subscription?.state === 'pending') return summary;

  switch (getEntitlementStatus(status.entitlement, nowMs)) {
    case 'none': {
      const message = 'Joining a crew’s map needs a subscription or the free trial.';
      return { ...summary, title: 'One step left to join', message };
    }
    case 'expired':
      return { ...summary, message: 'Joining a crew’s map needs a subscription.' };
    default:
      return summary;
  }
}

/**
 * A warning for the last week of an entitlement; otherwise null. A plan that renews reaches that
 * week only when a payment has failed or the device has had no signal for two weeks past its renewal.
 */
export function getExpiryWarning({ status, expiresAt }: Entitlement, nowMs: number): string | null {
  if (status === 'expired' || expiresAt === null) return null;
  if (expiresAt <= nowMs || expiresAt - nowMs > EXPIRY_WARNING_MS) return null;
  const subject = status === 'trial' ? 'trial' : 'subscription';
  return `Your ${subject} ends in ${formatDaysUntil(expiresAt, nowMs)}. Sharing and sync stop then.`;
}
