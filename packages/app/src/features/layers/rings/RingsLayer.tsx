import { useMemo, type ReactNode } from 'react';
import { useMapColors } from '../../map/MapCaption';
import { useMapScene } from '../../map/useMap';
import { buildRingsScene } from './ringsScene';
import { useRings } from './useRings';

export function RingsLayer({ opacity }: { opacity: number }): ReactNode {
  const { center, radii } = useRings();
  const colors = useMapColors();
  const scene = useMemo(
    () => center.position && buildRingsScene(center.position, radii, { colors, opacity }),
    [center.position, radii, colors, opacity],
  );
  useMapScene('zones', scene);
  return null;
}
