import type { Report } from '@wildland/core/reports/report';
import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDocuments } from '../../../runtime/useDocuments';
import { useSettingValue } from '../../../runtime/useSetting';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { TOOLS } from '../tools';
import { useDeleteDocument } from '../useDeleteDocument';
import { formatReportDetails } from './FinishedReportsScreen';
import { NotSentNotice } from './NotSentNotice';
import { ReportScript } from './ReportScript';
import { finishedReportCollection, OPEN_REPORT_SETTINGS } from './ReportStore';
import { ReportTimer } from './ReportTimer';
import { useReportPrefill } from './useReportPrefill';

function ReadAloudScreen({ report }: { report: Report }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useReportPrefill(report, { isReadingAloud: true });
  return (
    <Screen
      title="Read aloud"
      subtitle={TOOLS[report.kind].title}
      footer={
        <Row gap="lg">
          <ReportTimer startedAt={report.startedAt} />
          <Button grow variant="secondary" icon={Pencil} label="Edit" onPress={navigateBack} />
        </Row>
      }
    >
      <NotSentNotice kind={report.kind} />
      <ReportScript report={report} isFinished={false} />
    </Screen>
  );
}

function FinishedReportScreen({ report }: { report: Report }): ReactNode {
  const deleteReport = useDeleteDocument(finishedReportCollection, 'Report deleted');
  return (
    <Screen
      title={TOOLS[report.kind].title}
      subtitle={formatReportDetails(report)}
      headerActions={
        <IconButton
          label="Delete report"
          icon={Trash}
          color="danger"
          variant="plain"
          onPress={() => {
            navigateBack();
            deleteReport(report);
          }}
        />
      }
    >
      <ReportScript report={report} isFinished />
    </Screen>
  );
}

export function ReadReportScreen(): ReactNode {
  const { reportId } = useLocalSearchParams();
  const medicalReport = useSettingValue(OPEN_REPORT_SETTINGS.medical);
  const sizeUpReport = useSettingValue(OPEN_REPORT_SETTINGS.sizeUp);
  const finishedReports = useDocuments(finishedReportCollection);

  const openReport = [medicalReport, sizeUpReport].find((report) => report?.id === reportId);
  if (openReport) return <ReadAloudScreen report={openReport} />;
  if (!finishedReports) return null;
  const finishedReport = finishedReports.find(({ id }) => id === reportId);
  return finishedReport ? <FinishedReportScreen report={finishedReport} /> : <NotFoundScreen />;
}
