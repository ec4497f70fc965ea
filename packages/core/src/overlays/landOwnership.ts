import { containsPosition } from '../geo/nearestPoint';
import { containsPoint } from '../geo/rectangles';
import type { Bounds, Geometry, Position } from '../model/geometry';

/** The colors in which the Bureau of Land Management draws each surface management agency. */
export const PUBLIC_LAND_CLASSES = [
  { label: 'Forest Service', color: '#CCEBC5' },
  { label: 'BLM', color: '#FEE679' },
  { label: 'Park Service', color: '#CABDDC' },
  { label: 'Fish and Wildlife', color: '#7FCCA7' },
  { label: 'Tribal', color: '#FDB46C' },
  { label: 'Military', color: '#FBB4CE' },
  { label: 'Reclamation', color: '#FFFFB3' },
  { label: 'Other federal', color: '#E4C49F' },
  { label: 'State', color: '#B3E3EE' },
  { label: 'Local', color: '#8FB5BE' },
];

const ALASKA_LAND_CLASSES = [
  ...PUBLIC_LAND_CLASSES,
  { label: 'Alaska Native lands', color: '#CF8C4B' },
  { label: 'Native allotment', color: '#895A44' },
];

export const PRIVATE_LAND_CLASS = { label: 'Private or unknown', color: '#5B6B8C' };

// prettier-ignore
const CONTIGUOUS_STATES: Position[] = [
  [-126, 48.5], [-123.3, 48.25], [-123.1, 49], [-95.15, 49], [-94.7, 48.75], [-91.5, 48.05],
  [-88.4, 48.3], [-84.4, 46.5], [-82.5, 45.3], [-82.4, 43], [-83.1, 42.3], [-82.7, 41.7],
  [-78.95, 42.85], [-79.2, 43.45], [-76.8, 43.6], [-76.3, 44.2], [-74.9, 45], [-71.5, 45],
  [-70.3, 45.9], [-69.2, 47.45], [-67.8, 47.1], [-67.8, 45.7], [-66.7, 44.6], [-69, 40],
  [-80, 24], [-97.15, 25.9], [-99.1, 26.4], [-99.5, 27.45], [-101.4, 29.75], [-102.6, 29.75],
  [-103.2, 28.95], [-104.5, 29.6], [-104.9, 30.6], [-106.5, 31.75], [-108.2, 31.78],
  [-108.2, 31.33], [-111.07, 31.33], [-114.8, 32.49], [-114.7, 32.72], [-119, 32.4], [-126, 39],
  [-126, 48.5],
];

// prettier-ignore
const ALASKA: Position[] = [
  [-141, 72], [-141, 60.3], [-139.1, 60.35], [-137.5, 58.9], [-135.5, 59.8], [-133.4, 58.4],
  [-131.8, 56.6], [-130, 56], [-130.3, 54.7], [-134, 54.5], [-180, 50], [-180, 58], [-169, 65.5],
  [-169, 72], [-141, 72],
];

const MAINLAND: Geometry = { type: 'MultiPolygon', coordinates: [[CONTIGUOUS_STATES], [ALASKA]] };
const HAWAII: Bounds = [-161, 18.5, -154.5, 22.5];
const PUERTO_RICO: Bounds = [-68, 17.6, -64.7, 18.6];

/** Follows the land borders to about 30 km, which is enough to explain an empty overlay. */
export function isInUnitedStates(position: Position): boolean {
  return (
    containsPosition(MAINLAND, position) ||
    [HAWAII, PUERTO_RICO].some((bounds) => containsPoint(bounds, position))
  );
}

/** The classes that the public land overlay can show around `position`. */
export function getPublicLandClasses(position: Position): typeof PUBLIC_LAND_CLASSES {
  return containsPosition({ type: 'Polygon', coordinates: [ALASKA] }, position)
    ? ALASKA_LAND_CLASSES
    : PUBLIC_LAND_CLASSES;
}
