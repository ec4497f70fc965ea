import type { ReportKind } from '@wildland/core/reports/report';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Fragment, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Row } from '../../../ui/layout';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/Screen';
import { GuideButton } from '../GuideButton';
import { TOOLS } from '../tools';
import { NotSentNotice } from './NotSentNotice';
import { ReportForm } from './ReportForm';
import { ReportTimer } from './ReportTimer';
import { ResumedReportNotice } from './ResumedReportNotice';
import { useOpenReport } from './useOpenReport';
import { useReportStore } from './useReportStore';

function ReportScreen({ kind }: { kind: ReportKind }): ReactNode {
  const report = useOpenReport(kind);
  const store = useReportStore(kind);
  const { confirmAction, runSave } = useFeedback();

  async function confirmFinish(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Finish this report?',
      message: 'It moves to Finished reports, where you can read it but not change it.',
      confirmLabel: 'Finish',
    });
    if (!isConfirmed) return;
    runSave(async () => {
      await store.finishReport();
      router.dismissTo('/tools');
    });
  }

  return (
    <Screen
      title={TOOLS[kind].title}
      subtitle="Saved on this device only"
      headerActions={<GuideButton tool={TOOLS[kind]} />}
      footer={
        report && (
          <Row gap="lg">
            <ReportTimer startedAt={report.startedAt} />
            <Button
              grow
              variant="accent"
              icon={Megaphone}
              label="Read aloud"
              onPress={() => router.navigate(`/tools/reports/${report.id}`)}
            />
          </Row>
        )
      }
    >
      <NotSentNotice kind={kind} />
      {report ? (
        <Fragment key={report.id}>
          <ResumedReportNotice report={report} />
          <ReportForm report={report} />
          <Button variant="secondary" label="Finish report" onPress={() => void confirmFinish()} />
        </Fragment>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function MedicalReportScreen(): ReactNode {
  return <ReportScreen kind="medical" />;
}

export function SizeUpReportScreen(): ReactNode {
  return <ReportScreen kind="sizeUp" />;
}
