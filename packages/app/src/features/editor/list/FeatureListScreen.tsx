import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { LoadingState } from '../../../ui/LoadingState';
import { navigateToMap } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { getMapName } from '../../incidents/incidentText';
import { useCurrentIncident } from '../../incidents/useIncidents';
import { useFeatures } from '../../map/useFeatures';
import { EMPTY_MAP_STATE, FeatureList } from './FeatureList';
import { SelectionActions } from './SelectionActions';

export function FeatureListScreen(): ReactNode {
  const incident = useCurrentIncident();
  const features = useFeatures(incident?.id ?? null);
  const isNarrow = useIsNarrowLayout();
  // Undefined outside selection mode.
  const [selectedIds, setSelectedIds] = useState<Set<string>>();
  const selectedFeatures = useMemo(
    () => features?.filter(({ id }) => selectedIds?.has(id)) ?? [],
    [features, selectedIds],
  );

  if (incident === undefined || !features) {
    return (
      <Screen title="Features">
        <LoadingState />
      </Screen>
    );
  }

  const hasFeatures = features.length > 0;
  const selectAction = selectedIds
    ? { label: 'Cancel', icon: X, onPress: () => setSelectedIds(undefined) }
    : { label: 'Select', icon: ListChecks, onPress: () => setSelectedIds(new Set()) };
  const SelectButton = isNarrow ? IconButton : Chip;
  return (
    <Screen
      title="Features"
      subtitle={isNarrow ? undefined : getMapName(incident)}
      isScrollable={!hasFeatures}
      headerActions={
        <>
          {!selectedIds && (
            <IconButton
              label="Recently deleted"
              icon={ArchiveRestore}
              onPress={() => router.push('/recently-deleted')}
            />
          )}
          {hasFeatures && <SelectButton {...selectAction} />}
        </>
      }
      footer={
        selectedIds && (
          <SelectionActions
            features={selectedFeatures}
            onFinish={() => setSelectedIds(undefined)}
          />
        )
      }
    >
      {hasFeatures ? (
        <FeatureList
          features={features}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      ) : (
        <EmptyState
          {...EMPTY_MAP_STATE}
          action={{ label: 'Go to the map', onPress: navigateToMap }}
        />
      )}
    </Screen>
  );
}
