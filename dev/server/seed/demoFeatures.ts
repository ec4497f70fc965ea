import { getDestination } from '@wildland/core/geo/sphere';
import type { NewFeature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { roughenPath } from './roughenPath';

function buildPoint(
  symbolCode: string,
  name: string,
  coordinates: Position,
  notes = '',
): NewFeature {
  return { symbolCode, name, notes, geometry: { type: 'Point', coordinates } };
}

function buildLine(symbolCode: string, name: string, coordinates: Position[]): NewFeature {
  return { symbolCode, name, geometry: { type: 'LineString', coordinates } };
}

const ANCHOR_POINT: Position = [-119.5098, 37.7352];
const FIRE_HEAD: Position = [-119.4921, 37.7392];
const MEADOW: Position = [-119.5163, 37.745];
const SNAG: Position = [-119.5082, 37.7432];

/** Inside the burning snag's alert radius. */
export const NEAR_SNAG_POSITION = getDestination(SNAG, 220, 60);

// prettier-ignore
export const OPEN_EDGE = roughenPath([ANCHOR_POINT, [-119.5052, 37.7386], [-119.5018, 37.7452], [-119.5001, 37.7518], [-119.4948, 37.7484], FIRE_HEAD], 0.22);
// prettier-ignore
const CONTAINED_EDGE = roughenPath([FIRE_HEAD, [-119.4952, 37.7322], [-119.4992, 37.7277], [-119.5071, 37.7284], ANCHOR_POINT], 0.12);
// prettier-ignore
const HAND_LINE = roughenPath([ANCHOR_POINT, [-119.5091, 37.7378], [-119.5062, 37.7408], [-119.5038, 37.7462]], 0.04);
// prettier-ignore
const PLANNED_LINE = roughenPath([[-119.5038, 37.7462], [-119.5036, 37.7528], [-119.4992, 37.7556]], 0.04);
// prettier-ignore
const DOZER_LINE = roughenPath([[-119.5182, 37.7332], [-119.5139, 37.7354], ANCHOR_POINT], 0.03);
// prettier-ignore
const ESCAPE_ROUTE = roughenPath([[-119.5091, 37.7378], [-119.5124, 37.7402], MEADOW], 0.05);
// prettier-ignore
const NORTH_ROUTE = roughenPath([[-119.5038, 37.7462], [-119.5078, 37.7456], [-119.5118, 37.7444], [-119.5148, 37.7451]], 0.05);

/** Clockwise from north. A separation of 240 ft fits in the clearing, and one of 400 ft does not. */
const CLEARING_RADII_M = [98, 112, 131, 138, 124, 106, 101, 118, 142, 153, 127, 104];
const CLEARING_EDGE = CLEARING_RADII_M.map((radiusM, index) =>
  getDestination(MEADOW, (360 * index) / CLEARING_RADII_M.length, radiusM),
);

/** A fire on its third day, placed on the ridge at the center of the synthetic terrain. */
export const DEMO_FEATURES: NewFeature[] = [
  {
    symbolCode: 'wildfire-daily-fire-perimeter',
    name: 'Granite Creek perimeter',
    geometry: { type: 'Polygon', coordinates: [[...OPEN_EDGE, ...CONTAINED_EDGE.slice(1)]] },
  },
  buildLine('contained-fire-edge', 'South flank', CONTAINED_EDGE),
  buildLine('completed-hand-line', 'Ridge hand line', HAND_LINE),
  buildLine('planned-hand-line', 'Tie-in to the summit', PLANNED_LINE),
  buildLine('completed-dozer-line', 'Saddle dozer line', DOZER_LINE),
  buildLine('escape-route', 'Div A escape route', ESCAPE_ROUTE),
  buildPoint('safety-zone', 'Meadow', MEADOW, 'Green grass, room for 3 crews.'),
  buildPoint('drop-point', 'DP-20', [-119.5188, 37.7328], 'Turnaround for crew carriers.'),
  buildPoint('helispot', 'H-3', [-119.5043, 37.7555], 'Type 2. Approach from the west.'),
  buildPoint('lookout', 'Lookout 1', [-119.5113, 37.7549]),
  buildPoint('hot-spot-spot-fire', 'Spot 2', [-119.4962, 37.7542], 'Quarter acre, creeping.'),
  buildPoint('dip-site', 'River dip', [-119.5087, 37.7268]),
  {
    ...buildPoint('hazard-tree', 'Burning snag', SNAG, 'Leaning toward the line.'),
    alertRadiusM: 91,
  },
  {
    name: 'Grass clearing',
    geometry: { type: 'Polygon', coordinates: [[...CLEARING_EDGE, ...CLEARING_EDGE.slice(0, 1)]] },
  },
  buildLine('escape-route', 'North route', NORTH_ROUTE),
  buildPoint('helispot', 'H-5', [-119.5138, 37.7356], 'Type 3 only. Dusty, snags to the north.'),
  buildPoint('drop-point', 'DP-25', [-119.5012, 37.7268], 'Ambulance access. One lane.'),
];
