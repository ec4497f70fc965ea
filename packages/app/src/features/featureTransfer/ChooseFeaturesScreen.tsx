import type { Feature } from '@wildland/core/model/feature';
import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { FeatureList } from '../editor/list/FeatureList';
import { useCurrentIncident } from '../incidents/useIncidents';
import { useFeatures } from '../map/useFeatures';

const HEADER = { title: 'Hand off', subtitle: 'Works offline' };

function openReceiveScreen(): void {
  router.push('/hand-off/receive');
}

function FeatureChooser({ features }: { features: Feature[] }): ReactNode {
  // Features with unsent changes are the ones that other phones cannot have yet.
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(features.flatMap(({ id, localChangeIds }) => (localChangeIds.length ? id : []))),
  );
  const featureIds = features.flatMap(({ id }) => (selectedIds.has(id) ? id : []));
  const ReceiveButton = useIsNarrowLayout() ? IconButton : Chip;
  const hasSelection = featureIds.length > 0;
  return (
    <Screen
      {...HEADER}
      isScrollable={false}
      headerActions={<ReceiveButton label="Receive" icon={ScanLine} onPress={openReceiveScreen} />}
      footer={
        <Button
          label={
            hasSelection
              ? `Hand off ${formatCount(featureIds.length, 'feature')}`
              : 'Choose features to hand off'
          }
          icon={QrCode}
          disabled={!hasSelection}
          onPress={() => router.push(`/hand-off/send?featureIds=${featureIds.join()}`)}
        />
      }
    >
      <FeatureList
        features={features}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
    </Screen>
  );
}

export function ChooseFeaturesScreen(): ReactNode {
  const incident = useCurrentIncident();
  const features = useFeatures(incident?.id ?? null);
  const isLoading = incident === undefined || !features;
  if (!isLoading && features.length > 0) return <FeatureChooser features={features} />;
  return (
    <Screen {...HEADER}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={QrCode}
          title="Nothing to hand off yet"
          message="This map is empty. You can still scan features from another phone."
          action={{ label: 'Receive', onPress: openReceiveScreen }}
        />
      )}
    </Screen>
  );
}
