import type { TaskOptions } from '../time/task';

/** The options for one of `stepCount` equal steps, which report the progress of the whole. */
export function getStepOptions(
  options: TaskOptions,
  stepIndex: number,
  stepCount: number,
): TaskOptions {
  return {
    ...options,
    onProgress: (progress) => options.onProgress?.((stepIndex + progress) / stepCount),
  };
}
