import type { Report } from '@wildland/core/reports/report';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Notice } from '../../../ui/Notice';
import { useReportStore } from './useReportStore';

const MIN_IDLE_DURATION_MS = 30 * MINUTE_MS;

/** Keeps a drill or an earlier incident from being read out as the present one. */
export function ResumedReportNotice({ report }: { report: Report }): ReactNode {
  const { clock } = useRuntime();
  const { runSave, showToast } = useFeedback();
  const store = useReportStore(report.kind);
  const [wasIdle] = useState(
    () => clock.getTimeMs() - (report.editedAt ?? report.startedAt) >= MIN_IDLE_DURATION_MS,
  );

  async function startReport(): Promise<void> {
    await store.startReport();
    showToast('Earlier report moved to Finished reports');
  }

  return (
    wasIdle && (
      <Notice
        tone="warning"
        message={`This is the report you started at ${format(report.startedAt, 'HH:mm')}.`}
        action={{ label: 'Start new', onPress: () => runSave(startReport) }}
      />
    )
  );
}
