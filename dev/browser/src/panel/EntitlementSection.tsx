import { getRuntime, type Runtime } from '@wildland/app/src/runtime/runtime';
import type { Services } from '@wildland/app/src/services/Services';
import {
  entitlementSchema,
  getEntitlementStatus,
  type EntitlementStatus,
} from '@wildland/core/model/entitlement';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { setEntitlementEndpoint } from '../../../devBillingEndpoints';

const STATUS_LABELS: Record<EntitlementStatus, string> = {
  trial: 'Trial',
  active: 'Active',
  expired: 'Expired',
  none: 'None',
};

function EntitlementButtons({ runtime }: { runtime: Runtime }): ReactNode {
  const { api, clock, session } = runtime;
  const { account } = useStore(session.state);
  const [error, setError] = useState<string | null>(null);
  if (!account) return <p>Sign in to change the subscription.</p>;

  async function setStatus(status: EntitlementStatus): Promise<void> {
    const result = await api.callEndpoint(setEntitlementEndpoint, { status });
    setError(result.ok ? null : result.error);
    if (result.ok) await session.updateAccount(result.value);
  }

  const currentStatus = getEntitlementStatus(account.entitlement, clock.getTimeMs());
  return (
    <>
      {entitlementSchema.entries.status.options.map((status) => (
        <button
          key={status}
          aria-pressed={status === currentStatus}
          onClick={() => void setStatus(status)}
        >
          {STATUS_LABELS[status]}
        </button>
      ))}
      {error && <p role="alert">The change failed: {error}</p>}
    </>
  );
}

export function EntitlementSection({ services }: { services: Services }): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => void getRuntime(services).then(setRuntime), [services]);
  return (
    <section>
      <h2>Subscription</h2>
      {runtime && <EntitlementButtons runtime={runtime} />}
    </section>
  );
}
