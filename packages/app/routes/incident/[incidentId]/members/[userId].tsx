import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IncidentLoader } from '../../../../src/features/incidents/IncidentLoader';
import { MemberScreen } from '../../../../src/features/members/MemberScreen';

export default function MemberRoute(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <IncidentLoader>
      {(incident) => <MemberScreen incident={incident} userId={userId} />}
    </IncidentLoader>
  );
}
