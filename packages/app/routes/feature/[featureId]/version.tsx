import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VersionScreen } from '../../../src/features/sync/history/VersionScreen';

export default function VersionRoute(): ReactNode {
  const params =
    useLocalSearchParams<Record<'featureId' | 'changeId' | 'version' | 'detail', string>>();
  return <VersionScreen {...params} version={Number(params.version)} />;
}
