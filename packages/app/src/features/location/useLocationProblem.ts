import { findAccessProblem, type LocationProblem } from './locationProblems';
import { getAppSettingsAction } from './systemSettings';
import { useLocationController } from './useLocationController';
import { useLocationState } from './useOwnFix';

/** The most serious reason why sharing, alerts, guide-me or recording cannot work right now. */
export function useLocationProblem(): LocationProblem | null {
  const controller = useLocationController();
  const permissions = useLocationState((state) => state.permissions);
  const hasGpsFailed = useLocationState((state) => state.hasGpsFailed);
  const hasSaveFailed = useLocationState((state) => state.hasSaveFailed);
  if (!permissions) return null;

  const accessProblem = findAccessProblem(permissions, controller);
  if (accessProblem) return accessProblem;
  if (!permissions.isPrecise) {
    return {
      message: 'Your position can be miles off. Turn on precise location.',
      action: getAppSettingsAction(),
    };
  }
  if (hasGpsFailed) {
    return {
      message: 'Couldn’t start the GPS.',
      action: { label: 'Retry', onPress: () => void controller.refreshPermissions() },
    };
  }
  return hasSaveFailed
    ? { message: 'Couldn’t save GPS data. Free up space on this device.' }
    : null;
}

/** Whether sharing and alerts stop when the app leaves the screen. */
export function useIsForegroundOnly(): boolean {
  return useLocationState(
    ({ permissions }) => permissions !== null && permissions.background !== 'granted',
  );
}

/** Outside the app, an alert also needs the permission to post a notification. */
export function useAreAlertsForegroundOnly(): boolean {
  const notifications = useLocationState(
    ({ permissions }) => permissions?.notifications ?? 'granted',
  );
  return useIsForegroundOnly() || notifications !== 'granted';
}
