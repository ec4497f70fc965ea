import { getPositionAtOffset } from '@wildland/core/geo/camera';
import { findFeaturesNear } from '@wildland/core/geo/hitTest';
import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { useEffect, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { OverlayLabel } from '../map/MapOverlay';
import { useMap, useMapState } from '../map/useMap';
import { getPressToleranceM } from './pressTolerance';

const LABEL_DISTANCE = 32;

/** Names the feature under the mouse, unless a tool has the mouse. */
export function FeatureHoverLabel({ features }: { features: Feature[] }): ReactNode {
  const map = useMap();
  const view = useMapState(
    useShallow(({ camera, mouseOffset, toolCursor }) =>
      mouseOffset && !toolCursor ? { camera, mouseOffset } : null,
    ),
  );
  const [feature] = view
    ? findFeaturesNear(
        features,
        getPositionAtOffset(view.camera, view.mouseOffset),
        getPressToleranceM(view),
      )
    : [];
  const isFeatureHovered = feature !== undefined;
  useEffect(() => map.state.setState({ isFeatureHovered }), [map, isFeatureHovered]);

  if (!view || !feature) return null;
  const { x, y } = view.mouseOffset;
  return <OverlayLabel offset={{ x, y: y - LABEL_DISTANCE }} text={getFeatureTitle(feature)} />;
}
