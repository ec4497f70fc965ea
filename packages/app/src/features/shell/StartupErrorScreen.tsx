import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { NewerFormatError } from '../../data/database/formatVersion';
import { EmptyState } from '../../ui/EmptyState';
import { StandaloneScreen } from './StandaloneScreen';

interface StartupErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  const advice =
    error instanceof NewerFormatError
      ? 'They were saved by a newer version of the app. Update the app to open them.'
      : 'Check that this device has free space, then try again.';
  return (
    <StandaloneScreen>
      <EmptyState
        icon={DatabaseZap}
        title="Couldn’t open your maps"
        message={`Nothing has been deleted. ${advice}`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </StandaloneScreen>
  );
}
