import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import type { MapAction } from '../map/moreActions';

export const IMPORT_ACTION: MapAction = {
  label: 'Import',
  icon: FileDown,
  onPress: () => router.push('/import'),
};
