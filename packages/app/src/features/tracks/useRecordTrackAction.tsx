import Footprints from 'lucide-react-native/icons/footprints';
import { Platform } from 'react-native';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useEnsureLocation } from '../location/useEnsureLocation';
import { useLocationController } from '../location/useLocationController';
import type { MapAction } from '../map/moreActions';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { TrackSheet } from './TrackSheet';

export function useRecordTrackAction(): MapAction {
  const map = useMap();
  const controller = useLocationController();
  const ensureLocation = useEnsureLocation();
  const { incidentId } = useMapContent();
  const { runSave } = useFeedback();

  async function startRecording(): Promise<void> {
    if (!(await ensureLocation())) return;
    // Without it, Android 13 hides the notification that says a recording is running.
    if (Platform.OS === 'android') await controller.requestPermission('notifications');
    await controller.recorder.startRecording(incidentId);
    map.openPanel(<TrackSheet />);
  }

  return { label: 'Record track', icon: Footprints, onPress: () => runSave(startRecording) };
}
