import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { projectPosition } from '@wildland/core/geo/mercator';
import type { Position } from '@wildland/core/model/geometry';
import type { Point } from '@wildland/core/pdf/affine';
import { getBoxCorners } from '@wildland/core/pdf/pageGeometry';
import { createPageProjection } from '@wildland/core/pdf/pageProjection';
import { readPdfMap } from '@wildland/core/pdf/readPdfMap';
import { composeMap } from '@wildland/core/print/composeMap';
import { getPrintLayout, PAPER_IDS } from '@wildland/core/print/pageSetup';
import { getPrintArea } from '@wildland/core/print/printArea';
import type { PrintJob } from '@wildland/core/print/printJob';
import { buildPrintJob } from '@wildland/core/print/testing/printFixtures';
import { systemClock } from '@wildland/core/time/clock';
import { reportChecks } from './formats/reportChecks';

const MAX_ERROR_PT = 1;

const VARIANTS: Partial<PrintJob>[] = [
  { title: 'California', orientation: 'landscape', center: [-119.5, 37.7], scale: 24_000 },
  { title: 'Alaska', orientation: 'portrait', center: [-147.7, 64.8], scale: 500_000 },
  { title: 'Victoria', orientation: 'portrait', center: [146.5, -37.2], scale: 6000 },
];

/** The page's corners, counterclockwise from the top left. */
function readGdalCorners(path: string): Position[] {
  const output = execFileSync('gdalinfo', ['-json', '-oo', 'DPI=720', path], { encoding: 'utf8' });
  const report = JSON.parse(output) as { wgs84Extent?: { coordinates: Position[][] } };
  return report.wgs84Extent?.coordinates[0] ?? [];
}

async function checkJob(job: PrintJob, path: string): Promise<string[]> {
  const { bytes } = await composeMap(job, { clock: systemClock });
  writeFileSync(path, bytes);
  const pdfMap = await readPdfMap(bytes);
  if (!pdfMap.ok) return [pdfMap.error.kind];

  const { page, frame } = getPrintLayout(job);
  const area = getPrintArea(frame, job.center, job.scale);
  const corners = getBoxCorners([0, 0, page.width, page.height]);
  const positionsByReader = {
    gdalinfo: readGdalCorners(path),
    readPdfMap: pdfMap.value.pages.flatMap((pdfPage) =>
      corners.map(([x, y]) => createPageProjection(pdfPage).toPosition([x, page.height - y])),
    ),
  };

  function getErrorPt([x, y]: Point, position: Position = [NaN, NaN]): number {
    const [drawnX, drawnY] = area.toPagePoint(projectPosition(position));
    return Math.hypot(drawnX - x, drawnY - y);
  }

  return Object.entries(positionsByReader).flatMap(([reader, positions]) => {
    const errorPt = Math.max(
      ...corners.map((corner, index) => getErrorPt(corner, positions[index])),
    );
    const summary = `${reader} is off by ${errorPt.toFixed(3)} pt`;
    console.log(`${job.title} on ${job.paperId}: ${summary}`);
    return errorPt <= MAX_ERROR_PT ? [] : summary;
  });
}

const directory = mkdtempSync(join(tmpdir(), 'wildland-print-'));
try {
  const failuresByCheck = new Map<string, string[]>();
  for (const job of PAPER_IDS.flatMap((paperId) =>
    VARIANTS.map((variant) => buildPrintJob({ ...variant, paperId })),
  )) {
    failuresByCheck.set(
      `${job.title} on ${job.paperId}`,
      await checkJob(job, join(directory, 'map.pdf')),
    );
  }
  reportChecks(failuresByCheck);
} finally {
  rmSync(directory, { recursive: true });
}
