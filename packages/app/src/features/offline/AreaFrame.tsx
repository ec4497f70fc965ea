import { getScreenOffset } from '@wildland/core/geo/camera';
import { buildBoundsPolygon } from '@wildland/core/geo/rectangles';
import { getPaths, type Bounds } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/useTheme';
import { MapOverlay } from '../map/MapOverlay';
import { useMapState } from '../map/useMap';

/** Outlines `bounds` and dims the rest. It lies above the map, so it holds still during a pan. */
export function AreaFrame({ bounds }: { bounds: Bounds }): ReactNode {
  const colors = useColors();
  const camera = useMapState((state) => state.camera);
  const size = useMapState((state) => state.size);
  if (!size) return null;

  const { width, height } = size;
  const corners = getPaths(buildBoundsPolygon(bounds))
    .flat()
    .map((corner) => {
      const { x, y } = getScreenOffset(camera, corner);
      return `${Math.round(width / 2 + x)} ${Math.round(height / 2 + y)}`;
    });
  const framePath = `M${corners.join('L')}Z`;

  return (
    <MapOverlay>
      <Svg aria-hidden width={width} height={height}>
        <Path d={`M0 0H${width}V${height}H0Z${framePath}`} fill={colors.scrim} fillRule="evenodd" />
        <Path
          d={framePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </MapOverlay>
  );
}
