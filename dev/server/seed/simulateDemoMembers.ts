import { buildPositionReport, type LivePosition } from '@wildland/core/location/livePosition';
import type { Position } from '@wildland/core/model/geometry';
import { MINUTE_MS, SECOND_MS } from '@wildland/core/time/durations';
import type { ServerContext } from '@wildland/server/context';
import { savePositions } from '@wildland/server/realtime/positionStore';
import { DEMO_INCIDENT_ID, DEMO_USERS } from '../../demoIncident';
import { findDemoRoute } from './demoRoutes';

const REPORT_INTERVAL_MS = 10 * SECOND_MS;

const SIMULATED_MEMBERS = [
  { user: DEMO_USERS.crew, route: findDemoRoute('Tie-in to the summit'), ageMs: 0 },
  { user: DEMO_USERS.observer, route: findDemoRoute('South flank'), ageMs: 0 },
  { user: DEMO_USERS.medic, route: [], ageMs: 3 * MINUTE_MS },
  { user: DEMO_USERS.lookout, route: [], ageMs: 14 * MINUTE_MS },
];

/** Walks `route` to its end and back, one vertex a step. */
function findRoutePosition(route: Position[], stepCount: number): Position | undefined {
  const roundTrip = [...route, ...route.toReversed()];
  return roundTrip[stepCount % roundTrip.length];
}

/** Reports positions for the demo members until the server closes. */
export async function simulateDemoMembers({ db, clock, server }: ServerContext): Promise<void> {
  const users = await db.selectFrom('users').select(['userId', 'email']).execute();
  const userIdsByEmail = new Map(users.map(({ userId, email }) => [email, userId]));
  const deviceUserIds = new Set<string>();
  let previousStepMs = clock.getTimeMs();
  let stepCount = 0;

  async function reportPositions(): Promise<void> {
    // A row newer than the last step came from a device, and its member is no longer simulated.
    const deviceRows = await db
      .selectFrom('positions')
      .select('userId')
      .where('recordedAt', '>', new Date(previousStepMs))
      .execute();
    for (const { userId } of deviceRows) deviceUserIds.add(userId);

    previousStepMs = clock.getTimeMs();
    const positions = SIMULATED_MEMBERS.flatMap(({ user, route, ageMs }): LivePosition[] => {
      const userId = userIdsByEmail.get(user.email);
      if (userId === undefined || deviceUserIds.has(userId)) return [];
      const position = findRoutePosition(route, stepCount) ?? user.startPosition;
      const fix = { position, accuracyM: 5, courseDeg: null, timeMs: previousStepMs - ageMs };
      return [{ userId, ...buildPositionReport(DEMO_INCIDENT_ID, fix) }];
    });
    stepCount += 1;
    await savePositions(db, positions);
  }

  await reportPositions();
  const timer = setInterval(() => {
    reportPositions().catch((error: unknown) => server.log.warn(error));
  }, REPORT_INTERVAL_MS);
  server.server.once('close', () => clearInterval(timer));
}
