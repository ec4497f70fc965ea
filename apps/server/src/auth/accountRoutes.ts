import { updateProfileEndpoint } from '@wildland/core/api/accountEndpoints';
import { createSuccess } from '@wildland/core/result';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { markMembershipsChanged } from '../incidents/memberships';
import { readAccount } from './accounts';

export function registerAccountRoutes(context: ServerContext): void {
  const { db } = context;

  registerEndpoint(context, updateProfileEndpoint, async ({ body, session: { userId } }) => {
    await db
      .updateTable('users')
      .set({ displayName: body.displayName, callsign: body.callsign || null })
      .where('userId', '=', userId)
      .execute();
    await markMembershipsChanged(db, userId);
    return createSuccess(await readAccount(db, userId));
  });
}
