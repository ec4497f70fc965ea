import type { Placement } from '@wildland/core/editing/draft';
import { DEFAULT_FEATURE_COLOR } from '@wildland/core/model/feature';
import { PLAIN_CATEGORIES } from '@wildland/core/model/featureCategory';
import type { IncidentSymbol } from '@wildland/core/symbols/symbolCatalog';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useMap } from '../../map/useMap';
import { useMapContent } from '../../map/useMapContent';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { FeatureSheet } from '../FeatureSheet';
import { useCreateFeature } from '../useCreateFeature';
import { buildUpdates, useUndoSnackbar } from '../useUndoSnackbar';
import { PointPanel } from './PointPanel';

/** Places `symbol`, or a waypoint when there is none. */
export function NewPointPanel({ symbol }: { symbol?: IncidentSymbol }): ReactNode {
  const map = useMap();
  const { incidentId } = useMapContent();
  const createFeature = useCreateFeature();
  const showUndoSnackbar = useUndoSnackbar();
  const symbolCode = symbol?.code ?? null;

  async function savePlacement({ position, captureMethod }: Placement): Promise<void> {
    const feature = await createFeature(incidentId, {
      geometry: { type: 'Point', coordinates: position },
      symbolCode,
      captureMethod,
    });
    if (symbol?.isRotatable) {
      map.openPanel(<FeatureSheet featureId={feature.id} />);
      return;
    }
    map.closePanel();
    showUndoSnackbar({
      icon: MapPinCheck,
      message: `${feature.name} saved`,
      undoEdits: buildUpdates([feature], { deleted: true }),
    });
  }

  return (
    <PointPanel
      title={(symbol ?? PLAIN_CATEGORIES.point).shortName}
      leading={
        <FeatureIcon
          feature={{ geometry: { type: 'Point' }, symbolCode, color: DEFAULT_FEATURE_COLOR }}
        />
      }
      savePlacement={savePlacement}
      onClose={map.closePanel}
    />
  );
}
