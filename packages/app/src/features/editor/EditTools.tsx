import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useMapContent } from '../map/useMapContent';
import { useMarkWaypoint } from './useMarkWaypoint';

/** The toolbar's buttons that add a feature. */
export function EditTools(): ReactNode {
  const isReadOnly = useMapContent().readOnlyReason !== null;
  const markWaypoint = useMarkWaypoint();
  return (
    <Button
      label="Mark"
      icon={MapPinPlus}
      variant="accent"
      grow
      disabled={isReadOnly}
      onPress={markWaypoint}
    />
  );
}
