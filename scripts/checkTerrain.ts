import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getMetersPerMercatorUnit, unprojectPoint } from '@wildland/core/geo/mercator';
import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';
import { ElevationSampler } from '@wildland/core/terrain/ElevationSampler';
import { samplePointTerrain } from '@wildland/core/terrain/pointTerrain';
import { formatTilePath } from '@wildland/core/tiles/tileCoordinates';
import * as v from 'valibot';

// Compares the app's elevation, slope and aspect with GDAL's at random pixel centers.

const POINT_COUNT = 1000;
const MIN_PASSING_SHARE = 0.95;
const EDGE_MARGIN_PX = 3;

const rasterInfoSchema = v.object({
  size: v.tuple([v.number(), v.number()]),
  geoTransform: v.tuple([v.number(), v.number(), v.number(), v.number()]),
});

function runGdal(command: string, args: string[], input?: string): string {
  return execFileSync(command, args, { encoding: 'utf8', input });
}

function choosePixelCenters(demPath: string): Position[] {
  const info = v.parse(rasterInfoSchema, JSON.parse(runGdal('gdalinfo', ['-json', demPath])));
  const [leftM, pixelSizeM, , topM] = info.geoTransform;
  const innerSizePx = Math.min(...info.size) - 2 * EDGE_MARGIN_PX;
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const hash = createHash('sha256').update(String(index)).digest();
    const column = EDGE_MARGIN_PX + (hash.readUInt32BE(0) % innerSizePx);
    const row = EDGE_MARGIN_PX + (hash.readUInt32BE(4) % innerSizePx);
    return unprojectPoint({
      x: 0.5 + (leftM + (column + 0.5) * pixelSizeM) / getMetersPerMercatorUnit(0),
      y: 0.5 - (topM - (row + 0.5) * pixelSizeM) / getMetersPerMercatorUnit(0),
    });
  });
}

function readRaster(path: string, positions: Position[]): number[] {
  const input = positions.map((position) => `${position.join(' ')}\n`).join('');
  return runGdal('gdallocationinfo', ['-valonly', '-wgs84', path], input)
    .trim()
    .split('\n')
    .map(Number);
}

function readDerivedRaster(gdaldemArgs: string[], positions: Position[]): number[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'wildland-terrain-'));
  const outputPath = join(outputDirectory, 'output.tif');
  try {
    runGdal('gdaldem', [...gdaldemArgs, outputPath, '-q']);
    return readRaster(outputPath, positions);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Prints how many of `errors` are within `tolerance`, and returns whether enough are. */
function reportErrors(name: string, errors: number[], tolerance: number): boolean {
  const magnitudes = errors.map(Math.abs);
  const passingCount = magnitudes.filter((magnitude) => magnitude <= tolerance).length;
  const maxError = Math.max(...magnitudes).toFixed(2);
  console.log(
    `${name}: ${passingCount} of ${errors.length} within ${tolerance}, largest error ${maxError}`,
  );
  return errors.length > 0 && passingCount >= MIN_PASSING_SHARE * errors.length;
}

const terrainDirectory = process.argv[2];
if (terrainDirectory === undefined) {
  console.error('Usage: npm run -s check:terrain -- DIRECTORY (with dem.tif and terrarium/)');
  process.exit(2);
}

const demPath = join(terrainDirectory, 'dem.tif');
const positions = choosePixelCenters(demPath);
const sampler = new ElevationSampler(async (tile) => {
  const path = join(terrainDirectory, 'terrarium', `${formatTilePath(tile)}.png`);
  return existsSync(path) ? readFile(path) : null;
});
const samples = await Promise.all(
  positions.map((position) => samplePointTerrain(sampler, position)),
);

// The raster is in Web Mercator, where a meter covers cos(latitude) meters of ground.
const meanLat = positions.reduce((sum, [, lat]) => sum + lat, 0) / positions.length;
const groundScale = String(Math.cos(meanLat * RADIANS_PER_DEGREE));
const elevationErrors = readRaster(demPath, positions).map(
  (expected, index) => (samples[index]?.elevationM ?? NaN) - expected,
);
const slopeErrors = readDerivedRaster(['slope', '-s', groundScale, demPath], positions).map(
  (expected, index) => (samples[index]?.slopeDeg ?? NaN) - expected,
);
const aspectErrors = readDerivedRaster(['aspect', demPath], positions).flatMap(
  (expected, index) => {
    const aspectDeg = samples[index]?.aspectDeg ?? null;
    return aspectDeg === null ? [] : [normalizeSignedDeg(aspectDeg - expected)];
  },
);

const outcomes = [
  reportErrors('Elevation (m)', elevationErrors, 2),
  reportErrors('Slope (degrees)', slopeErrors, 2),
  reportErrors('Aspect (degrees)', aspectErrors, 5),
];
const failedCount = outcomes.filter((hasPassed) => !hasPassed).length;
console.log(`${outcomes.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
