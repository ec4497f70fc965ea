import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';

interface IncidentOptionsButtonProps {
  incidentId: string;
  variant: 'round' | 'plain';
}

export function IncidentOptionsButton({
  incidentId,
  variant,
}: IncidentOptionsButtonProps): ReactNode {
  return (
    <IconButton
      label="Incident options"
      icon={Ellipsis}
      variant={variant}
      onPress={() => router.push(`/incident/${incidentId}`)}
    />
  );
}
