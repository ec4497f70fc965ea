import type { Placement } from '@wildland/core/editing/draft';
import type { Position } from '@wildland/core/model/geometry';
import Compass from 'lucide-react-native/icons/compass';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import type { MapAction } from '../../map/moreActions';
import { useGetGpsPlacement } from '../useGetGpsPlacement';
import { CoordinatesSheet } from './CoordinatesSheet';
import { ProjectionSheet, type ProjectionOrigin } from './ProjectionSheet';
import { useCrosshair } from './useCrosshair';

interface PlacementTools {
  placementTools: MapAction[];
  /** The form that a tool has opened, for the caller to render. */
  placementSheet: ReactNode;
}

type OpenForm = { type: 'coordinates' } | { type: 'projection'; origins: ProjectionOrigin[] };

/** The ways to give a position other than pointing at it: GPS, coordinates, or bearing and distance. */
export function usePlacementTools(
  onPlace: (placement: Placement) => void,
  lastVertex?: Position,
): PlacementTools {
  const crosshair = useCrosshair();
  const getGpsPlacement = useGetGpsPlacement();
  const { showError } = useFeedback();
  const [openForm, setOpenForm] = useState<OpenForm | null>(null);
  const closeForm = (): void => setOpenForm(null);

  function placeAndShow(placement: Placement): void {
    closeForm();
    crosshair.setPosition(placement.position);
    onPlace(placement);
  }

  function placeAtGpsPosition(): void {
    const placement = getGpsPlacement();
    if (placement) placeAndShow(placement);
    else showError('No current GPS fix. Wait for one, or use the crosshair.');
  }

  function openProjectionForm(): void {
    const origins = [
      { label: 'Last point', value: lastVertex },
      { label: 'My position', value: getGpsPlacement()?.position },
      { label: 'Crosshair', value: crosshair.getPosition() },
    ].filter((origin): origin is ProjectionOrigin => origin.value !== undefined);
    setOpenForm({ type: 'projection', origins });
  }

  return {
    placementTools: [
      { label: 'GPS', icon: LocateFixed, onPress: placeAtGpsPosition },
      { label: 'Coords', icon: Keyboard, onPress: () => setOpenForm({ type: 'coordinates' }) },
      { label: 'Bearing', icon: Compass, onPress: openProjectionForm },
    ],
    placementSheet: (
      <>
        {openForm?.type === 'coordinates' && (
          <CoordinatesSheet onPlace={placeAndShow} onClose={closeForm} />
        )}
        {openForm?.type === 'projection' && (
          <ProjectionSheet origins={openForm.origins} onPlace={placeAndShow} onClose={closeForm} />
        )}
      </>
    ),
  };
}
