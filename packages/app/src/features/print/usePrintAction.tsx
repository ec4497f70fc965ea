import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import { useCapabilities } from '../../runtime/useSession';
import type { MapAction } from '../map/moreActions';
import { useMap } from '../map/useMap';
import { PrintSheet } from './PrintSheet';

export function usePrintAction(): MapAction {
  const map = useMap();
  const { canPrint } = useCapabilities();
  return {
    label: 'Print',
    icon: canPrint ? Printer : Lock,
    onPress: () => (canPrint ? map.openPanel(<PrintSheet />) : router.push('/subscription')),
  };
}
