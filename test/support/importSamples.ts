import type { Position } from '@wildland/core/model/geometry';

export function buildWaypointsGpx(waypointCount: number) {
  const waypoints = Array.from(
    { length: waypointCount },
    (_, index) =>
      `<wpt lat="${37.7 + index / 1000}" lon="-119.5"><name>Spot ${index + 1}</name></wpt>`,
  );
  return `<gpx version="1.1">${waypoints.join('')}</gpx>`;
}

export function buildGeoJson(...features: [geometry: object | null, properties: object][]) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(([geometry, properties]) => ({ type: 'Feature', geometry, properties })),
  });
}

export const PERIMETER_CENTER: Position = [-119.55, 37.75];

/** The perimeter is 0.1° square: R² × Δλ × (sin 37.8° − sin 37.7°) = 97.76 km². */
export const PERIMETER_AREA_TEXT = '24,158 ac';

export const PERIMETER_GEOJSON = buildGeoJson([
  {
    type: 'Polygon',
    coordinates: [
      [
        [-119.6, 37.7],
        [-119.5, 37.7],
        [-119.5, 37.8],
        [-119.6, 37.8],
        [-119.6, 37.7],
      ],
    ],
  },
  { incid_name: 'RIDGE' },
]);
