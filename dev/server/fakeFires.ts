import { getAreaM2 } from '@wildland/core/geo/measurements';
import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '@wildland/core/geo/sphere';
import type { HeatDetection, OfficialFire } from '@wildland/core/liveFire/liveFireItems';
import type { Geometry, Position } from '@wildland/core/model/geometry';
import { DAY_MS, HOUR_MS } from '@wildland/core/time/durations';
import { SQUARE_METERS_PER_ACRE } from '@wildland/core/units/quantities';
import { DEMO_INCIDENT } from '../demoIncident';
import { OPEN_EDGE } from './seed/demoFeatures';
import { findDemoRoute } from './seed/demoRoutes';

export const SENTINEL_FIRE_POSITION: Position = [-119.585, 37.705];

const OUTLINE_VERTEX_COUNT = 90;
/** As a fraction of the distance from a fire's origin to its edge. */
const SPREAD_PER_HOUR = 0.016;
const PERIMETER_AGE_HOURS = 14;
const SATELLITE_PASS_AGES_HOURS = [28, 14, 2];
const DETECTIONS_PER_PASS = 6;

interface FakeFire extends Pick<OfficialFire, 'name' | 'number' | 'position' | 'containedPercent'> {
  outline: Position[];
  /** The part of `outline` that is still spreading. */
  activeEdge: Position[];
}

/** A lobed outline of about `radiusM` around `position`, spreading to the northeast. */
function buildLobedShape(
  position: Position,
  radiusM: number,
): Pick<FakeFire, 'position' | 'outline' | 'activeEdge'> {
  const outline = Array.from({ length: OUTLINE_VERTEX_COUNT + 1 }, (_, index) => {
    const bearingDeg = ((index * 360) / OUTLINE_VERTEX_COUNT) % 360;
    const angle = bearingDeg * RADIANS_PER_DEGREE;
    const scale =
      1 + 0.2 * Math.cos(2 * angle - 0.6) + 0.1 * Math.sin(5 * angle) + 0.04 * Math.sin(13 * angle);
    return getDestination(position, bearingDeg, radiusM * scale);
  });
  return { position, outline, activeEdge: outline.slice(0, OUTLINE_VERTEX_COUNT / 3) };
}

const FIRES: FakeFire[] = [
  {
    ...DEMO_INCIDENT,
    containedPercent: 35,
    position: [-119.5005, 37.7345],
    outline: findDemoRoute('Granite Creek perimeter'),
    activeEdge: OPEN_EDGE,
  },
  {
    name: 'Sentinel',
    number: 'CA-YNP-000087',
    containedPercent: 10,
    ...buildLobedShape(SENTINEL_FIRE_POSITION, 600),
  },
  {
    name: 'Snow Flat',
    number: 'CA-YNP-000091',
    containedPercent: null,
    ...buildLobedShape([-119.54, 37.775], 190),
  },
];

/** Where a point of the fire's present edge was `ageHours` ago. */
function getPastPosition(fire: FakeFire, edgePosition: Position, ageHours: number): Position {
  const distanceM = getDistanceM(fire.position, edgePosition) * (1 - ageHours * SPREAD_PER_HOUR);
  return getDestination(fire.position, getBearingDeg(fire.position, edgePosition), distanceM);
}

export function buildFires(nowMs: number): OfficialFire[] {
  return FIRES.map((fire) => {
    const { outline, activeEdge, ...fields } = fire;
    const ring = outline.map((position) => getPastPosition(fire, position, PERIMETER_AGE_HOURS));
    const geometry: Geometry = { type: 'Polygon', coordinates: [ring] };
    return {
      ...fields,
      id: fire.number,
      isPrescribed: false,
      acres: Math.round(getAreaM2(geometry) / SQUARE_METERS_PER_ACRE),
      discoveredAt: nowMs - 2 * DAY_MS,
      perimeter: { geometry, mappedAt: nowMs - PERIMETER_AGE_HOURS * HOUR_MS },
    };
  });
}

export function buildDetections(nowMs: number): HeatDetection[] {
  return FIRES.flatMap((fire) => {
    const stride = Math.ceil(fire.activeEdge.length / DETECTIONS_PER_PASS);
    const edgePositions = fire.activeEdge.filter((_, index) => index % stride === 0);
    return SATELLITE_PASS_AGES_HOURS.flatMap((ageHours) =>
      edgePositions.map((position) => ({
        position: getPastPosition(fire, position, ageHours),
        detectedAt: nowMs - ageHours * HOUR_MS,
      })),
    );
  });
}
