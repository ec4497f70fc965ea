import { checkConvergence } from './checkConvergence';
import { checkEditOutcomes } from './checkEditOutcomes';
import { checkServerState } from './checkServerState';
import { createScenario } from './createScenario';
import * as environment from './environmentActions';
import { reviewConflicts } from './reviewConflicts';
import { archiveServerState, setEntitlement, type Action, type Scenario } from './scenario';
import type { SimulatedServer } from './SimulatedServer';
import * as sync from './syncActions';
import * as user from './userActions';

const STEP_COUNT = 100;

function expandWeights(weightedActions: [weight: number, action: Action][]): Action[] {
  return weightedActions.flatMap(([weight, action]) => Array(weight).fill(action));
}

const NETWORK_ACTIONS = expandWeights([
  [120, sync.syncDevice],
  [20, sync.syncDuringOpenForm],
  [20, sync.syncWithDroppedRequest],
  [35, sync.syncWithDroppedResponse],
  [15, sync.syncWithDuplicate],
  [40, sync.syncWithSlowResponse],
  [25, sync.syncWithKill],
  [15, sync.syncWithKillAfterTwoRequests],
  [15, sync.syncWithServerCrash],
]);

const ACTIONS = [
  ...NETWORK_ACTIONS,
  ...expandWeights([
    [60, user.createFeature],
    [1, user.importLargeFile],
    [50, user.openForm],
    [290, user.editFeature],
    [80, user.deleteFeature],
    [50, reviewConflicts],
    [90, user.handOffFeatures],
    [20, user.failLocalSave],
    [10, sync.deliverLateDuplicate],
    [20, environment.disconnectDevice],
    [30, environment.changeMembership],
    [20, environment.changeEntitlement],
    [4, environment.restartServer],
  ]),
];

async function runSteps(scenario: Scenario): Promise<void> {
  const { random, devices } = scenario;
  const absenceStepIndex = random.pickInteger(STEP_COUNT / 2, STEP_COUNT - 10);
  for (; scenario.stepIndex < STEP_COUNT; scenario.stepIndex++) {
    const device = random.pickItem(devices);
    const runAction =
      scenario.stepIndex === absenceStepIndex
        ? environment.advancePastRetention
        : random.pickItem(ACTIONS);
    const isOffline = scenario.stepIndex < device.offlineUntilStep;
    if (!isOffline || !NETWORK_ACTIONS.includes(runAction)) await runAction(scenario, device);
  }
}

/** Ends every fault. The first round empties the outboxes, and the second pulls their changes. */
async function syncAllDevices(scenario: Scenario): Promise<void> {
  for (const userId of scenario.userIds) await setEntitlement(scenario.server, userId, 'active');
  for (const device of [...scenario.devices, ...scenario.devices]) {
    await sync.syncDevice(scenario, device);
  }
}

/** Runs one seed and returns its violations. */
export async function runSeed(
  server: SimulatedServer,
  seed: number,
  recordEvent: Scenario['recordEvent'],
): Promise<string[]> {
  const scenario = await createScenario(server, seed, recordEvent);
  await runSteps(scenario);
  await syncAllDevices(scenario);

  await archiveServerState(scenario);
  return [
    ...scenario.violations,
    ...(await checkEditOutcomes(scenario)),
    ...checkServerState(scenario),
    ...(await checkConvergence(scenario)),
  ];
}
