import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createFailure, createSuccess } from '../result';
import { buildFeatureChange, buildSyncResponse } from '../testing/syncFactories';
import { FakeClock } from '../testing/FakeClock';
import { INITIAL_CURSOR, type Change } from './protocol';
import { SyncEngine, type SyncEngineOptions } from './syncEngine';

function createEngine(outboxPages: Change[][] = []) {
  const clock = new FakeClock();
  const onStatusChange = vi.fn();
  const sendRequest = vi.fn<SyncEngineOptions['sendRequest']>();
  sendRequest.mockImplementation(async ({ changes }) =>
    createSuccess(buildSyncResponse({ processedCount: changes.length })),
  );
  const store = {
    readCursor: async () => INITIAL_CURSOR,
    readOutboxPage: async (excluded: Change[] = []) =>
      outboxPages.find((page) => !excluded.includes(page[0])) ?? [],
    applyResponse: vi.fn(async () => {
      outboxPages.shift();
    }),
  };
  const engine = new SyncEngine({ store, clock, sendRequest, onStatusChange });
  return { engine, store, clock, sendRequest, onStatusChange };
}

test('sends the outbox pages in order', async () => {
  const pages = [[buildFeatureChange()], [buildFeatureChange()]];
  const { engine, sendRequest } = createEngine([...pages]);

  await engine.requestSync();

  expect(sendRequest.mock.calls.map(([request]) => request.changes)).toEqual(pages);
});

test('pulls again while the server has more', async () => {
  const { engine, sendRequest } = createEngine();
  sendRequest.mockResolvedValueOnce(createSuccess(buildSyncResponse({ hasMore: true })));

  await engine.requestSync();

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('requests the page after the cursor of a response that is not stored yet', async () => {
  const { engine, store, sendRequest } = createEngine();
  const cursor = { epoch: null, sequences: { scope: 2000 } };
  sendRequest.mockResolvedValueOnce(createSuccess(buildSyncResponse({ cursor, hasMore: true })));
  store.applyResponse.mockReturnValueOnce(new Promise(() => undefined));

  void engine.requestSync();
  await setImmediate();

  expect(sendRequest.mock.calls.map(([{ since }]) => since)).toEqual([INITIAL_CURSOR, cursor]);
});

test.each([
  ['a reset', { status: 'reset' }],
  ['a rejection', { rejected: [{ changeId: 'change', reason: 'invalid' }] }],
  ['a removal', { serverChanges: [{ type: 'removal' }] }],
])('stores %s before it sends the next request', async (_description, overrides) => {
  const { engine, store, sendRequest } = createEngine();
  const response = buildSyncResponse({ ...overrides, hasMore: true });
  sendRequest.mockResolvedValueOnce(createSuccess(response));
  store.applyResponse.mockReturnValueOnce(new Promise(() => undefined));

  void engine.requestSync();
  await setImmediate();

  expect(sendRequest).toHaveBeenCalledOnce();
});

test('discards the next page when the previous one could not be stored', async () => {
  const { engine, store } = createEngine([[buildFeatureChange()], [buildFeatureChange()]]);
  store.applyResponse.mockRejectedValueOnce(new Error('disk full'));

  await engine.requestSync();

  expect(store.applyResponse).toHaveBeenCalledOnce();
});

test('coalesces syncs requested during a request into one more request', async () => {
  const { engine, sendRequest } = createEngine();
  sendRequest.mockImplementationOnce(async () => {
    void engine.requestSync();
    void engine.requestSync();
    return createSuccess(buildSyncResponse());
  });

  await engine.requestSync();

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('retries a failed request after the backoff delay', async () => {
  const { engine, clock, sendRequest } = createEngine();
  sendRequest.mockResolvedValueOnce(createFailure('unreachable'));
  await engine.requestSync();

  await clock.advanceTime(1000);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('does not retry an unauthorized request', async () => {
  const { engine, clock, sendRequest } = createEngine();
  sendRequest.mockResolvedValue(createFailure('unauthorized'));
  await engine.requestSync();

  await clock.advanceTime(600_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('discards a response that arrives after cancelSync', async () => {
  const { engine, store, sendRequest } = createEngine();
  sendRequest.mockImplementationOnce(async () => {
    void engine.cancelSync();
    return createSuccess(buildSyncResponse());
  });

  await engine.requestSync();

  expect(store.applyResponse).not.toHaveBeenCalled();
});

test('reports a failed local write as storage_error', async () => {
  const { engine, store, onStatusChange } = createEngine();
  store.applyResponse.mockRejectedValueOnce(new Error('disk full'));

  await engine.requestSync();

  expect(onStatusChange).toHaveBeenLastCalledWith({ phase: 'failed', error: 'storage_error' });
});

test('stops pushing when the server requires a subscription', async () => {
  const change = buildFeatureChange();
  const { engine, sendRequest } = createEngine([[change], [change]]);
  sendRequest.mockResolvedValue(createSuccess(buildSyncResponse({ status: 'paused' })));

  await engine.requestSync();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});
