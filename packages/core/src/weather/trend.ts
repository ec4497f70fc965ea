import { HOUR_MS } from '../time/durations';
import type { Observation } from './observation';

/** A change over a longer interval, such as overnight, is not reported as a trend. */
const MAX_TREND_INTERVAL_MS = 3 * HOUR_MS;

/** The observation to compare one at `timeMs` with. `observations` are sorted newest first. */
export function findPreviousObservation(
  observations: Observation[],
  timeMs: number,
): Observation | undefined {
  return observations.find(
    (observation) =>
      observation.timeMs < timeMs && timeMs - observation.timeMs <= MAX_TREND_INTERVAL_MS,
  );
}
