import type { Report } from '@wildland/core/reports/report';
import { MINUTE_MS, SECOND_MS } from '@wildland/core/time/durations';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useNowMs } from '../../../runtime/useNowMs';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Notice } from '../../../ui/Notice';
import { useReportStore } from './useReportStore';

const MIN_IDLE_DURATION_MS = 30 * MINUTE_MS;

/** Keeps a drill or an earlier incident from being read out as the present one. */
export function ResumedReportNotice({ report }: { report: Report }): ReactNode {
  const { runSave, showSnackbar } = useFeedback();
  const store = useReportStore(report.kind);
  // The form can stay mounted for hours while the phone is locked.
  const idleDurationMs = useNowMs(SECOND_MS) - (report.editedAt ?? report.startedAt);
  const [wasIdle, setWasIdle] = useState(false);
  if (!wasIdle && idleDurationMs >= MIN_IDLE_DURATION_MS) setWasIdle(true);

  async function startReport(): Promise<void> {
    await store.startReport();
    showSnackbar({
      message: 'New report started',
      action: { label: 'Undo', onPress: () => runSave(() => store.reopenReport(report)) },
    });
  }

  return (
    wasIdle && (
      <Notice
        tone="warning"
        message={`You started this report at ${format(report.startedAt, 'HH:mm')}.`}
        action={{ label: 'Start new', onPress: () => runSave(startReport) }}
      />
    )
  );
}
