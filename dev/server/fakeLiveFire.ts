import { getAreaM2 } from '@wildland/core/geo/measurements';
import { containsPoint } from '@wildland/core/geo/rectangles';
import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '@wildland/core/geo/sphere';
import type {
  HeatDetection,
  OfficialFire,
  WeatherAlert,
} from '@wildland/core/liveFire/liveFireItems';
import type { Bounds, Geometry, Position } from '@wildland/core/model/geometry';
import type { Clock } from '@wildland/core/time/clock';
import { DAY_MS, HOUR_MS } from '@wildland/core/time/durations';
import { SQUARE_METERS_PER_ACRE } from '@wildland/core/units/quantities';
import type { LiveFireUpstream } from '@wildland/server/liveFire/upstream/LiveFireUpstream';
import { startOfHour } from 'date-fns/startOfHour';
import { OPEN_EDGE } from './seed/demoFeatures';
import { findDemoRoute } from './seed/demoRoutes';

/** A fire under a red flag warning, away from the demo incident and from most tests' positions. */
export const RED_FLAG_POSITION: Position = [-119.585, 37.705];

export const SAMPLE_AREA_ZONE: Bounds = [-119.7, 37.65, -119.4, 37.85];

const RED_FLAG_ZONE: Bounds = [-119.605, 37.685, -119.565, 37.715];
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
    name: 'Granite Creek',
    number: 'CA-SNF-000412',
    containedPercent: 35,
    position: [-119.5005, 37.7345],
    outline: findDemoRoute('Granite Creek perimeter'),
    activeEdge: OPEN_EDGE,
  },
  {
    name: 'Sentinel',
    number: 'CA-YNP-000087',
    containedPercent: 10,
    ...buildLobedShape(RED_FLAG_POSITION, 600),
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

function buildFires(nowMs: number): OfficialFire[] {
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

function buildDetections(nowMs: number): HeatDetection[] {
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

function buildWarning(nowMs: number): WeatherAlert {
  const hourMs = startOfHour(nowMs).getTime();
  return {
    id: 'sample-warning',
    event: 'Red Flag Warning',
    areaName: 'Central Sierra',
    senderName: 'Sample forecast office',
    description:
      '* WIND...Southwest 15 to 25 mph, with gusts to 40 mph on ridges.\n\n* HUMIDITY...As low as 8 percent, with poor recovery overnight.',
    instruction: 'Expect rapid spread and long-range spotting.',
    startsAt: hourMs - HOUR_MS,
    endsAt: hourMs + 8 * HOUR_MS,
  };
}

/** Fictional fires in the sample area, and a red flag warning within `warningZone`. */
export function createFakeLiveFire(clock: Clock, warningZone = RED_FLAG_ZONE): LiveFireUpstream {
  function selectWithin<Item extends { position: Position }>(
    bounds: Bounds,
    items: Item[],
  ): Promise<Item[]> {
    return Promise.resolve(items.filter(({ position }) => containsPoint(bounds, position)));
  }

  return {
    fetchFires: (bounds) => selectWithin(bounds, buildFires(clock.getTimeMs())),
    fetchHeatDetections: (bounds) => selectWithin(bounds, buildDetections(clock.getTimeMs())),
    fetchWeatherAlerts: (position) =>
      Promise.resolve(
        containsPoint(warningZone, position) ? [buildWarning(clock.getTimeMs())] : [],
      ),
  };
}
