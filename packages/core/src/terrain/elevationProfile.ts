import { getLengthM } from '../geo/measurements';
import { projectPosition, type MercatorPoint } from '../geo/mercator';
import { getBearingDeg, getDestination, getDistanceM } from '../geo/sphere';
import { getPaths, type Geometry, type Position } from '../model/geometry';
import { formatTilePath, getTileAt } from '../tiles/tileCoordinates';
import { TILE_LAYERS } from '../tiles/tileLayers';
import type { ElevationSampler } from './ElevationSampler';

/** Twice the resolution of the data, so that one noisy pixel is not reported as the steepest part. */
const SAMPLE_SPACING_M = 20;
const MAX_SAMPLE_COUNT = 2000;
/** A line that crosses more tiles than this is sampled from coarser ones. */
const MAX_TILE_COUNT = 16;

export interface ProfileSample {
  /** The distance along the line from its start. */
  distanceM: number;
  elevationM: number;
}

interface ProfileStep {
  from: ProfileSample;
  to: ProfileSample;
  /** Positive uphill. */
  gradePercent: number;
}

export interface ElevationProfile {
  /** In order along the line. The gap between two parts of a line is not a step. */
  steps: ProfileStep[];
  start: ProfileSample;
  end: ProfileSample;
  climbM: number;
  descentM: number;
  steepestStep: ProfileStep;
}

interface SamplePoint {
  point: MercatorPoint;
  distanceM: number;
  isPathStart: boolean;
}

/** `stepCount + 1` positions at intervals of `stepM` along `path`. */
function resamplePath(path: Position[], stepM: number, stepCount: number): Position[] {
  const positions: Position[] = [];
  let traveledM = 0;
  path.reduce((from, to) => {
    const segmentM = getDistanceM(from, to);
    while (positions.length < stepCount && positions.length * stepM < traveledM + segmentM) {
      const offsetM = positions.length * stepM - traveledM;
      positions.push(getDestination(from, getBearingDeg(from, to), offsetM));
    }
    traveledM += segmentM;
    return to;
  });
  return [...positions, ...path.slice(-1)];
}

function listSamplePoints(geometry: Geometry): SamplePoint[] {
  const spacingM = Math.max(SAMPLE_SPACING_M, getLengthM(geometry) / MAX_SAMPLE_COUNT);
  const samplePoints: SamplePoint[] = [];
  let pathStartM = 0;
  for (const path of getPaths(geometry)) {
    const lengthM = getLengthM({ type: 'LineString', coordinates: path });
    if (lengthM === 0) continue;
    const stepCount = Math.max(1, Math.round(lengthM / spacingM));
    const stepM = lengthM / stepCount;
    for (const [index, position] of resamplePath(path, stepM, stepCount).entries()) {
      const distanceM = pathStartM + index * stepM;
      samplePoints.push({ point: projectPosition(position), distanceM, isPathStart: index === 0 });
    }
    pathStartM += lengthM;
  }
  return samplePoints;
}

function chooseZoom(points: MercatorPoint[], z = TILE_LAYERS.elevation.maxZoom): number {
  const tilePaths = new Set(points.map((point) => formatTilePath(getTileAt(point, z))));
  return tilePaths.size <= MAX_TILE_COUNT ? z : chooseZoom(points, z - 1);
}

function listSteps(samplePoints: SamplePoint[], elevationsM: number[]): ProfileStep[] {
  const steps: ProfileStep[] = [];
  let from: ProfileSample | undefined;
  for (const [index, { distanceM, isPathStart }] of samplePoints.entries()) {
    const to = { distanceM, elevationM: elevationsM[index] ?? 0 };
    if (from && !isPathStart) {
      const gradePercent = (100 * (to.elevationM - from.elevationM)) / (distanceM - from.distanceM);
      steps.push({ from, to, gradePercent });
    }
    from = to;
  }
  return steps;
}

/** Null when `geometry` has no length, or when any part of it has no elevation data. */
export async function sampleElevationProfile(
  sampler: ElevationSampler,
  geometry: Geometry,
): Promise<ElevationProfile | null> {
  const samplePoints = listSamplePoints(geometry);
  const points = samplePoints.map(({ point }) => point);
  const elevationsM = await sampler.sampleElevations(points, chooseZoom(points));
  const steps = elevationsM ? listSteps(samplePoints, elevationsM) : [];
  const firstStep = steps[0];
  const lastStep = steps[steps.length - 1];
  if (!firstStep || !lastStep) return null;

  const risesM = steps.map(({ from, to }) => to.elevationM - from.elevationM);
  return {
    steps,
    start: firstStep.from,
    end: lastStep.to,
    climbM: risesM.reduce((sum, riseM) => sum + Math.max(0, riseM), 0),
    descentM: risesM.reduce((sum, riseM) => sum + Math.max(0, -riseM), 0),
    steepestStep: steps.reduce((steepest, step) =>
      Math.abs(step.gradePercent) > Math.abs(steepest.gradePercent) ? step : steepest,
    ),
  };
}
