import { getFieldValue, type Report } from '@wildland/core/reports/report';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useDocuments } from '../../../runtime/useDocuments';
import { EmptyState } from '../../../ui/EmptyState';
import { GroupedList } from '../../../ui/GroupedList';
import { IconTile } from '../../../ui/IconTile';
import { joinDetails } from '../../../ui/joinDetails';
import { ListRow } from '../../../ui/ListRow';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/Screen';
import { TOOLS } from '../tools';
import { finishedReportCollection } from './ReportStore';

export function formatReportDetails(report: Report): string {
  return joinDetails(
    format(report.startedAt, 'MMM d, yyyy, HH:mm'),
    getFieldValue(report, 'incidentName'),
  );
}

function ReportList({ reports }: { reports: Report[] }): ReactNode {
  if (reports.length === 0) {
    return (
      <EmptyState
        icon={Archive}
        title="No finished reports"
        message="Medical and size-up reports are kept here when you finish them."
      />
    );
  }
  const rows = [...reports]
    .sort((a, b) => b.startedAt - a.startedAt)
    .map((report) => ({
      key: report.id,
      renderRow: () => (
        <ListRow
          leading={<IconTile icon={TOOLS[report.kind].icon} />}
          title={TOOLS[report.kind].title}
          subtitle={formatReportDetails(report)}
          onPress={() => router.push(`/tools/reports/${report.id}`)}
        />
      ),
    }));
  return <GroupedList groups={[{ title: 'On this device only', rows }]} />;
}

export function FinishedReportsScreen(): ReactNode {
  const reports = useDocuments(finishedReportCollection);
  return (
    <Screen title="Finished reports" isScrollable={false}>
      {reports ? <ReportList reports={reports} /> : <LoadingState />}
    </Screen>
  );
}
