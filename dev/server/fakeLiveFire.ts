import { containsPoint } from '@wildland/core/geo/rectangles';
import { getDestination } from '@wildland/core/geo/sphere';
import type {
  HeatDetection,
  OfficialFire,
  WeatherAlert,
} from '@wildland/core/liveFire/liveFireItems';
import type { Bounds, Position } from '@wildland/core/model/geometry';
import type { Clock } from '@wildland/core/time/clock';
import { DAY_MS, HOUR_MS } from '@wildland/core/time/durations';
import { SQUARE_METERS_PER_ACRE } from '@wildland/core/units/quantities';
import type { LiveFireUpstream } from '@wildland/server/liveFire/upstream/LiveFireUpstream';
import { startOfHour } from 'date-fns/startOfHour';

/** A fire under a red flag warning, away from the demo incident and from most tests' positions. */
export const RED_FLAG_POSITION: Position = [-119.585, 37.705];

export const SAMPLE_AREA_ZONE: Bounds = [-119.7, 37.65, -119.4, 37.85];

const RED_FLAG_ZONE: Bounds = [-119.605, 37.685, -119.565, 37.715];
const OUTLINE_VERTEX_COUNT = 90;

const FIRES: (Pick<OfficialFire, 'name' | 'number' | 'position' | 'containedPercent'> & {
  radiusM: number;
})[] = [
  {
    name: 'Granite Creek',
    number: 'CA-SNF-000412',
    position: [-119.5005, 37.7365],
    containedPercent: 35,
    radiusM: 620,
  },
  {
    name: 'Sentinel',
    number: 'CA-YNP-000087',
    position: RED_FLAG_POSITION,
    containedPercent: 10,
    radiusM: 480,
  },
  {
    name: 'Snow Flat',
    number: 'CA-YNP-000091',
    position: [-119.54, 37.775],
    containedPercent: null,
    radiusM: 150,
  },
];

function getEdgePosition(center: Position, radiusM: number, bearingDeg: number): Position {
  const angle = (bearingDeg * Math.PI) / 180;
  const scale =
    1 + 0.2 * Math.cos(2 * angle - 0.6) + 0.1 * Math.sin(5 * angle) + 0.04 * Math.sin(13 * angle);
  return getDestination(center, bearingDeg, radiusM * scale);
}

function buildFires(nowMs: number): OfficialFire[] {
  return FIRES.map(({ radiusM, ...fire }) => {
    const ring = Array.from({ length: OUTLINE_VERTEX_COUNT + 1 }, (_, index) =>
      getEdgePosition(fire.position, radiusM, ((index * 360) / OUTLINE_VERTEX_COUNT) % 360),
    );
    return {
      ...fire,
      id: fire.number,
      isPrescribed: false,
      acres: Math.round((Math.PI * radiusM ** 2) / SQUARE_METERS_PER_ACRE),
      discoveredAt: nowMs - 2 * DAY_MS,
      perimeter: {
        geometry: { type: 'Polygon', coordinates: [ring] },
        mappedAt: nowMs - 14 * HOUR_MS,
      },
    };
  });
}

/** Three satellite passes, each farther toward the head of the fire. */
function buildDetections(nowMs: number): HeatDetection[] {
  return FIRES.flatMap(({ position, radiusM }) =>
    [26, 14, 2].flatMap((ageHours, passIndex) =>
      [-5, 25, 55, 90].map((bearingDeg) => ({
        position: getEdgePosition(position, radiusM * (0.3 + 0.5 * passIndex), bearingDeg),
        detectedAt: nowMs - ageHours * HOUR_MS,
      })),
    ),
  );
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
