import { randomUUID } from 'node:crypto';
import { buildFeatureFields } from '@wildland/core/model/feature';
import type { Change } from '@wildland/core/sync/protocol';
import { DAY_MS, MINUTE_MS } from '@wildland/core/time/durations';
import type { ServerContext } from '@wildland/server/context';
import { addMember } from '@wildland/server/incidents/memberships';
import { pushChanges } from '@wildland/server/sync/pushChanges';
import { formatISO } from 'date-fns/formatISO';
import { DEMO_INCIDENT, DEMO_INCIDENT_ID, DEMO_USERS } from '../../demoIncident';
import { createDevUser } from '../createDevUser';
import { DEMO_FEATURES } from './demoFeatures';

const FEATURE_INTERVAL_MS = 23 * MINUTE_MS;

function buildDemoChanges(nowMs: number): Change[] {
  const commonFields = { incidentId: DEMO_INCIDENT_ID, baseVersion: 0, baseChangeIds: [] };
  const startMs = nowMs - 2 * DAY_MS;
  const startDate = formatISO(startMs, { representation: 'date' });
  return [
    {
      ...commonFields,
      type: 'incident',
      changeId: randomUUID(),
      updatedAt: startMs,
      fields: { ...DEMO_INCIDENT, startDate, status: 'active', deleted: false },
    },
    ...DEMO_FEATURES.map((feature, index): Change => {
      const updatedAt = nowMs - (DEMO_FEATURES.length - index) * FEATURE_INTERVAL_MS;
      return {
        ...commonFields,
        type: 'feature',
        changeId: randomUUID(),
        featureId: randomUUID(),
        updatedAt,
        fields: buildFeatureFields(feature, updatedAt),
      };
    }),
  ];
}

/** Creates the demo accounts and their incident. Returns false if the database already has users. */
export async function seedDemoIncident(context: ServerContext): Promise<boolean> {
  const { db, clock } = context;
  if (await db.selectFrom('users').select('userId').limit(1).executeTakeFirst()) return false;

  for (const { role, startPosition, ...user } of Object.values(DEMO_USERS)) {
    const userId = await createDevUser(context, user);
    if (role === 'owner') {
      const receivedAtMs = clock.getTimeMs();
      await pushChanges(db, { userId, receivedAtMs }, buildDemoChanges(receivedAtMs));
    } else if (role !== null) {
      await db
        .transaction()
        .execute((transaction) =>
          addMember(transaction, { incidentId: DEMO_INCIDENT_ID, userId, role }),
        );
    }
  }
  return true;
}
