import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { featureFieldsSchema, type FeatureFields } from '@wildland/core/model/feature';
import * as v from 'valibot';
import { comparePdfMap, type ExpectedPdfMap } from './comparePdfMap';
import { summarizeGeometries, type GeometrySummary } from './geometrySummary';
import { importFile, type ImportOutcome } from './importFile';
import { reportChecks } from './reportChecks';

const BBOX_TOLERANCE_DEG = 0.00005;
const RELATIVE_TOLERANCES = [
  ['pointCount', 0],
  ['lineCount', 0],
  ['polygonCount', 0],
  ['holeCount', 0],
  ['totalLengthM', 0.001],
  ['totalAreaM2', 0.001],
] as const;

interface ExpectedFeatures extends GeometrySummary {
  sampleNames: string[];
}

type ExpectedEntry = ExpectedFeatures | ExpectedPdfMap | { refusal: string };

function compareFeatures(features: FeatureFields[], expected: ExpectedFeatures): string[] {
  const actual = summarizeGeometries(features);
  const failures = RELATIVE_TOLERANCES.filter(
    ([key, tolerance]) => !(Math.abs(actual[key] - expected[key]) <= expected[key] * tolerance),
  ).map(([key]) => `${key} is ${actual[key]}, expected ${expected[key]}`);

  const isBboxClose = expected.bbox.every(
    (value, index) => Math.abs(value - (actual.bbox[index] ?? NaN)) <= BBOX_TOLERANCE_DEG,
  );
  if (!isBboxClose)
    failures.push(`bbox is ${actual.bbox.join()}, expected ${expected.bbox.join()}`);

  for (const name of expected.sampleNames) {
    if (!features.some((feature) => feature.name === name))
      failures.push(`no feature is named "${name}"`);
  }
  if (!features.every((feature) => v.is(featureFieldsSchema, feature))) {
    failures.push('a feature does not satisfy featureFieldsSchema');
  }
  return failures;
}

function compareOutcome(outcome: ImportOutcome, expected: ExpectedEntry): string[] {
  if (outcome.type === 'error') {
    const isExpected = 'refusal' in expected && expected.refusal === outcome.code;
    return isExpected ? [] : [`refused as ${outcome.code}: ${outcome.message}`];
  }
  if (outcome.type === 'features' && 'bbox' in expected) {
    return compareFeatures(
      outcome.candidates.map(({ feature }) => feature),
      expected,
    );
  }
  if (outcome.type === 'pdf' && 'controlPoints' in expected) {
    return comparePdfMap(outcome.pdfMap, expected);
  }
  return [`imported as ${outcome.type}, expected ${JSON.stringify(expected)}`];
}

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) {
  console.error('Usage: npm run test:corpus -- CORPUS_DIRECTORY');
  process.exit(2);
}
const expectedJson = await readFile(join(corpusDirectory, 'expected.json'), 'utf8');
const expectedByPath = JSON.parse(expectedJson) as Record<string, ExpectedEntry>;
const failuresByPath = new Map<string, string[]>();
for (const [path, expected] of Object.entries(expectedByPath)) {
  failuresByPath.set(path, compareOutcome(await importFile(join(corpusDirectory, path)), expected));
}
reportChecks(failuresByPath);
