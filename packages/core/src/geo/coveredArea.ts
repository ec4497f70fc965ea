import type { Position } from '../model/geometry';
import { METERS_PER_DEGREE, normalizeSignedDeg, RADIANS_PER_DEGREE } from './sphere';

/** Bands are merged to stay near this count, which changes a fire's area by under 0.01%. */
const MAX_INTERSECTION_COUNT = 100_000;
const MIN_BAND_COUNT = 16;

interface RingState {
  /** 1 for an outer ring and -1 for a hole. */
  weight: number;
  windingNumber: number;
}

/** A band of latitude, with the segments that intersect its middle parallel. */
interface Band {
  lat: number;
  heightDeg: number;
  intersections: { lon: number; direction: number; ring: RingState }[];
}

function getMinBandHeightDeg(rings: Position[][], extentDeg: number): number {
  let traversedDeg = 0;
  for (const ring of rings) {
    ring.forEach((to, index) => {
      traversedDeg += Math.abs(to[1] - (ring[index - 1] ?? to)[1]);
    });
  }
  return Math.min(traversedDeg / MAX_INTERSECTION_COUNT, extentDeg / MIN_BAND_COUNT);
}

/** From south to north. Width is linear between two vertices or crossings, so its middle is its mean. */
function buildBands(rings: Position[][], crossingLatitudes: number[]): Band[] {
  const vertexLatitudes = rings.flatMap((ring) => ring.map((position) => position[1]));
  const latitudes = new Float64Array(vertexLatitudes.concat(crossingLatitudes)).sort();
  let south = latitudes[0] ?? 0;
  const minHeightDeg = getMinBandHeightDeg(rings, (latitudes[latitudes.length - 1] ?? 0) - south);

  const bands: Band[] = [];
  latitudes.forEach((north, index) => {
    const nextLat = latitudes[index + 1] ?? Infinity;
    if (north === south || nextLat - south < minHeightDeg) return;
    bands.push({ lat: (south + north) / 2, heightDeg: north - south, intersections: [] });
    south = north;
  });
  return bands;
}

function addIntersections(
  bands: Band[],
  positions: Position[],
  weight: number,
  originLon: number,
): void {
  const ring: RingState = { weight, windingNumber: 0 };
  const startLat = positions[0]?.[1] ?? 0;
  // The index of the first band to the north of the current vertex.
  let bandIndex = bands.findLastIndex((band) => band.lat <= startLat) + 1;

  positions.forEach((to, index) => {
    const from = positions[index - 1] ?? to;
    const direction = to[1] > from[1] ? 1 : -1;
    const indexOffset = Math.min(0, direction);
    let band = bands[bandIndex + indexOffset];
    while (band && band.lat > from[1] !== band.lat > to[1]) {
      const fraction = (band.lat - from[1]) / (to[1] - from[1]);
      const lon =
        normalizeSignedDeg(from[0] - originLon) + fraction * normalizeSignedDeg(to[0] - from[0]);
      band.intersections.push({ lon, direction, ring });
      bandIndex += direction;
      band = bands[bandIndex + indexOffset];
    }
  });
}

function getCoveredWidthDeg({ intersections }: Band): number {
  let widthDeg = 0;
  let previousLon = 0;
  let totalWeight = 0;
  for (const { lon, direction, ring } of intersections.sort((a, b) => a.lon - b.lon)) {
    if (totalWeight > 0) widthDeg += lon - previousLon;
    if (ring.windingNumber === 0) totalWeight += ring.weight;
    ring.windingNumber += direction;
    if (ring.windingNumber === 0) totalWeight -= ring.weight;
    previousLon = lon;
  }
  return widthDeg;
}

/**
 * The area of the union of `polygons` under the nonzero winding rule, by scanline integration.
 * `crossingLatitudes` are those at which their rings cross.
 */
export function getCoveredAreaM2(polygons: Position[][][], crossingLatitudes: number[]): number {
  const bands = buildBands(polygons.flat(), crossingLatitudes);
  const originLon = polygons[0]?.[0]?.[0]?.[0] ?? 0;
  for (const rings of polygons) {
    rings.forEach((ring, index) => addIntersections(bands, ring, index === 0 ? 1 : -1, originLon));
  }

  let areaDeg2 = 0;
  for (const band of bands) {
    areaDeg2 += getCoveredWidthDeg(band) * Math.cos(band.lat * RADIANS_PER_DEGREE) * band.heightDeg;
  }
  return areaDeg2 * METERS_PER_DEGREE ** 2;
}
