import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useDocuments } from '../../runtime/useDocuments';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { finishedReportCollection } from './reports/ReportStore';
import { useReportStatus } from './reports/useReportStatus';
import { MedicalTile, ToolTile } from './ToolTile';
import { TOOLS } from './tools';

export function ToolsScreen(): ReactNode {
  const medicalStatus = useReportStatus('medical');
  const sizeUpStatus = useReportStatus('sizeUp');
  const finishedCount = useDocuments(finishedReportCollection)?.length ?? 0;
  return (
    <Screen isTab title="Tools" subtitle="All of these work without signal">
      <Column gap="md">
        <MedicalTile description={medicalStatus ?? 'The 8-line, with your position'} />
        <Row gap="md" align="stretch">
          <ToolTile tool={TOOLS.weather} description="Humidity, fuel moisture, ignition" />
          <ToolTile
            tool={TOOLS.sizeUp}
            description={sizeUpStatus ?? 'Your first report on scene'}
          />
        </Row>
        <Row gap="md" align="stretch">
          <ToolTile tool={TOOLS.escapeRoutes} description="Walking time in each direction" />
          <ToolTile tool={TOOLS.safetyZone} description="Separation distance and acres" />
        </Row>
        {finishedCount > 0 && (
          <ListGroup>
            <ListRow
              icon={Archive}
              title="Finished reports"
              value={String(finishedCount)}
              onPress={() => router.push('/tools/reports')}
            />
          </ListGroup>
        )}
      </Column>
    </Screen>
  );
}
