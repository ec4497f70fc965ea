import { getLengthM } from '@wildland/core/geo/measurements';
import { getPaths, type Geometry } from '@wildland/core/model/geometry';
import { formatCount, formatQuantity } from '@wildland/core/units/quantities';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { StatRow } from '../../ui/StatRow';
import { SelfIntersectionNotice } from '../editor/SelfIntersectionNotice';
import { useKeepInView } from '../editor/sheet/useKeepInView';
import { useMeasurementFormat } from '../editor/useMeasurementFormat';
import { useMapColors } from '../map/MapCaption';
import { buildGeoJsonSource, type MapScene } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';
import { buildTrackStats } from './trackStats';

const SOURCE_ID = 'track-area';

function buildAreaScene(geometry: Geometry, color: string): MapScene {
  const paint = { 'fill-color': color, 'fill-opacity': 0.3 };
  return {
    sources: { [SOURCE_ID]: buildGeoJsonSource([{ geometry }]) },
    layers: [{ id: 'track-area-fill', type: 'fill', source: SOURCE_ID, paint }],
  };
}

interface TrackPreviewProps {
  line: Geometry;
  /** Null when the track is to be saved as a line. */
  polygon: Geometry | null;
}

/** Frames the track on the map, measures it, and says what was not recorded. */
export function TrackPreview({ line, polygon }: TrackPreviewProps): ReactNode {
  const { unitSystem, getLength } = useMeasurementFormat();
  const color = useMapColors().ownLocation;
  const scene = useMemo(() => polygon && buildAreaScene(polygon, color), [polygon, color]);
  useMapScene('zones', scene);
  useKeepInView(line, true);

  const gapCount = getPaths(line).length - 1;
  const unrecordedLength = polygon && getLength(getLengthM(polygon) - getLengthM(line));
  return (
    <>
      <StatRow stats={buildTrackStats(polygon ?? line, unitSystem)} />
      {unrecordedLength && (
        <Notice
          message={`${formatQuantity(unrecordedLength)} of the edge wasn’t recorded, and is drawn straight.`}
        />
      )}
      {polygon && <SelfIntersectionNotice geometry={polygon} />}
      {!polygon && gapCount > 0 && (
        <Notice
          message={`The line has ${formatCount(gapCount, 'gap')}, where you paused or lost GPS.`}
        />
      )}
    </>
  );
}
