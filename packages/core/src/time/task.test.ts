import { expect, test } from 'vitest';
import type { Clock } from './clock';
import { mapItems, runSubtask, runTask } from './task';

/** Every step of a task exceeds the time slice on this clock. */
function createSlowClock(): Clock {
  let timeMs = 0;
  return {
    getTimeMs: () => (timeMs += 1000),
    setTimer(callback) {
      const timer = setImmediate(callback);
      return () => clearImmediate(timer);
    },
  };
}

test('resolves with the value of the task', async () => {
  const task = mapItems([1, 2, 3], (item) => item * 2);

  expect(await runTask(task, { clock: createSlowClock() })).toEqual([2, 4, 6]);
});

test('lets other events run between time slices', async () => {
  const events: string[] = [];
  setImmediate(() => events.push('event'));

  await runTask(
    mapItems(['first', 'second'], (item) => events.push(item)),
    { clock: createSlowClock() },
  );

  expect(events).toEqual(['first', 'event', 'second']);
});

test('reports the progress of a subtask within its range', async () => {
  const progressValues: number[] = [];

  await runTask(runSubtask(mapItems([1, 2], String), 0.5, 1), {
    clock: createSlowClock(),
    onProgress: (progress) => progressValues.push(progress),
  });

  expect(progressValues).toEqual([0.75, 1]);
});

test('stops at the next step after the signal aborts', async () => {
  const controller = new AbortController();
  const visitedItems: number[] = [];
  const task = mapItems([1, 2, 3], (item) => {
    visitedItems.push(item);
    controller.abort();
  });

  await expect(
    runTask(task, { clock: createSlowClock(), signal: controller.signal }),
  ).rejects.toThrow('aborted');
  expect(visitedItems).toEqual([1]);
});
