import type { CommonErrorCode } from '@wildland/core/api/endpoint';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { COMMON_ERROR_MESSAGES } from './feedback/errorMessages';

interface RequestFailureProps {
  error: CommonErrorCode;
  onRetry: () => void;
}

/** Stands in for content that could not be read from the server. */
export function RequestFailure({ error, onRetry }: RequestFailureProps): ReactNode {
  return (
    <EmptyState
      icon={error === 'unreachable' ? CloudOff : CloudAlert}
      title="Couldn’t load this"
      message={COMMON_ERROR_MESSAGES[error]}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
