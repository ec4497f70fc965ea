import * as v from 'valibot';
import { getBounds } from '../geo/bounds';
import { getSearchBounds } from '../geo/rectangles';
import type { Segment } from '../geo/segmentCrossing';
import { isFixGap, type LocationFix } from '../location/locationFix';
import { getFeatureTitle } from '../model/featureNames';
import { idSchema, timestampSchema } from '../model/primitives';
import { MINUTE_MS } from '../time/durations';
import type { AlertZone } from './alertZones';
import type { BoundsIndex } from './boundsIndex';
import { doesSegmentPassNear, isPositionNear } from './proximity';

const DEBOUNCE_MS = 5 * MINUTE_MS;
const MIN_EXIT_MARGIN_M = 20;
/** Cell-tower and approximate-only fixes are less accurate than this, and would alert falsely. */
const MAX_ALERT_ACCURACY_M = 200;
const MAX_LOG_LENGTH = 200;

/** One visit to an alert zone. */
export const alertEventSchema = v.object({
  featureId: idSchema,
  /** A copy, so that the log stays readable after the feature is deleted. */
  featureName: v.string(),
  enteredAt: timestampSchema,
  exitedAt: v.nullable(timestampSchema),
  /** True when the entry raised no alert, because the zone had raised one in the last 5 minutes. */
  isDebounced: v.boolean(),
});

export type AlertEvent = v.InferOutput<typeof alertEventSchema>;

interface AlertInput {
  zoneIndex: BoundsIndex<AlertZone>;
  /** Newest first. The log is also the state: it says where the device is and what is debounced. */
  log: AlertEvent[];
  previousFix: LocationFix | null;
  fix: LocationFix;
}

interface AlertOutput {
  /** The input `log` itself when no zone was entered or exited. */
  log: AlertEvent[];
  triggeredZones: AlertZone[];
}

function isDebouncing(event: AlertEvent, timeMs: number): boolean {
  // The absolute value keeps a clock that was set back from silencing a zone.
  return !event.isDebounced && Math.abs(timeMs - event.enteredAt) < DEBOUNCE_MS;
}

/** The segment has zero length when the route since `previousFix` is unknown. */
function getTraveledSegment(previousFix: LocationFix | null, fix: LocationFix): Segment {
  const isRouteKnown =
    previousFix && previousFix.accuracyM <= MAX_ALERT_ACCURACY_M && !isFixGap(previousFix, fix);
  return [isRouteKnown ? previousFix.position : fix.position, fix.position];
}

function findTransitions({ zoneIndex, log, previousFix, fix }: AlertInput): {
  enteredZones: AlertZone[];
  exitedIds: Set<string>;
} {
  const occupiedIds = log
    .filter((event) => event.exitedAt === null)
    .map((event) => event.featureId);
  const exitMarginM = Math.max(MIN_EXIT_MARGIN_M, fix.accuracyM);
  const segment = getTraveledSegment(previousFix, fix);
  const segmentBounds = getBounds({ type: 'LineString', coordinates: segment });

  const enteredZones: AlertZone[] = [];
  const exitedIds = new Set(occupiedIds);
  for (const zone of zoneIndex.findIntersecting(getSearchBounds(segmentBounds, exitMarginM))) {
    const { id, geometry, alertRadiusM } = zone;
    if (occupiedIds.includes(id)) {
      if (isPositionNear(geometry, fix.position, alertRadiusM + exitMarginM)) exitedIds.delete(id);
    } else if (
      isPositionNear(geometry, fix.position, alertRadiusM) ||
      doesSegmentPassNear(geometry, segment, alertRadiusM)
    ) {
      enteredZones.push(zone);
    }
  }
  return { enteredZones, exitedIds };
}

/** Applies one GPS fix to the alert log, and returns the zones that must raise an alert. */
export function evaluateAlerts(input: AlertInput): AlertOutput {
  const { log, fix } = input;
  if (fix.accuracyM > MAX_ALERT_ACCURACY_M) return { log, triggeredZones: [] };
  const { enteredZones, exitedIds } = findTransitions(input);
  if (enteredZones.length === 0 && exitedIds.size === 0) return { log, triggeredZones: [] };

  const triggeredZones = enteredZones.filter(
    ({ id }) => !log.some((event) => event.featureId === id && isDebouncing(event, fix.timeMs)),
  );
  const newEvents = enteredZones.map((zone) => ({
    featureId: zone.id,
    featureName: getFeatureTitle(zone),
    enteredAt: fix.timeMs,
    exitedAt: null,
    isDebounced: !triggeredZones.includes(zone),
  }));
  const earlierEvents = log.map((event) =>
    event.exitedAt === null && exitedIds.has(event.featureId)
      ? { ...event, exitedAt: fix.timeMs }
      : event,
  );
  const retainedEvents = [...newEvents, ...earlierEvents].filter(
    (event, index) =>
      index < MAX_LOG_LENGTH || event.exitedAt === null || isDebouncing(event, fix.timeMs),
  );
  return { log: retainedEvents, triggeredZones };
}
