import type { SyncResponse } from '@wildland/core/sync/protocol';
import { overwriteNoticeCollection } from '../../packages/app/src/data/sync/syncCollections';
import { checkUnsentEdits } from './checkUnsentEdits';
import type { Action, Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';
import { deleteFeature, editFeature, handOffFeatures, openForm } from './userActions';

const MAX_REQUESTS_PER_SYNC = 50;

type Transport = (path: string, init: RequestInit) => Promise<Response>;

async function deliverRequest(scenario: Scenario, path: string, init: RequestInit) {
  const { status, body } = await scenario.server.handleRequest(path, init);
  scenario.recordEvent('requests');
  if (status !== 200) scenario.violations.push(`POST ${path} returned ${status}: ${body}`);
  return new Response(body, { status });
}

/** Syncs `device`, with `sendFirstRequest` in place of the network for the first request. */
export async function syncDevice(
  scenario: Scenario,
  device: SimulatedDevice,
  sendFirstRequest: Transport = (path, init) => deliverRequest(scenario, path, init),
): Promise<void> {
  let requestCount = 0;
  device.services.network.fetch = async (path, init) => {
    scenario.violations.push(...(await checkUnsentEdits(scenario, device)));
    if (++requestCount === 1) return sendFirstRequest(path, init);
    if (requestCount <= MAX_REQUESTS_PER_SYNC) return deliverRequest(scenario, path, init);
    scenario.violations.push(`${device.name} did not stop sending requests`);
    return Promise.reject(new Error('Request limit exceeded'));
  };
  scenario.recordEvent('syncs', device.name);
  await device.data.sync.requestSync();
  await device.openLiveQueries(scenario.incidentId);

  for (const notice of await device.data.documents.readDocuments(overwriteNoticeCollection)) {
    for (const id of notice.changeIds) scenario.deliveredNoticeKeys.add(`${device.userId}/${id}`);
  }
}

export const syncWithDroppedRequest: Action = (scenario, device) => {
  scenario.recordEvent('dropped requests');
  return syncDevice(scenario, device, () => Promise.reject(new Error('Request dropped')));
};

export const syncWithDroppedResponse: Action = (scenario, device) => {
  scenario.recordEvent('dropped responses');
  return syncDevice(scenario, device, async (path, init) => {
    await deliverRequest(scenario, path, init);
    throw new Error('Response dropped');
  });
};

/** Delivers the request twice at the same time. It may arrive again later, too. */
export const syncWithDuplicate: Action = (scenario, device) => {
  scenario.recordEvent('duplicated requests');
  return syncDevice(scenario, device, async (path, init) => {
    await Promise.all([deliverRequest(scenario, path, init), deliverRequest(scenario, path, init)]);
    // The device gets a third response, because the two above depend on which took the lock first.
    const response = await deliverRequest(scenario, path, init);
    const { status, rejected }: SyncResponse = await response.clone().json();
    if (status === 'ok' && rejected.length === 0) {
      scenario.acknowledgedRequests.push({ path, init });
    }
    return response;
  });
};

export const deliverLateDuplicate: Action = async (scenario) => {
  const request = scenario.random.pickItem(scenario.acknowledgedRequests);
  if (!request) return;
  scenario.recordEvent('duplicated requests');
  await deliverRequest(scenario, request.path, request.init);
};

/** The user keeps working between the server's commit and the arrival of its response. */
export const syncWithSlowResponse: Action = (scenario, device) => {
  scenario.recordEvent('saves during a request');
  const runAction = scenario.random.pickItem([editFeature, deleteFeature, handOffFeatures]);
  return syncDevice(scenario, device, async (path, init) => {
    const response = await deliverRequest(scenario, path, init);
    await runAction(scenario, device).catch((error) => scenario.violations.push(error.stack));
    return response;
  });
};

/** Another device's edit arrives while a form for the same feature is open. */
export const syncDuringOpenForm: Action = async (scenario, device) => {
  await openForm(scenario, device);
  const otherDevice = scenario.random.pickItem(
    scenario.devices.filter((other) => other !== device),
  );
  const otherFeatures = await otherDevice.readFeatures();
  const feature = otherFeatures.find(({ id }) => id === device.formFeature?.id);
  if (!feature || scenario.stepIndex < otherDevice.offlineUntilStep) return;

  scenario.recordEvent('pulls during an open form');
  otherDevice.formFeature = feature;
  await editFeature(scenario, otherDevice);
  await syncDevice(scenario, otherDevice);
  await syncDevice(scenario, device);
  await editFeature(scenario, device);
};

export const syncWithKill: Action = async (scenario, device) => {
  scenario.recordEvent('kills before a local commit');
  const writeCount = scenario.random.pickItem([0, 0, 1]);
  await device.runWithFailingWrites(writeCount, () => syncDevice(scenario, device));
  await device.restartApp();
};

/** A save during the first request reaches the server, and neither response is stored. */
export const syncWithKillAfterTwoRequests: Action = async (scenario, device) => {
  scenario.recordEvent('kills before a local commit');
  await syncDevice(scenario, device, async (path, init) => {
    const response = await deliverRequest(scenario, path, init);
    await editFeature(scenario, device).catch((error) => scenario.violations.push(error.stack));
    device.remainingWriteCount = 0;
    return response;
  });
  device.remainingWriteCount = Infinity;
  await device.restartApp();
};

export const syncWithServerCrash: Action = (scenario, device) => {
  const { server, random } = scenario;
  scenario.recordEvent('requests cut off in the server');
  return syncDevice(scenario, device, async (path, init) => {
    await server.handlePartialRequest(path, init, random.pickInteger(4, 10));
    throw new Error('Connection reset');
  });
};
