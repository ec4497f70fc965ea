import { listDevicesEndpoint, revokeDeviceEndpoint } from '@wildland/core/api/accountEndpoints';
import { refreshSessionEndpoint, signOutEndpoint } from '@wildland/core/api/authEndpoints';
import { createSuccess } from '@wildland/core/result';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { readAccount } from './accounts';
import { deleteSession, listDevices, refreshSession } from './sessions';

export function registerSessionRoutes(context: ServerContext): void {
  registerEndpoint(context, refreshSessionEndpoint, async ({ session }) => {
    await refreshSession(context, session);
    return createSuccess(await readAccount(context.db, session.userId));
  });

  registerEndpoint(context, signOutEndpoint, async ({ session }) => {
    await deleteSession(context, session);
    return createSuccess({});
  });

  registerEndpoint(context, listDevicesEndpoint, async ({ session }) =>
    createSuccess(await listDevices(context, session)),
  );

  registerEndpoint(context, revokeDeviceEndpoint, async ({ body, session }) => {
    await deleteSession(context, { sessionId: body.sessionId, userId: session.userId });
    return createSuccess({});
  });
}
