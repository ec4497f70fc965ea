import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { getLocationStore } from './locationStore';

/** Keeps the GPS and the compass running while the calling screen is focused. */
export function useGpsWhileFocused(): void {
  const store = getLocationStore(useRuntime());
  useFocusEffect(
    useCallback(() => {
      store.setState(({ viewerCount }) => ({ viewerCount: viewerCount + 1 }));
      return () => store.setState(({ viewerCount }) => ({ viewerCount: viewerCount - 1 }));
    }, [store]),
  );
}
