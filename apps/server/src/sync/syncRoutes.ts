import { createFailure, createSuccess } from '@wildland/core/result';
import {
  featureHistoryEndpoint,
  featureVersionEndpoint,
} from '@wildland/core/sync/historyEndpoints';
import { syncEndpoint } from '@wildland/core/sync/protocol';
import { HOUR_MS } from '@wildland/core/time/durations';
import type { ServerContext } from '../context';
import { scheduleJob } from '../db/scheduleJob';
import { addBoundedJsonParser } from '../http/boundedJsonParser';
import { registerEndpoint } from '../http/registerEndpoint';
import { findFeatureVersion, findReadableFeature, listHistoryItems } from './featureHistory';
import { handleSync } from './handleSync';
import { purgeDeletedRecords } from './purge';

export function registerSyncRoutes(context: ServerContext): void {
  const { db, clock } = context;

  // A plugin scope, because only this endpoint accepts a body large enough to need that parser.
  void context.server.register((server, _options, done) => {
    addBoundedJsonParser(server);
    registerEndpoint({ ...context, server }, syncEndpoint, async (call) => {
      const sender = { userId: call.session.userId, receivedAtMs: call.receivedAtMs };
      return createSuccess(await handleSync(db, sender, call.body));
    });
    done();
  });

  registerEndpoint(context, featureHistoryEndpoint, async ({ body, session }) => {
    const feature = await findReadableFeature(db, body.featureId, session.userId);
    if (!feature) return createFailure('not_found');
    return createSuccess({ items: await listHistoryItems(db, feature, body.beforeVersion) });
  });

  registerEndpoint(context, featureVersionEndpoint, async ({ body, session }) => {
    const feature = await findReadableFeature(db, body.featureId, session.userId);
    const fields = feature && (await findFeatureVersion(db, feature, body.version));
    return fields ? createSuccess(fields) : createFailure('not_found');
  });

  scheduleJob(context, {
    name: 'purge-deleted-records',
    intervalMs: HOUR_MS,
    run: () => purgeDeletedRecords(db, clock.getTimeMs()),
  });
}
