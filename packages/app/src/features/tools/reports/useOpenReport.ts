import type { Report, ReportKind } from '@wildland/core/reports/report';
import { useEffect, useState } from 'react';
import { useSettingValue } from '../../../runtime/useSetting';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { OPEN_REPORT_SETTINGS } from './ReportStore';
import { useReportStore } from './useReportStore';

/** Opens the report of `kind`, which is null until then. */
export function useOpenReport(kind: ReportKind): Report | null {
  const store = useReportStore(kind);
  const { showSaveError } = useFeedback();
  const report = useSettingValue(OPEN_REPORT_SETTINGS[kind]);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void store
      .openReport()
      .catch(showSaveError)
      .then(() => setIsOpen(true));
  }, [store, showSaveError]);

  return isOpen ? report : null;
}
