import type { Position } from '@wildland/core/model/geometry';
import type { Separation } from '@wildland/core/safety/separation';
import { formatNumber } from '@wildland/core/units/quantities';
import { useMemo, useState, type ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { StatRow } from '../../../ui/StatRow';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { useKeepInView } from '../../editor/sheet/useKeepInView';
import { useFeatures } from '../../map/useFeatures';
import { useMap, useMapEvent, useMapScene } from '../../map/useMap';
import { useMapColors } from '../../map/MapCaption';
import { useMapContent } from '../../map/useMapContent';
import { ClearanceNotice } from './ClearanceNotice';
import { buildLargestDisk, buildSeparationScene } from './separationScene';

interface SeparationPanelProps {
  separation: Separation;
  initialCenter: Position;
  polygonId: string | undefined;
}

/** Draws the separation distances as circles, which a press on the map moves. */
export function SeparationPanel({
  separation,
  initialCenter,
  polygonId,
}: SeparationPanelProps): ReactNode {
  const map = useMap();
  const colors = useMapColors();
  const [center, setCenter] = useState(initialCenter);
  const polygon = useFeatures(useMapContent().incidentId)?.find(({ id }) => id === polygonId);
  const scene = useMemo(
    () => buildSeparationScene(center, separation, colors),
    [center, separation, colors],
  );
  useMapScene('draft', scene);
  useMapEvent('press', setCenter);
  useKeepInView(buildLargestDisk(center, separation), center === initialCenter);

  const stats = [{ label: 'Pocket guide', value: formatNumber(separation.guideFt), unit: 'ft' }];
  if (separation.researchFt !== null) {
    stats.push({ label: 'Research', value: formatNumber(separation.researchFt), unit: 'ft' });
  }
  return (
    <Sheet
      title="Separation distance"
      subtitle="Tap the map to move the circle"
      onClose={map.closePanel}
    >
      <FontScaleLimit maxScale={1.3}>
        <StatRow stats={stats} />
        {polygon ? (
          <ClearanceNotice separation={separation} polygon={polygon} center={center} />
        ) : (
          <Notice message="The whole circle must be clear of fuel. The map can’t tell you that, so scout it." />
        )}
      </FontScaleLimit>
    </Sheet>
  );
}
