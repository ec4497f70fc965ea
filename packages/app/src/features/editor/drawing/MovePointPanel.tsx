import type { Placement } from '@wildland/core/editing/draft';
import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import Move from 'lucide-react-native/icons/move';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useMap } from '../../map/useMap';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { useInitialCrosshairPosition } from '../crosshair/useCrosshair';
import { useFeature } from '../useFeature';
import { useClosePanelWhen } from '../usePanelGuards';
import { buildUpdates, useUndoSnackbar } from '../useUndoSnackbar';
import { PointPanel } from './PointPanel';

interface MovePointPanelProps {
  feature: Feature;
  position: Position;
}

export function MovePointPanel({ feature, position }: MovePointPanelProps): ReactNode {
  const { features } = useRuntime();
  const map = useMap();
  const showUndoSnackbar = useUndoSnackbar();
  useInitialCrosshairPosition(position);
  useClosePanelWhen(useFeature(feature.id) === null);

  async function savePlacement(placement: Placement): Promise<void> {
    const movedFeature = await features.updateFeature(feature, {
      geometry: { type: 'Point', coordinates: placement.position },
      captureMethod: placement.captureMethod,
    });
    const { geometry, captureMethod } = feature;
    map.closePanel();
    showUndoSnackbar({
      icon: Move,
      message: `${getFeatureTitle(feature)} moved`,
      undoEdits: buildUpdates([movedFeature], { geometry, captureMethod }),
    });
  }

  return (
    <PointPanel
      title={getFeatureTitle(feature)}
      leading={<FeatureIcon feature={feature} />}
      origin={position}
      savePlacement={savePlacement}
      onClose={map.closePanel}
    />
  );
}
