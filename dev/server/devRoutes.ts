import { createSuccess } from '@wildland/core/result';
import { readAccount } from '@wildland/server/auth/accounts';
import { createSession } from '@wildland/server/auth/sessions';
import type { ServerContext } from '@wildland/server/context';
import { registerPublicEndpoint } from '@wildland/server/http/registerEndpoint';
import { addMember } from '@wildland/server/incidents/memberships';
import { addMemberEndpoint, createUserEndpoint } from '../devEndpoints';
import { createDevUser } from './createDevUser';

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
