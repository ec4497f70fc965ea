import { buildFeatureFields } from '@wildland/core/model/feature';
import { composeMap } from '@wildland/core/print/composeMap';
import type { PrintJob, PrintLayer } from '@wildland/core/print/printJob';
import { systemClock } from '@wildland/core/time/clock';
import { DEMO_INCIDENT } from '../../demoIncident';
import { DEMO_FEATURES } from './demoFeatures';

/** Prints the demo features over `baseMap`, as a georeferenced Letter page. */
export async function drawDemoPdfMap(baseMap: PrintLayer): Promise<Uint8Array> {
  const timeMs = systemClock.getTimeMs();
  const job: PrintJob = {
    paperId: 'letter',
    orientation: 'portrait',
    hasScaleBar: true,
    hasGrid: true,
    title: 'Briefing map (sample data)',
    center: [-119.5052, 37.7412],
    scale: 24_000,
    incident: DEMO_INCIDENT,
    author: null,
    timeMs,
    unitSystem: 'us',
    coordinateFormat: 'ddm',
    layers: [baseMap],
    rings: [],
    features: DEMO_FEATURES.map((feature) => buildFeatureFields(feature, timeMs)),
  };
  return (await composeMap(job, { clock: systemClock })).bytes;
}
