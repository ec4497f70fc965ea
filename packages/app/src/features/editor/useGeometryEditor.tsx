import type { Feature } from '@wildland/core/model/feature';
import Move from 'lucide-react-native/icons/move';
import SplinePointer from 'lucide-react-native/icons/spline-pointer';
import type { MapAction } from '../map/moreActions';
import { useMap } from '../map/useMap';
import { MovePointPanel } from './drawing/MovePointPanel';
import { useDrawingActions } from './drawing/useDrawing';

export function getGeometryEditorButton({ geometry }: Feature): Pick<MapAction, 'label' | 'icon'> {
  return geometry.type === 'Point'
    ? { label: 'Move', icon: Move }
    : { label: 'Move or reshape', icon: SplinePointer };
}

/** Returns a function that starts to move or reshape a feature on the map. */
export function useGeometryEditor(): (feature: Feature) => void {
  const map = useMap();
  const { startDrawing } = useDrawingActions();
  return (feature) => {
    const { geometry, symbolCode } = feature;
    if (geometry.type === 'Point') {
      map.openPanel(<MovePointPanel feature={feature} position={geometry.coordinates} />);
    } else {
      startDrawing({ purpose: 'reshape', original: feature }, symbolCode);
    }
  };
}
