import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatAge } from '@wildland/core/time/formatDuration';
import { formatReadings } from '@wildland/core/weather/observation';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useDocuments } from '../../runtime/useDocuments';
import { useNowMs } from '../../runtime/useNowMs';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { finishedReportCollection } from './reports/ReportStore';
import { useReportStatus } from './reports/useReportStatus';
import { MedicalTile, ToolTile } from './ToolTile';
import { openWeatherLog, TOOLS } from './tools';
import { useObservations } from './weather/useObservations';

function SavedRecords(): ReactNode {
  const nowMs = useNowMs(MINUTE_MS);
  const observation = useObservations()?.[0];
  const reportCount = useDocuments(finishedReportCollection)?.length ?? 0;
  if (!observation && reportCount === 0) return null;
  return (
    <ListGroup>
      {observation && (
        <ListRow
          icon={ChartLine}
          title="Weather log"
          subtitle={joinDetails(formatReadings(observation), formatAge(nowMs - observation.timeMs))}
          onPress={openWeatherLog}
        />
      )}
      {reportCount > 0 && (
        <ListRow
          icon={Archive}
          title="Finished reports"
          value={String(reportCount)}
          onPress={() => router.push('/tools/reports')}
        />
      )}
    </ListGroup>
  );
}

export function ToolsScreen(): ReactNode {
  const medicalStatus = useReportStatus('medical');
  const sizeUpStatus = useReportStatus('sizeUp');
  return (
    <Screen isTab title="Tools" subtitle="All of these work without signal">
      <Column gap="md">
        <MedicalTile description={medicalStatus ?? 'The 8-line, with your position'} />
        <Row wrap gap="md" align="stretch">
          <ToolTile tool={TOOLS.weather} description="Humidity, fuel moisture, ignition" />
          <ToolTile
            tool={TOOLS.sizeUp}
            description={sizeUpStatus ?? 'Your first report on scene'}
          />
          <ToolTile tool={TOOLS.escapeRoutes} description="Walking time in each direction" />
          <ToolTile tool={TOOLS.safetyZone} description="Separation distance and acres" />
        </Row>
        <SavedRecords />
      </Column>
    </Screen>
  );
}
