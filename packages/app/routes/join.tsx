import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JoinScreen } from '../src/features/incidents/JoinScreen';

export default function JoinRoute(): ReactNode {
  const { code, '#': fragment = '' } = useLocalSearchParams<{ code?: string; '#'?: string }>();
  const linkedCode = code ?? fragment;
  return <JoinScreen key={linkedCode} linkedCode={linkedCode} />;
}
