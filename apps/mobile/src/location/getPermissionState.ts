import type { PermissionState } from '@wildland/app/src/services/LocationSource';
import type { PermissionResponse } from 'expo';

export function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'prompt' : 'denied';
}
