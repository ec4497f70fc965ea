import { NO_ENTITLEMENT } from '@wildland/core/model/entitlement';
import { createSuccess } from '@wildland/core/result';
import { createUser, readAccount } from '@wildland/server/auth/accounts';
import { hashPassword } from '@wildland/server/auth/passwords';
import { createSession } from '@wildland/server/auth/sessions';
import { writeEntitlement } from '@wildland/server/billing/entitlements';
import type { ServerContext } from '@wildland/server/context';
import { registerPublicEndpoint } from '@wildland/server/http/registerEndpoint';
import { addMember } from '@wildland/server/incidents/memberships';
import { addMemberEndpoint, createUserEndpoint, type DevUser } from '../devEndpoints';

export async function createDevUser({ db }: ServerContext, user: DevUser): Promise<string> {
  const { password, entitlementStatus, ...profile } = user;
  const userId = await createUser(db, { ...profile, passwordHash: await hashPassword(password) });
  await writeEntitlement(db, userId, { ...NO_ENTITLEMENT, status: entitlementStatus });
  return userId;
}

/** Routes that create accounts and memberships directly, for tests. */
export function registerDevRoutes(context: ServerContext): void {
  registerPublicEndpoint(context, createUserEndpoint, async ({ body }) => {
    const userId = await createDevUser(context, body);
    return createSuccess({
      token: await createSession(context, userId),
      account: await readAccount(context.db, userId),
    });
  });

  registerPublicEndpoint(context, addMemberEndpoint, async ({ body }) => {
    await context.db.transaction().execute((transaction) => addMember(transaction, body));
    return createSuccess({});
  });
}
