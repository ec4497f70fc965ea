import { buildPositionReport, type PositionReport } from '@wildland/core/location/livePosition';
import { buildFix } from '@wildland/core/testing/locationFactories';
import type { Clock } from '@wildland/core/time/clock';

/** A position report for `incidentId` at the current time of `clock`. */
export function buildReport(
  { clock }: { clock: Clock },
  incidentId: string,
  overrides: Partial<PositionReport> = {},
): PositionReport {
  const fix = buildFix({ timeMs: clock.getTimeMs() });
  return { ...buildPositionReport(incidentId, fix), ...overrides };
}
