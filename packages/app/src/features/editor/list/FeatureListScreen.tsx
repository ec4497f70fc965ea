import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useMemo, useState, type ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { LoadingState } from '../../../ui/LoadingState';
import { navigateToMap } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { useCurrentIncident } from '../../incidents/useIncidents';
import { useFeatures } from '../../map/useFeatures';
import { FeatureList } from './FeatureList';
import { SelectionActions } from './SelectionActions';

export function FeatureListScreen(): ReactNode {
  const incident = useCurrentIncident();
  const features = useFeatures(incident?.id ?? null);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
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
  const selectButton = selectedIds ? (
    <Chip label="Cancel" onPress={() => setSelectedIds(null)} />
  ) : (
    <Chip label="Select" icon={ListChecks} onPress={() => setSelectedIds(new Set())} />
  );
  return (
    <Screen
      title="Features"
      subtitle={incident?.name ?? 'My map'}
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
          {hasFeatures && selectButton}
        </>
      }
      footer={
        selectedIds && (
          <SelectionActions features={selectedFeatures} onFinish={() => setSelectedIds(null)} />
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
          icon={MapPinned}
          title="Nothing on this map yet"
          message="Mark a waypoint, place a symbol or draw a line, and it shows up here."
          action={{ label: 'Go to the map', onPress: navigateToMap }}
        />
      )}
    </Screen>
  );
}
