import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import { getFieldValue, type Report } from '@wildland/core/reports/report';
import type { FieldDefinition } from '@wildland/core/reports/reportForm';
import { buildReportScript } from '@wildland/core/reports/reportScript';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { LabeledControl } from '../../editor/LabeledControl';
import { LocationEditor } from './LocationEditor';
import { LocationReadout } from './LocationReadout';
import { useEvacuationSites } from './useEvacuationSites';

interface ReportScriptProps {
  report: Report;
  /** A finished report shows only what was entered, and nothing from today's map or GPS. */
  isFinished: boolean;
}

function NearestSites({ origin }: { origin: Position }): ReactNode {
  const sites = useEvacuationSites(origin);
  return (
    sites.length > 0 && (
      <LabeledControl label="If asked: nearest sites, from the patient">
        {sites.map(({ feature, distanceAndBearing }) => (
          <Text key={feature.id} variant="statValue">
            {`${getFeatureTitle(feature)}, ${distanceAndBearing}`}
          </Text>
        ))}
      </LabeledControl>
    )
  );
}

function FieldText({
  field,
  report,
  isFinished,
}: ReportScriptProps & { field: FieldDefinition }): ReactNode {
  if (field.type !== 'location') {
    return <Text variant="screenTitle">{getFieldValue(report, field.key).trim()}</Text>;
  }
  if (!isFinished) return <LocationEditor isReadingAloud label={field.label} report={report} />;
  return report.location ? (
    <LocationReadout location={report.location} />
  ) : (
    <Text color="textMuted">Not recorded</Text>
  );
}

/** The fields that have a value, in large type, and a reminder of those that have none. */
export function ReportScript({ report, isFinished }: ReportScriptProps): ReactNode {
  return buildReportScript(report).map(
    ({ title, instruction, filledFields, blankLabels, hasEvacuationSites }) => (
      <Section key={title} title={title}>
        <Card>
          {!isFinished && instruction !== undefined && (
            <Text variant="rowTitle">{instruction}</Text>
          )}
          {filledFields.map((field) => (
            <LabeledControl key={field.key} label={field.label}>
              <FieldText field={field} report={report} isFinished={isFinished} />
            </LabeledControl>
          ))}
          {isFinished && filledFields.length === 0 && (
            <Text color="textMuted">Nothing entered</Text>
          )}
          {!isFinished && blankLabels.length > 0 && (
            <LabeledControl label="Not entered. Say what you know:">
              <Text>{blankLabels.join('\n')}</Text>
            </LabeledControl>
          )}
          {!isFinished && hasEvacuationSites && report.location && (
            <NearestSites origin={report.location.position} />
          )}
        </Card>
      </Section>
    ),
  );
}
