import type { Report, ReportKind } from '@wildland/core/reports/report';
import { buildTerrainValues } from '@wildland/core/reports/sizeUpForm';
import { useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSettingValue } from '../../../runtime/useSetting';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { usePointTerrain } from '../../terrain/useTerrain';
import { OPEN_REPORT_SETTINGS, ReportStore } from './ReportStore';

/** Opens the report of `kind`, which is null until then, and prefills a size-up's terrain. */
export function useOpenReport(kind: ReportKind): { report: Report | null; store: ReportStore } {
  const runtime = useRuntime();
  const { showSaveError } = useFeedback();
  const store = useMemo(() => new ReportStore(runtime, kind), [runtime, kind]);
  const storedReport = useSettingValue(OPEN_REPORT_SETTINGS[kind]);
  const [isOpen, setIsOpen] = useState(false);
  const report = isOpen ? storedReport : null;
  const terrain = usePointTerrain(kind === 'sizeUp' ? (report?.location?.position ?? null) : null);

  useEffect(() => {
    void store
      .openReport()
      .catch(showSaveError)
      .then(() => setIsOpen(true));
  }, [store, showSaveError]);

  useEffect(() => {
    if (terrain === undefined) return;
    const prefilledValues = terrain ? buildTerrainValues(terrain) : {};
    store.updateReport({ prefilledValues }).catch(showSaveError);
  }, [store, terrain, showSaveError]);

  return { report, store };
}
