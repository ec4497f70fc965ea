import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useIsOffline } from '../sync/useIsOffline';
import { DOWNLOAD_ERROR_MESSAGES } from './regionText';
import { useRegionManager, useRegionSelector } from './useRegions';

/** A phone suspends the app, and with it the download, when its screen turns off. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function useRegionJobs(): void {
  const manager = useRegionManager();
  const isOffline = useIsOffline();
  const { showError } = useFeedback();
  const showLoadError = useEffectEvent(() =>
    showError('Couldn’t read your offline maps. Restart the app to try again.'),
  );

  useEffect(() => {
    manager.store.loadRegions().then(
      () => manager.restartJobs(),
      () => showLoadError(),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void manager.restartJobs();
    });
    return () => {
      subscription.remove();
      void manager.stopJobs();
    };
  }, [manager]);

  useEffect(() => {
    if (!isOffline) void manager.restartJobs();
  }, [manager, isOffline]);
}

function useOutcomeMessages(): void {
  const { store } = useRegionManager();
  const { showToast, showError } = useFeedback();

  useEffect(() => {
    let previousRegions = store.getRegions();
    return store.subscribe(() => {
      const downloadingId = previousRegions.find(({ state }) => state === 'downloading')?.id;
      previousRegions = store.getRegions();
      const region = previousRegions.find(({ id }) => id === downloadingId);
      if (region?.state === 'ready') showToast(`${region.name} is ready offline`);
      if (region?.state === 'failed' && region.error) {
        showError(`Map download stopped. ${DOWNLOAD_ERROR_MESSAGES[region.error]}`);
      }
    });
  }, [store, showToast, showError]);
}

/** Runs the downloads of offline regions, whichever screen is open. */
export function OfflineMapsHost(): ReactNode {
  useRegionJobs();
  useOutcomeMessages();
  const isDownloading = useRegionSelector((regions) =>
    regions.some(({ state }) => state === 'downloading'),
  );
  const isOffline = useIsOffline();
  return isDownloading && !isOffline && <KeepAwake />;
}
