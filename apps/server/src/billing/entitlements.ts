import { getCapabilities, type Capabilities } from '@wildland/core/access/capabilities';
import { NO_ENTITLEMENT, type Entitlement } from '@wildland/core/model/entitlement';
import type { ServerContext } from '../context';
import { batchReads, groupRowsByKey } from '../db/batchReads';
import type { Database } from '../db/database';
import { publishEvent } from '../realtime/events';
import type { EntitlementSource } from './billingTables';

const readEntitlementRows = batchReads(async (db, userIds: readonly string[]) => {
  const rows = await db
    .selectFrom('entitlements')
    .select(['userId as key', 'status', 'productId', 'expiresAt'])
    .where('userId', 'in', userIds)
    .where('status', '!=', 'none')
    .orderBy((expression) => expression('status', '=', 'expired'))
    .orderBy('expiresAt', (order) => order.desc().nullsFirst())
    .execute();
  return groupRowsByKey(userIds, rows);
});

/** Of the user's entitlements from each source, the one that lasts longest. */
export async function readEntitlement(db: Database, userId: string): Promise<Entitlement> {
  const [row] = await readEntitlementRows(db, userId);
  return row ? { ...row, expiresAt: row.expiresAt?.getTime() ?? null } : NO_ENTITLEMENT;
}

export async function readCapabilities(
  { db, clock }: ServerContext,
  userId: string,
): Promise<Capabilities> {
  return getCapabilities(await readEntitlement(db, userId), clock.getTimeMs());
}

/** Stores the entitlement and makes the user's connected devices pull it. */
export async function writeEntitlement(
  db: Database,
  userId: string,
  { status, productId, expiresAt }: Entitlement,
  source: EntitlementSource = 'grant',
): Promise<void> {
  const columns = { status, productId, expiresAt: expiresAt === null ? null : new Date(expiresAt) };
  await db
    .insertInto('entitlements')
    .values({ userId, source, ...columns })
    .onConflict((conflict) => conflict.columns(['userId', 'source']).doUpdateSet(columns))
    .execute();
  await publishEvent(db, { type: 'access-changed', userId });
}
