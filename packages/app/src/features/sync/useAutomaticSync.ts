import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../runtime/useRuntime';

/** Keeps the device in sync while mounted, and syncs at once on return to the foreground. */
export function useAutomaticSync(): void {
  const { sync } = useRuntime();
  useEffect(() => {
    const stopSync = sync.startAutomaticSync();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void sync.restartSync();
    });
    return () => {
      subscription.remove();
      void stopSync();
    };
  }, [sync]);
}
