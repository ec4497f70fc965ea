import { DAY_MS } from '@wildland/core/time/durations';
import { findRole, setMemberRole } from '@wildland/server/incidents/memberships';
import { removeMember } from '@wildland/server/incidents/removals';
import { purgeDeletedRecords } from '@wildland/server/sync/purge';
import { addEditor, archiveServerState, setEntitlement, type Action } from './scenario';

export const disconnectDevice: Action = async (scenario, device) => {
  device.offlineUntilStep = scenario.stepIndex + scenario.random.pickInteger(5, 30);
};

/** Advances the clock by 40 days and runs the purge. `device` stays offline for some more steps. */
export const advancePastRetention: Action = async (scenario, device) => {
  const { server } = scenario;
  scenario.recordEvent('40-day absences', device.name);
  await disconnectDevice(scenario, device);
  await archiveServerState(scenario);
  server.timeMs += 40 * DAY_MS;
  await purgeDeletedRecords(server.context.db, server.timeMs);
};

/** Lets a removed user join again, promotes a viewer, and demotes or removes an editor. */
export const changeMembership: Action = async (scenario, device) => {
  const { db } = scenario.server.context;
  const member = { incidentId: scenario.incidentId, userId: device.userId };
  const currentRole = await findRole(db, member);
  if (currentRole === 'owner') return;
  if (currentRole === undefined) {
    scenario.recordEvent('rejoins', device.name);
    return addEditor(scenario, device.userId);
  }

  const isRemoval = scenario.random.pickBoolean(0.4);
  const role = currentRole === 'viewer' ? 'editor' : 'viewer';
  scenario.recordEvent(isRemoval ? 'removals' : 'role changes', device.name);
  await db
    .transaction()
    .execute((transaction) =>
      isRemoval
        ? removeMember(transaction, { ...member, reason: 'removed' })
        : setMemberRole(transaction, scenario.userIds[0], { ...member, role }),
    );
};

export const changeEntitlement: Action = (scenario, device) => {
  const isExpiry = scenario.random.pickBoolean(0.4);
  scenario.recordEvent(isExpiry ? 'expiries' : 'renewals', device.name);
  return setEntitlement(scenario.server, device.userId, isExpiry ? 'expired' : 'active');
};

export const restartServer: Action = (scenario) => {
  scenario.recordEvent('server restarts');
  return scenario.server.restartServer();
};
