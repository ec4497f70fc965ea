/** Draws from `items` only as workers become free, so memory does not grow with their number. */
export async function forEachConcurrently<Item>(
  items: Generator<Item>,
  options: { concurrency: number; shouldStop: () => boolean },
  handleItem: (item: Item) => Promise<void>,
): Promise<void> {
  async function runWorker(): Promise<void> {
    // Leaving the loop, also by an exception, closes the generator and so stops the other workers.
    for (const item of items) {
      if (options.shouldStop()) return;
      await handleItem(item);
    }
  }

  const workers = Array.from({ length: options.concurrency }, runWorker);
  // No item may still be in progress when a failure is reported.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
