import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { MapAction } from '../map/moreActions';

export const TRANSFER_ACTION: MapAction = {
  label: 'Hand off',
  icon: QrCode,
  onPress: () => router.push('/hand-off'),
};
