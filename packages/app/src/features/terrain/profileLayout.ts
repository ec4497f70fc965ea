import type { ElevationProfile, ProfileSample } from '@wildland/core/terrain/elevationProfile';

export const CHART_HEIGHT = 88;

/** Room for the label of the steepest part above the line, and for some ground below it. */
const TOP_MARGIN = 26;
const BOTTOM_MARGIN = 10;
/** Less relief than this is not stretched to the full height, so that level ground looks level. */
const MIN_RELIEF_M = 30;
const MIN_STEEPEST_WIDTH = 16;

interface ProfileLayout {
  linePath: string;
  areaPath: string;
  steepestPath: string;
  /** Where the steepest part lies across the chart, from 0 to 1. */
  steepestFraction: number;
}

/** The SVG paths of `profile` in a chart that is `width` points wide. */
export function layOutProfile(
  { steps, start, end, steepestStep }: ElevationProfile,
  width: number,
): ProfileLayout {
  const samples = [start, ...steps.map(({ to }) => to)];
  const elevationsM = samples.map(({ elevationM }) => elevationM);
  const lowestM = Math.min(...elevationsM);
  const reliefM = Math.max(MIN_RELIEF_M, Math.max(...elevationsM) - lowestM);

  function formatPoint({ distanceM, elevationM }: ProfileSample): string {
    const height = ((elevationM - lowestM) / reliefM) * (CHART_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN);
    const x = (distanceM / end.distanceM) * width;
    return `${x.toFixed(1)} ${(CHART_HEIGHT - BOTTOM_MARGIN - height).toFixed(1)}`;
  }

  const { from, to } = steepestStep;
  const steepestM = (from.distanceM + to.distanceM) / 2;
  const halfWidthM = (MIN_STEEPEST_WIDTH / 2 / width) * end.distanceM;
  const steepestSamples = samples.filter(
    ({ distanceM }) =>
      distanceM >= Math.min(from.distanceM, steepestM - halfWidthM) &&
      distanceM <= Math.max(to.distanceM, steepestM + halfWidthM),
  );
  const linePath = `M${samples.map(formatPoint).join('L')}`;
  return {
    linePath,
    areaPath: `${linePath}V${CHART_HEIGHT}H0Z`,
    steepestPath: `M${steepestSamples.map(formatPoint).join('L')}`,
    steepestFraction: steepestM / end.distanceM,
  };
}
