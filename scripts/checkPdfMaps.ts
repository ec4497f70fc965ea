import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDistanceM } from '@wildland/core/geo/sphere';
import type { Point } from '@wildland/core/pdf/affine';
import { getOutlineBox } from '@wildland/core/pdf/pageGeometry';
import { createPageProjection } from '@wildland/core/pdf/pageProjection';
import { readPdfMap } from '@wildland/core/pdf/readPdfMap';
import { reportChecks } from './formats/reportChecks';

// GDAL writes a sheet with known corners in each system and encoding, and the app reads it.

const MAX_ERROR_M = 5;
const SHEET_SIZE_DEG = 0.125;
const BLANK_RASTER =
  '<VRTDataset rasterXSize="200" rasterYSize="250"><VRTRasterBand dataType="Byte"/></VRTDataset>';
const ENCODINGS = ['ISO32000', 'OGC_BP'];

const SHEETS: { name: string; crs: string; northwest: Point }[] = [
  { name: 'NAD83 UTM', crs: 'EPSG:26911', northwest: [-119.5, 37.7] },
  { name: 'NAD83 UTM with heights', crs: 'EPSG:26911+5703', northwest: [-119.5, 37.7] },
  { name: 'NAD27 UTM', crs: 'EPSG:26711', northwest: [-119.5, 37.7] },
  { name: 'NAD27 geographic', crs: 'EPSG:4267', northwest: [-119.5, 37.7] },
  { name: 'NAD27 polyconic', crs: '+proj=poly +lon_0=-112 +datum=NAD27', northwest: [-112, 36] },
  { name: 'State Plane in survey feet', crs: 'EPSG:2227', northwest: [-120.5, 37.7] },
  { name: 'State Plane oblique Mercator', crs: 'EPSG:26931', northwest: [-134, 58] },
  { name: 'Alaska Albers', crs: 'EPSG:3338', northwest: [-147, 64] },
  { name: 'Web Mercator', crs: 'EPSG:3857', northwest: [-119.5, 37.7] },
  { name: 'Map Grid of Australia', crs: 'EPSG:28355', northwest: [146, -37] },
];

function projectWithGdal(crs: string, position: Point): string[] {
  const args = ['-s_srs', 'EPSG:4326', '-t_srs', crs, '-output_xy'];
  const output = execFileSync('gdaltransform', args, {
    encoding: 'utf8',
    input: position.join(' '),
  });
  return output.trim().split(' ');
}

async function compareCorners(path: string, northwest: Point, southeast: Point): Promise<string[]> {
  const pdfMap = await readPdfMap(new Uint8Array(readFileSync(path)));
  if (!pdfMap.ok) return [pdfMap.error.kind];
  return pdfMap.value.pages.flatMap((page) => {
    const { toPosition } = createPageProjection(page);
    const [left, bottom, right, top] = getOutlineBox(page.outline);
    const errorM = Math.max(
      getDistanceM(toPosition([left, top]), northwest),
      getDistanceM(toPosition([right, bottom]), southeast),
    );
    return errorM <= MAX_ERROR_M ? [] : `a corner is ${errorM.toFixed(1)} m off`;
  });
}

const directory = mkdtempSync(join(tmpdir(), 'wildland-pdf-'));
try {
  const path = join(directory, 'map.pdf');
  const failuresByCheck = new Map<string, string[]>();
  for (const { name, crs, northwest } of SHEETS) {
    const southeast: Point = [northwest[0] + SHEET_SIZE_DEG, northwest[1] - SHEET_SIZE_DEG];
    const corners = [northwest, southeast].flatMap((corner) => projectWithGdal(crs, corner));
    for (const encoding of ENCODINGS) {
      const args = ['-a_srs', crs, '-a_ullr', ...corners, '-co', `GEO_ENCODING=${encoding}`];
      execFileSync('gdal_translate', [...args, '-co', 'MARGIN=20', BLANK_RASTER, path], {
        stdio: 'pipe',
      });
      failuresByCheck.set(
        `${name} in ${encoding}`,
        await compareCorners(path, northwest, southeast),
      );
    }
  }
  reportChecks(failuresByCheck);
} finally {
  rmSync(directory, { recursive: true });
}
