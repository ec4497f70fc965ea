import { isReportInProgress, type ReportKind } from '@wildland/core/reports/report';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatAge } from '@wildland/core/time/formatDuration';
import { useNowMs } from '../../../runtime/useNowMs';
import { useSettingValue } from '../../../runtime/useSetting';
import { OPEN_REPORT_SETTINGS } from './ReportStore';

/** "In progress, started 12 min ago"; null when no report of `kind` is. */
export function useReportStatus(kind: ReportKind): string | null {
  const report = useSettingValue(OPEN_REPORT_SETTINGS[kind]);
  const nowMs = useNowMs(MINUTE_MS);
  return report && isReportInProgress(report, nowMs)
    ? `In progress, started ${formatAge(nowMs - report.startedAt)}`
    : null;
}
