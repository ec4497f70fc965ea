import { SECOND_MS } from '@wildland/core/time/durations';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useRuntime } from '../../runtime/useRuntime';
import { getMemberPositions } from '../sharing/MemberPositions';
import { getLocationController } from './LocationController';
import { getLocationStore } from './locationStore';

const PERIODIC_WORK_INTERVAL_MS = 5 * SECOND_MS;

/** Connects the location controller to the app's lifecycle. */
export function LocationHost(): ReactNode {
  const runtime = useRuntime();

  useEffect(() => {
    const controller = getLocationController(runtime);
    const store = getLocationStore(runtime);
    const memberPositions = getMemberPositions(runtime);

    function runPeriodicWork(): void {
      memberPositions.savePositions();
      // Neither system reports a change of permission or of the device's location switch.
      if (store.getState().isForeground) void controller.refreshPermissions();
    }

    // On iOS, `inactive` only means that a dialog or the control center covers the app.
    function handleAppState(appState: AppStateStatus): void {
      store.setState({ isForeground: appState !== 'background' });
      runPeriodicWork();
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    const timer = setInterval(runPeriodicWork, PERIODIC_WORK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      subscription.remove();
      // Android destroys the React tree, but not the process, when the app is swiped away.
      handleAppState('background');
    };
  }, [runtime]);

  useEffect(
    () => runtime.services.notifier.watchPresses((path) => router.navigate(path)),
    [runtime],
  );

  return null;
}
