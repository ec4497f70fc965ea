import type { PointSymbolCode } from '../definitions/pointDefinitions';
import { buildLetterPath } from './letters';
import { buildArcPath, buildCirclePath, mirrorPath, scalePath, translatePath } from './paths';
import * as pictograms from './pictograms';
import {
  buildDiamond,
  buildHexagon,
  buildPentagon,
  buildRing,
  buildRoundedSquare,
  buildSquare,
  buildTriangle,
  POINT_HALO_WIDTH,
} from './pointFrames';
import { addHalo, fillPath, strokePath, type Drawing, type Shape } from './shapes';
import { BLACK, BLUE, NAVY, PURPLE, RED, REPAIR_GREEN, WHITE, YELLOW } from './symbolColors';

const BOX_SIZE = 100;
const DEFAULT_SIZE_PT = 16;
const DARK_PURPLE = '#3F1040';

const DISC = buildCirclePath(41);
const OVAL = scalePath(buildCirclePath(24), 1, 0.48);
const WATER_LETTER = strokePath(buildLetterPath('W', 48), BLUE, 7);

const POINT_SHAPES: Record<PointSymbolCode, Shape[]> = {
  'division-break': addHalo(
    fillPath(mirrorPath('M25 -42L34 -42C11 -16 11 16 34 42L25 42C0 16 0 -16 25 -42Z'), BLACK),
    3,
  ),
  'branch-break': addHalo(
    fillPath(mirrorPath('M7 -41L32 -41L32 -33L15 -33L15 33L32 33L32 41L7 41Z'), BLACK),
    3,
  ),
  'zone-break': addHalo(
    fillPath(
      translatePath(OVAL, 0, -30) + translatePath(OVAL, 0, 30) + 'M-5 -16L5 -16L5 16L-5 16Z',
      BLACK,
    ),
    3,
  ),

  'safety-zone': buildTriangle(
    BLACK,
    strokePath(translatePath(buildLetterPath('S', 42), 0, 13), BLACK, 6.5),
  ),
  hazard: buildTriangle(
    RED,
    fillPath('M-6 -15L6 -15L3.5 18L-3.5 18Z' + buildCirclePath(5.5, 0, 28), BLACK),
  ),
  'hazard-tree': buildTriangle(RED, fillPath(pictograms.CONIFER, BLACK)),

  'aerial-hazard': buildRing(
    PURPLE,
    fillPath(DISC, YELLOW),
    strokePath('M-27 32L0 -37L27 32', PURPLE, 7),
    fillPath(buildCirclePath(11, 0, 21), RED),
  ),
  'airstrip-or-airport': buildRing(PURPLE, fillPath(pictograms.AIRPLANE, PURPLE)),
  'aviation-check-point': buildRing(PURPLE, fillPath(pictograms.CHECK_MARK, PURPLE)),
  'mobile-retardant-base': buildRing(PURPLE, fillPath(buildArcPath(41, 5, 175), RED)),
  helispot: buildRing(PURPLE, fillPath(DISC, PURPLE)),
  helibase: buildRing(PURPLE, strokePath(buildLetterPath('H', 50), PURPLE, 7)),
  'sling-site': buildRing(
    PURPLE,
    fillPath(buildArcPath(41, 23, 157), PURPLE),
    strokePath('M-17 18L0 -38L17 18', PURPLE, 4.5),
  ),
  'unimproved-landing-area': buildRing(PURPLE, strokePath(buildLetterPath('U', 50), PURPLE, 7)),
  'uas-launch-and-recovery': buildRing(
    PURPLE,
    strokePath(pictograms.ROTORS, PURPLE, 6),
    fillPath(buildCirclePath(9), PURPLE),
  ),

  lookout: buildSquare(BLACK, fillPath(pictograms.BINOCULARS, WHITE)),
  'hot-spot-spot-fire': buildRing(RED, fillPath(buildCirclePath(17), RED)),
  'fire-origin': buildRing(RED, strokePath(mirrorPath('M-33 -25L33 25'), RED, 6.5)),

  medical: buildSquare(BLUE, strokePath('M-33 0L33 0M0 -33L0 33', WHITE, 17)),
  'incident-command-post': buildSquare(BLUE, fillPath('M-36 -36L36 -36L-36 36Z', WHITE)),
  'drop-point': buildSquare(BLUE),
  closure: buildSquare(BLUE, strokePath(pictograms.X_MARK, WHITE, 19)),
  camp: buildSquare(BLUE, strokePath(pictograms.TENT, WHITE, 7.5)),
  'staging-area': buildSquare(BLUE, strokePath(buildLetterPath('S', 60), WHITE, 7.5)),

  'dip-site': buildRing(PURPLE, fillPath(pictograms.WAVES, BLUE)),
  'draft-site': buildRing(
    BLACK,
    fillPath(pictograms.WAVES, BLUE),
    strokePath('M-37 -17L1 -17L1 41', BLACK, 10),
  ),
  hydrant: buildRing(
    BLACK,
    fillPath(pictograms.HYDRANT, BLUE),
    strokePath(buildCirclePath(5, 0, -1.5), WHITE, 3),
  ),
  'water-source': buildRing(BLUE, WATER_LETTER),
  'restricted-water-source': buildRing(BLUE, WATER_LETTER, strokePath('M-33 -24L33 24', RED, 7.5)),

  'mobile-weather-unit': buildDiamond(
    strokePath(pictograms.ANEMOMETER_ARMS, WHITE, 4.5),
    fillPath(pictograms.ANEMOMETER_CUPS, WHITE),
  ),
  'internet-access': buildDiamond(
    strokePath(pictograms.WIFI_ARCS, WHITE, 6),
    fillPath(buildCirclePath(6.5, 0, 22), WHITE),
  ),
  repeater: buildDiamond(
    strokePath(mirrorPath(buildArcPath(23, -48, 48)), WHITE, 8),
    fillPath(buildCirclePath(9), WHITE),
  ),

  'value-at-risk': buildHexagon(fillPath(translatePath(pictograms.EXCLAMATION_MARK, 0, -2), WHITE)),
  other: buildHexagon(),
  landmark: buildHexagon(fillPath(buildCirclePath(22), WHITE)),
  gate: buildHexagon(strokePath(pictograms.GATE, WHITE, 5.5)),
  'fire-station': buildHexagon(
    strokePath(buildLetterPath('F', 42), WHITE, 7),
    strokePath(mirrorPath('M13 -25L22 -35M13 25L22 35'), WHITE, 5),
  ),
  bridge: buildHexagon(strokePath(pictograms.BRIDGE_RAILS, WHITE, 6)),

  'repair-point': buildPentagon(),
  'structure-wrap': buildPentagon(fillPath(pictograms.HOUSE, WHITE)),
  'stream-crossing': buildPentagon(strokePath(pictograms.STREAM, WHITE, 7)),
  'road-repair': buildPentagon(
    fillPath(pictograms.ROAD_EDGES, WHITE),
    strokePath(pictograms.ROAD_CENTER_LINE, WHITE, 5.5),
  ),
  'retardant-in-avoidance-area': buildPentagon(
    strokePath(translatePath(scalePath(pictograms.X_MARK, 0.72), 0, 3), WHITE, 17),
  ),
  'resource-location': buildPentagon(fillPath(pictograms.EXCLAMATION_MARK, WHITE)),
  'landing-or-log-deck': buildPentagon(fillPath(pictograms.LOG_DECK, WHITE)),
  'slash-pile': buildPentagon(strokePath(pictograms.SLASH_PILE, WHITE, 6.5)),
  'fence-cut-damaged': buildPentagon(
    fillPath(pictograms.FENCE_PICKETS, WHITE),
    strokePath(pictograms.FENCE_RAILS, WHITE, 4),
  ),
  'invasive-plant': buildPentagon(
    fillPath(pictograms.LEAF, WHITE),
    strokePath(pictograms.LEAF_VEIN, REPAIR_GREEN, 2.5),
  ),
  'dozer-push': buildPentagon(fillPath(pictograms.WEDGE, WHITE)),
  culvert: buildPentagon(strokePath(pictograms.CULVERT_ARCH, WHITE, 7.5)),
  'clean-up-area': buildPentagon(strokePath(pictograms.WASTE_BIN, WHITE, 5)),

  'ir-isolated-heat-source': addHalo(fillPath(buildCirclePath(30), '#EF4136'), POINT_HALO_WIDTH),
  'possible-ir-heat-source': addHalo(
    { path: 'M0 -40L23 0L0 40L-23 0Z', fill: RED, stroke: BLACK, strokeWidth: 4 },
    POINT_HALO_WIDTH,
  ),
  'other-property': buildRoundedSquare(fillPath(buildCirclePath(22), NAVY)),
  pump: buildRoundedSquare(strokePath(buildLetterPath('P', 58), NAVY, 12)),
  'water-tank': buildRoundedSquare(strokePath(pictograms.CYLINDER, NAVY, 5)),
  'strategic-action': buildRing(DARK_PURPLE, fillPath(pictograms.ITALIC_I, DARK_PURPLE)),
};

// The standard allows resizing. Its 40 and 50 pt breaks are reduced and its 10 pt marks enlarged.
const SIZES_PT: Partial<Record<PointSymbolCode, number>> = {
  'division-break': 26,
  'branch-break': 32,
  'zone-break': 32,
  'hazard-tree': 15,
  'uas-launch-and-recovery': 15,
  'hot-spot-spot-fire': 12,
  'fire-origin': 14,
  'dip-site': 18,
  hydrant: 17,
  'water-source': 18,
  'restricted-water-source': 18,
  'mobile-weather-unit': 19,
  'internet-access': 20,
  repeater: 19,
  other: 12,
  'repair-point': 12,
  'ir-isolated-heat-source': 12,
};

export function getPointDrawing(code: PointSymbolCode): Drawing {
  return { width: BOX_SIZE, height: BOX_SIZE, shapes: POINT_SHAPES[code] };
}

/** The side of the drawing's box on a printed map. */
export function getPointSizePt(code: PointSymbolCode): number {
  return SIZES_PT[code] ?? DEFAULT_SIZE_PT;
}
