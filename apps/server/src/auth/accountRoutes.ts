import {
  deleteAccountEndpoint,
  listSharedIncidentsEndpoint,
  updateProfileEndpoint,
} from '@wildland/core/api/accountEndpoints';
import { createSuccess } from '@wildland/core/result';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { markMembershipsChanged } from '../incidents/memberships';
import { listSharedIncidents } from '../incidents/ownedIncidents';
import { readAccount } from './accounts';
import { deleteAccount } from './deleteAccount';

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

  registerEndpoint(context, listSharedIncidentsEndpoint, async ({ session }) =>
    createSuccess(await listSharedIncidents(db, session.userId)),
  );

  registerEndpoint(context, deleteAccountEndpoint, ({ body, receivedAtMs, session: { userId } }) =>
    deleteAccount(context, { userId, receivedAtMs }, body.newOwners),
  );
}
