import { resolve } from 'node:path';
import { getFeatureKind, type FeatureFields } from '@wildland/core/model/feature';
import { inspectPdfMap } from '@wildland/core/pdf/inspectPdfMap';
import { importFile, type ImportOutcome } from './importFile';

function toGeoJsonFeature(feature: FeatureFields): object {
  const { geometry, name, notes, symbolCode, color } = feature;
  const properties = { name, notes, kind: getFeatureKind(feature), symbolCode, color };
  return { type: 'Feature', geometry, properties };
}

function describeOutcome(outcome: ImportOutcome): object {
  switch (outcome.type) {
    case 'features':
      return {
        features: outcome.candidates.map(({ feature }) => toGeoJsonFeature(feature)),
        warnings: outcome.warnings,
      };
    case 'pdf':
      return inspectPdfMap(outcome.pdfMap);
    case 'error':
      return { error: `Couldn't read this file. ${outcome.message}` };
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s inspect:import -- FILE...');
  process.exit(2);
}
for (const path of paths) {
  const outcome = await importFile(resolve(process.env.INIT_CWD ?? '.', path));
  console.log(JSON.stringify(describeOutcome(outcome)));
  if (outcome.type === 'error') process.exitCode = 1;
}
