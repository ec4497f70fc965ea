import type { Report } from '@wildland/core/reports/report';
import { buildTerrainValues } from '@wildland/core/reports/sizeUpForm';
import { useEffect } from 'react';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { usePointTerrain } from '../../terrain/useTerrain';
import { useCurrentFix } from '../useCurrentFix';
import { useReportStore } from './useReportStore';

/**
 * Fills in the open report's location and a size-up's terrain. The location is the first current
 * fix and then holds, so that digits do not change while they are read out.
 */
export function useReportPrefill({ kind, location }: Report): void {
  const store = useReportStore(kind);
  const { showSaveError } = useFeedback();
  const fix = useCurrentFix();
  const terrain = usePointTerrain(kind === 'sizeUp' && location ? location.position : null);

  useEffect(() => {
    if (!location && fix) store.updateReport({ location: fix }).catch(showSaveError);
  }, [store, location, fix, showSaveError]);

  useEffect(() => {
    if (!terrain) return;
    store.updateReport({ prefilledValues: buildTerrainValues(terrain) }).catch(showSaveError);
  }, [store, terrain, showSaveError]);
}
