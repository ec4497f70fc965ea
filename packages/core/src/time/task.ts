import type { Clock } from './clock';

const TIME_SLICE_MS = 25;

/** A long computation. It yields its progress, from 0 to 1, wherever it can be suspended. */
export type Task<Value> = Generator<number, Value, void>;

export interface TaskOptions {
  clock: Clock;
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

/** Runs `task` in time slices so that the event loop stays responsive. Rejects once aborted. */
export async function runTask<Value>(
  task: Task<Value>,
  { clock, signal, onProgress }: TaskOptions,
): Promise<Value> {
  let sliceStartMs = clock.getTimeMs();
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (clock.getTimeMs() - sliceStartMs < TIME_SLICE_MS) continue;

    onProgress?.(step.value);
    await new Promise<void>((resolve) => clock.setTimer(resolve, 0));
    sliceStartMs = clock.getTimeMs();
  }
  throw new Error('The task was aborted through its signal.');
}

/** Runs `task` to its end without suspending it. */
export function runTaskSync<Value>(task: Task<Value>): Value {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as the part of a larger task that spans the progress from `start` to `end`. */
export function* runSubtask<Value>(task: Task<Value>, start: number, end: number): Task<Value> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** `Array.prototype.map` as a task that can be suspended after each item. */
export function* mapItems<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => Value,
): Task<Value[]> {
  const values: Value[] = [];
  for (const item of items) {
    values.push(getValue(item, values.length));
    yield values.length / items.length;
  }
  return values;
}
