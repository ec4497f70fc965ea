import type { LineSplit } from '@wildland/core/editing/splitLine';
import { getBounds, getBoundsCenter } from '@wildland/core/geo/bounds';
import { getNearestPoint } from '@wildland/core/geo/nearestPoint';
import type { Geometry, Position } from '@wildland/core/model/geometry';
import { useMemo } from 'react';
import { useMapScene } from '../../map/useMap';
import { buildHandleScene, type Handle } from '../scene/draftScene';

export function getLineCenter(line: Geometry): Position {
  return getNearestPoint(line, getBoundsCenter(getBounds(line)));
}

function buildPartMarker(part: Geometry, label: string): Handle {
  return { position: getLineCenter(part), isActive: true, label };
}

/** Marks where a line is split, and labels its parts A and B. */
export function useSplitMarkers(split: LineSplit | null): void {
  const scene = useMemo(
    () =>
      split &&
      buildHandleScene([
        buildPartMarker(split.head, 'A'),
        buildPartMarker(split.tail, 'B'),
        { position: split.position },
      ]),
    [split],
  );
  useMapScene('draft', scene);
}
