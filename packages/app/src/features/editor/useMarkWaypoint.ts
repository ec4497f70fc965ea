import type { Placement } from '@wildland/core/editing/draft';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { useCreateFeature } from './useCreateFeature';
import { useGetGpsPlacement } from './useGetGpsPlacement';
import { buildUpdates, useUndoSnackbar } from './useUndoSnackbar';

type NamedPlacement = Placement & { name?: string };

/** Returns a function that saves a waypoint, by default at the GPS position or else the map's center. */
export function useMarkWaypoint(): (placement?: NamedPlacement) => void {
  const map = useMap();
  const { runSave } = useFeedback();
  const { incidentId } = useMapContent();
  const createFeature = useCreateFeature();
  const getGpsPlacement = useGetGpsPlacement();
  const showUndoSnackbar = useUndoSnackbar();

  async function saveWaypoint(
    { position, ...fields }: NamedPlacement,
    outcomeText: string,
  ): Promise<void> {
    const waypoint = await createFeature(incidentId, {
      ...fields,
      geometry: { type: 'Point', coordinates: position },
    });
    showUndoSnackbar({
      icon: MapPinCheck,
      message: `${waypoint.name} ${outcomeText}`,
      undoEdits: buildUpdates([waypoint], { deleted: true }),
    });
  }

  return (placement) =>
    runSave(() => {
      if (placement) return saveWaypoint(placement, 'saved');
      const gpsPlacement = getGpsPlacement();
      if (gpsPlacement) return saveWaypoint(gpsPlacement, 'saved at your position');
      return saveWaypoint(
        { position: map.state.getState().camera.center, captureMethod: 'drawn' },
        'saved at the map center',
      );
    });
}
