import { isFixCurrent } from '@wildland/core/location/locationFix';
import { getNextName } from '@wildland/core/model/featureNames';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useOwnFix } from '../location/useOwnFix';
import { useFeatures } from '../map/useFeatures';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';

/** Returns a function that saves a waypoint at the GPS position or, without one, the map's center. */
export function useMarkWaypoint(): () => void {
  const { features: repository, clock } = useRuntime();
  const { runSave, showSnackbar } = useFeedback();
  const { incidentId } = useMapContent();
  const features = useFeatures(incidentId) ?? [];
  const map = useMap();
  const fix = useOwnFix();

  return () =>
    runSave(async () => {
      const hasCurrentFix = fix !== null && isFixCurrent(fix, clock.getTimeMs());
      const waypoint = await repository.createFeature(incidentId, {
        name: getNextName(
          'Waypoint ',
          features.map(({ name }) => name),
        ),
        geometry: {
          type: 'Point',
          coordinates: hasCurrentFix ? fix.position : map.state.getState().camera.center,
        },
        captureMethod: hasCurrentFix ? 'gps' : 'drawn',
      });
      showSnackbar({
        icon: MapPinCheck,
        message: `${waypoint.name} saved at ${hasCurrentFix ? 'your position' : 'the map center'}`,
        action: {
          label: 'Undo',
          onPress: () => runSave(() => repository.updateFeature(waypoint, { deleted: true })),
        },
      });
    });
}
