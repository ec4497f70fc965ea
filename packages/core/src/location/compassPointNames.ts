const NAMES_BY_COMPASS_POINT: Record<string, string> = {
  N: 'North',
  NE: 'Northeast',
  E: 'East',
  SE: 'Southeast',
  S: 'South',
  SW: 'Southwest',
  W: 'West',
  NW: 'Northwest',
};

export const NAMED_COMPASS_POINTS = Object.keys(NAMES_BY_COMPASS_POINT);

/** The spoken form of a compass point: "Northeast" for "NE". */
export function getCompassPointName(compassPoint: string): string {
  return NAMES_BY_COMPASS_POINT[compassPoint] ?? compassPoint;
}
