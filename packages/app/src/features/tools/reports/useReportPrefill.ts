import type { Report } from '@wildland/core/reports/report';
import { buildTerrainValues } from '@wildland/core/reports/sizeUpForm';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { usePointTerrain } from '../../terrain/useTerrain';
import { useCurrentFix } from '../useCurrentFix';
import { useReportStore } from './useReportStore';

/**
 * Fills in the open report's location and a size-up's terrain. With `isReadingAloud`, a location
 * is never replaced, so that digits do not change while they are read out.
 */
export function useReportPrefill(
  { kind, location }: Report,
  { isReadingAloud }: { isReadingAloud: boolean },
): void {
  const store = useReportStore(kind);
  const { showSaveError } = useFeedback();
  const fix = useCurrentFix();
  // The form stays mounted behind the read-aloud screen.
  const isLocationLocked = !useIsFocused() || (isReadingAloud && location !== null);
  const terrain = usePointTerrain(kind === 'sizeUp' && location ? location.position : null);

  useEffect(() => {
    if (fix && !isLocationLocked) store.prefillLocation(fix).catch(showSaveError);
  }, [store, fix, isLocationLocked, showSaveError]);

  useEffect(() => {
    if (terrain) store.prefillValues(buildTerrainValues(terrain)).catch(showSaveError);
  }, [store, terrain, showSaveError]);
}
