import { VectorTile } from '@mapbox/vector-tile';
import { unprojectPoint } from '@wildland/core/geo/mercator';
import type { Position } from '@wildland/core/model/geometry';
import { createSuccess } from '@wildland/core/result';
import { CONTOUR_SOURCE_LAYER } from '@wildland/core/terrain/contourIntervals';
import {
  buildElevationTile,
  buildPlane,
  type ElevationFunction,
} from '@wildland/core/testing/elevationTiles';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import Pbf from 'pbf';
import sharp from 'sharp';
import { assert, expect, test } from 'vitest';
import { ElevationReader } from '../ElevationReader';
import { renderContourTile, traceContours, VECTOR_TILE_EXTENT } from './contourTile';
import { getSourceWindow } from './elevationGrid';
import { renderHillshade, renderSlope } from './reliefOverlays';
import { computeStreamCoverage, getDrainageWindow } from './streams';
import { IMAGE_SIZE_PX } from './surface';

const TILE = { z: 14, x: 2751, y: 6335 };
const EAST_TILE = { ...TILE, x: TILE.x + 1 };
const CENTER = unprojectPoint({ x: (TILE.x + 0.5) / 2 ** 14, y: (TILE.y + 0.5) / 2 ** 14 });

async function readGrid(getElevationM: ElevationFunction, window = getSourceWindow(TILE)) {
  const reader = new ElevationReader(async (tile) =>
    createSuccess(await buildElevationTile(tile, getElevationM)),
  );
  const grid = await reader.readGrid(window);
  assert(grid.ok);
  return grid.value;
}

/** A valley through the middle of `TILE` that drains to the east. */
function getValleyElevationM([lon, lat]: Position) {
  return buildPlane(CENTER, { eastGrade: -0.05, northGrade: 0.4 })([
    lon,
    CENTER[1] + Math.abs(lat - CENTER[1]),
  ]);
}

async function listColors(png: Uint8Array) {
  const pixels = await sharp(png).ensureAlpha().raw().toBuffer();
  return [...new Set(pixels.toString('hex').toUpperCase().match(/.{8}/g))];
}

test.each([
  [0.25, '00000000'],
  [0.26, 'FFE14DFF'],
  [0.55, 'CC7400FF'],
  [0.56, '8A2BC2FF'],
  [0.76, '101018FF'],
])('a grade of %d has the slope color %s up to the tile’s edges', async (eastGrade, expected) => {
  const grid = await readGrid(buildPlane(CENTER, { eastGrade }));

  expect(await listColors(await renderSlope(TILE, grid))).toEqual([expected]);
});

test('hillshade darkens a southeast slope evenly up to the tile’s edges', async () => {
  const grid = await readGrid(buildPlane(CENTER, { eastGrade: -0.4, northGrade: 0.4 }));

  expect(await listColors(await renderHillshade(TILE, grid))).toEqual(['0000007C']);
});

test('hillshade leaves a northwest slope clear', async () => {
  const grid = await readGrid(buildPlane(CENTER, { eastGrade: 0.4, northGrade: -0.4 }));

  expect(await listColors(await renderHillshade(TILE, grid))).toEqual(['00000000']);
});

test.each([
  ['us', ['6,400 ft', '6,600 ft', '6,800 ft']],
  ['metric', ['1,950 m', '2,000 m', '2,050 m']],
] as const)('index contours in %s units are %o', async (unitSystem, expectedLabels) => {
  const grid = await readGrid(buildPlane(CENTER, { northGrade: 0.1 }));

  const layer = new VectorTile(new Pbf(renderContourTile(TILE, grid, unitSystem))).layers[
    CONTOUR_SOURCE_LAYER
  ];

  const contours = Array.from(
    { length: layer.length },
    (_, index) => layer.feature(index).properties,
  );
  expect(contours.filter(({ isIndex }) => isIndex).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});

test('a contour runs where the ground has its elevation', async () => {
  const grid = await readGrid(buildPlane(CENTER, { northGrade: 0.1 }));

  const contour = traceContours(TILE, grid, 'metric').find(({ tags }) => tags?.label === '2,000 m');

  assert(contour?.type === 2);
  expect(new Set(contour.geometry.flat().map(([, y]) => y))).toEqual(
    new Set([VECTOR_TILE_EXTENT / 2]),
  );
});

test('contours meet at the edge between two tiles', async () => {
  async function listCrossings(tile: Tile, edgeX: number) {
    const contours = traceContours(
      tile,
      await readGrid(getValleyElevationM, getSourceWindow(tile)),
      'us',
    );
    const points = contours.flatMap((contour) =>
      contour.type === 2 ? contour.geometry.flat() : [],
    );
    return points
      .filter(([x]) => x === edgeX)
      .map(([, y]) => y)
      .sort();
  }

  const crossings = await listCrossings(TILE, VECTOR_TILE_EXTENT);

  expect(crossings.length).toBeGreaterThan(10);
  expect(await listCrossings(EAST_TILE, 0)).toEqual(crossings);
});

test('a stream continues across the edge between two tiles', async () => {
  async function listStreamRows(tile: Tile, column: number) {
    const coverage = computeStreamCoverage(
      await readGrid(getValleyElevationM, getDrainageWindow(tile)),
    );
    const rows = Array.from({ length: IMAGE_SIZE_PX }, (_, row) => row);
    return rows.filter((row) => coverage[row * IMAGE_SIZE_PX + column] > 0.5);
  }

  const streamRows = await listStreamRows(TILE, IMAGE_SIZE_PX - 1);

  expect(Math.abs(streamRows[0] - IMAGE_SIZE_PX / 2)).toBeLessThan(8);
  expect(await listStreamRows(EAST_TILE, 0)).toEqual(streamRows);
});

test('draws no stream on level ground', async () => {
  const coverage = computeStreamCoverage(await readGrid(() => 1900, getDrainageWindow(TILE)));

  expect(new Set(coverage)).toEqual(new Set([0]));
});
