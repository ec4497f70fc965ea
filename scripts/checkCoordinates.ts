import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { getDistanceM } from '@wildland/core/geo/sphere';

const TOLERANCE_M = 1;

interface ReferencePoint {
  lat: number;
  lon: number;
  utm: { zone: number; band: string; easting: number; northing: number };
  mgrs: string;
  usng: string;
}

type Inspection = { lat: number; lon: number; utm: string; usng: string } | { error: string };

function inspectLines(lines: string[]): Inspection[] {
  const output = execFileSync('npm', ['run', '-s', 'inspect:coordinates'], {
    input: lines.join('\n'),
    encoding: 'utf8',
  });
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Inspection);
}

function formatUtm({ utm }: ReferencePoint): string {
  return `${utm.zone}${utm.band} ${Math.round(utm.easting)}E ${Math.round(utm.northing)}N`;
}

function isNearPoint(inspection: Inspection | undefined, point: ReferencePoint): boolean {
  if (!inspection || 'error' in inspection) return false;
  return getDistanceM([inspection.lon, inspection.lat], [point.lon, point.lat]) <= TOLERANCE_M;
}

function hasGridReferences(inspection: Inspection | undefined, point: ReferencePoint): boolean {
  if (!inspection || 'error' in inspection) return false;
  const [zone, easting = '', northing = ''] = inspection.utm.split(' ');
  const errorM = Math.hypot(
    parseFloat(easting) - point.utm.easting,
    parseFloat(northing) - point.utm.northing,
  );
  return (
    inspection.usng === point.usng &&
    zone === `${point.utm.zone}${point.utm.band}` &&
    errorM <= TOLERANCE_M
  );
}

const [referencePath] = process.argv.slice(2);
if (!referencePath) {
  console.error('Usage: npm run check:coordinates -- COORDINATES_JSON');
  process.exit(2);
}

const { points } = JSON.parse(readFileSync(referencePath, 'utf8')) as { points: ReferencePoint[] };
const cases = points.flatMap((point) => [
  { point, text: `${point.lat}, ${point.lon}`, isCorrect: hasGridReferences },
  { point, text: formatUtm(point), isCorrect: isNearPoint },
  { point, text: point.usng, isCorrect: isNearPoint },
  { point, text: point.mgrs, isCorrect: isNearPoint },
]);
const inspections = inspectLines(cases.map(({ text }) => text));
const failures = cases.flatMap(({ point, text, isCorrect }, index) =>
  isCorrect(inspections[index], point) ? [] : [`${text}: ${JSON.stringify(inspections[index])}`],
);

for (const failure of failures) console.error(failure);
console.log(`${cases.length - failures.length} of ${cases.length} conversions agree.`);
process.exitCode = failures.length > 0 ? 1 : 0;
