import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import {
  EXPORT_FORMATS,
  type ExportedFeature,
  type ExportFormat,
} from '@wildland/core/formats/export/exportDocument';
import { exportFeatures } from '@wildland/core/formats/export/exportFeatures';
import { orientGeometry } from '@wildland/core/formats/ringOrientation';
import { getPaths, getPolygons, type Geometry } from '@wildland/core/model/geometry';
import { systemClock } from '@wildland/core/time/clock';
import { importFile } from './importFile';
import { reportChecks } from './reportChecks';

const TOLERANCE_DEG = 1e-9;

interface NamedGeometry {
  name: string;
  geometry: Geometry;
}

interface GdalFeature {
  properties: Record<string, string | null>;
  geometry: Geometry;
}

function readWithGdal(path: string, format: ExportFormat): NamedGeometry[] {
  const layerArguments = format === 'gpx' ? [['waypoints'], ['tracks']] : [[]];
  return layerArguments.flatMap((layer) => {
    const json = execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', path, ...layer], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    const { features } = JSON.parse(json) as { features: GdalFeature[] };
    return features.map(({ properties, geometry }) => ({
      name: (format === 'geojson' ? properties.Label : (properties.Name ?? properties.name)) ?? '',
      geometry,
    }));
  });
}

/** GeoJSON fixes the ring direction. GPX lists waypoints first and has rings as lines. */
function getExpectedFeatures(features: NamedGeometry[], format: ExportFormat): NamedGeometry[] {
  if (format === 'geojson') {
    return features.map(({ name, geometry }) => ({ name, geometry: orientGeometry(geometry) }));
  }
  if (format !== 'gpx') return features;
  const tracks = features
    .filter(({ geometry }) => geometry.type !== 'Point')
    .map(({ name, geometry }): NamedGeometry => ({
      name,
      geometry: { type: 'MultiLineString', coordinates: getPaths(geometry) },
    }));
  return [...features.filter(({ geometry }) => geometry.type === 'Point'), ...tracks];
}

/** The ring and vertex counts, followed by every longitude and latitude. */
function flattenGeometry(geometry: Geometry): number[] {
  const paths = getPaths(geometry);
  const counts = [...getPolygons(geometry), ...paths].map(({ length }) => length);
  return counts.concat(paths.flat().flatMap((position) => position.slice(0, 2)));
}

function isSameFeature(expected: NamedGeometry, actual: NamedGeometry | undefined): boolean {
  if (actual?.name !== expected.name) return false;
  const actualValues = flattenGeometry(actual.geometry);
  return flattenGeometry(expected.geometry).every(
    (value, index) => Math.abs(value - (actualValues[index] ?? NaN)) < TOLERANCE_DEG,
  );
}

async function checkExport(features: ExportedFeature[], format: ExportFormat): Promise<string[]> {
  const directory = mkdtempSync(join(tmpdir(), 'export-check-'));
  try {
    const path = join(directory, `export.${format}`);
    writeFileSync(
      path,
      await exportFeatures({ incident: null, features }, format, { clock: systemClock }),
    );
    const actualFeatures = readWithGdal(path, format);
    if (actualFeatures.length !== features.length) {
      return [`GDAL read ${actualFeatures.length} features, expected ${features.length}`];
    }
    const index = getExpectedFeatures(features, format).findIndex(
      (expected, featureIndex) => !isSameFeature(expected, actualFeatures[featureIndex]),
    );
    return index === -1 ? [] : [`GDAL read another name or geometry for feature ${index}`];
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run check:exports -- FILE...');
  process.exit(2);
}
const failuresByCheck = new Map<string, string[]>();
for (const path of paths) {
  const outcome = await importFile(path);
  if (outcome.type !== 'features') throw new Error(`${path} has no features to export.`);
  const features = outcome.candidates.map(({ feature }) => ({
    ...feature,
    updatedAt: 0,
  }));
  for (const format of EXPORT_FORMATS) {
    failuresByCheck.set(`${basename(path)} as ${format}`, await checkExport(features, format));
  }
}
reportChecks(failuresByCheck);
