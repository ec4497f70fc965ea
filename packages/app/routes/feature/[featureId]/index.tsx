import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FeatureEditorScreen } from '../../../src/features/editor/form/FeatureEditorScreen';

export default function FeatureEditorRoute(): ReactNode {
  const { featureId } = useLocalSearchParams<{ featureId: string }>();
  return <FeatureEditorScreen key={featureId} featureId={featureId} />;
}
