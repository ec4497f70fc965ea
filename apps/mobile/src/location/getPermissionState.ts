import type { PermissionState } from '@wildland/app/src/services/LocationSource';
import { PermissionStatus, type PermissionResponse } from 'expo';

export function getPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  // From Android 13, expo-notifications sets `granted` even while notifications are disabled.
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'prompt' : 'denied';
}
