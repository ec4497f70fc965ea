import { containsPoint } from '@wildland/core/geo/rectangles';
import type { WeatherAlert } from '@wildland/core/liveFire/liveFireItems';
import type { Bounds, Position } from '@wildland/core/model/geometry';
import type { Clock } from '@wildland/core/time/clock';
import { HOUR_MS } from '@wildland/core/time/durations';
import type { LiveFireUpstream } from '@wildland/server/liveFire/upstream/LiveFireUpstream';
import { startOfHour } from 'date-fns/startOfHour';
import { buildDetections, buildFires, SENTINEL_FIRE_POSITION } from './fakeFires';

/** A fire under a red flag warning, away from the demo incident and from most tests' positions. */
export const RED_FLAG_POSITION = SENTINEL_FIRE_POSITION;

export const SAMPLE_AREA_ZONE: Bounds = [-119.7, 37.65, -119.4, 37.85];

const RED_FLAG_ZONE: Bounds = [-119.605, 37.685, -119.565, 37.715];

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
