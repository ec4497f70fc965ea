import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/LoadingState';
import { navigateToMap } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { useCurrentIncident } from '../../incidents/useIncidents';
import { useGpsWhileFocused } from '../../location/useGpsWhileFocused';
import { useFeature } from '../useFeature';
import { FeatureForm } from './FeatureForm';

export function FeatureEditorScreen({ featureId }: { featureId: string }): ReactNode {
  const incident = useCurrentIncident();
  const feature = useFeature(featureId);
  useGpsWhileFocused();
  // The form saves against the feature as it first showed it, and stays open if a teammate deletes it.
  const [original, setOriginal] = useState(feature);
  if (feature && !original) setOriginal(feature);
  if (original) return <FeatureForm original={original} current={feature ?? null} />;

  return (
    <Screen title="Feature">
      {incident === undefined || feature === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={MapPinOff}
          title="This feature isn’t on the map"
          message="It may have been deleted, or moved to another map."
          action={{ label: 'Back to the map', onPress: navigateToMap }}
        />
      )}
    </Screen>
  );
}
