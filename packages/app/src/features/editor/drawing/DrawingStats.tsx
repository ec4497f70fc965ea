import type { Drawing } from '@wildland/core/editing/drawing';
import { countShapeVertices } from '@wildland/core/editing/shape';
import { getAreaM2, getLengthM } from '@wildland/core/geo/measurements';
import type { Geometry } from '@wildland/core/model/geometry';
import { formatNumber, getChainsQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { StatRow, type Stat } from '../../../ui/StatRow';
import { useElevationProfile } from '../../terrain/useTerrain';
import { SelfIntersectionNotice } from '../SelfIntersectionNotice';
import { useMeasurementFormat, type MeasurementFormat } from '../useMeasurementFormat';

function buildMeasureStats(
  { draft: { shape } }: Drawing,
  lengthM: number,
  format: MeasurementFormat,
): Stat[] {
  const stats: Stat[] = [];
  if (format.unitSystem === 'us') stats.push({ label: 'Chains', ...getChainsQuantity(lengthM) });
  const [start, ...otherVertices] = shape.paths[0]?.vertices ?? [];
  const end = otherVertices.at(-1);
  if (shape.kind === 'line' && start && end) {
    stats.push({
      label: otherVertices.length === 1 ? 'Bearing' : 'Start to end',
      ...format.getBearing(start, end),
    });
  }
  return stats;
}

export function DrawingStats({
  drawing,
  geometry,
}: {
  drawing: Drawing;
  geometry: Geometry | null;
}): ReactNode {
  const format = useMeasurementFormat();
  const { shape } = drawing.draft;
  const isMeasuring = drawing.subject.purpose === 'measure';
  const profile = useElevationProfile(shape.kind === 'line' && !isMeasuring ? geometry : null);
  const lengthM = geometry ? getLengthM(geometry) : 0;

  const stats: Stat[] = [];
  if (shape.kind === 'line') {
    stats.push({ label: 'Length', ...format.getLength(lengthM, drawing.symbolCode) });
  } else if (shape.kind === 'polygon') {
    stats.push(
      { label: 'Area', ...format.getArea(geometry ? getAreaM2(geometry) : 0) },
      { label: 'Perimeter', ...format.getLength(lengthM) },
    );
  }
  if (profile) stats.push({ label: 'Climb', ...format.getHeight(profile.climbM) });
  if (isMeasuring) stats.push(...buildMeasureStats(drawing, lengthM, format));
  else stats.push({ label: 'Points', value: formatNumber(countShapeVertices(shape)), unit: '' });

  return (
    <>
      <StatRow stats={stats} />
      {geometry && <SelfIntersectionNotice geometry={geometry} />}
    </>
  );
}
