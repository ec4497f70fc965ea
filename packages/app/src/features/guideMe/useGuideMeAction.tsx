import Navigation from 'lucide-react-native/icons/navigation';
import type { MapAction } from '../map/moreActions';
import { useMap } from '../map/useMap';
import { DestinationSheet } from './DestinationSheet';

export function useGuideMeAction(): MapAction {
  const map = useMap();
  return {
    label: 'Guide me',
    icon: Navigation,
    onPress: () => map.openPanel(<DestinationSheet />),
  };
}
