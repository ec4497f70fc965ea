import { NO_ENTITLEMENT } from '@wildland/core/model/entitlement';
import { createUser } from '@wildland/server/auth/accounts';
import { hashPassword } from '@wildland/server/auth/passwords';
import { writeEntitlement } from '@wildland/server/billing/entitlements';
import type { ServerContext } from '@wildland/server/context';
import type { DevUser } from '../devEndpoints';

/** Returns the new user's ID. */
export async function createDevUser({ db }: ServerContext, user: DevUser): Promise<string> {
  const { password, entitlementStatus, ...profile } = user;
  const userId = await createUser(db, { ...profile, passwordHash: await hashPassword(password) });
  await writeEntitlement(db, userId, { ...NO_ENTITLEMENT, status: entitlementStatus });
  return userId;
}
