import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import { getFieldValue, type Report } from '@wildland/core/reports/report';
import type { FieldDefinition } from '@wildland/core/reports/reportForm';
import { listReportSections } from '@wildland/core/reports/reportSections';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { LabeledControl } from '../../editor/LabeledControl';
import { LocationReadout, LocationWarning } from './LocationReadout';
import { useEvacuationSites } from './useEvacuationSites';

interface ReportScriptProps {
  report: Report;
  /** A finished report shows nothing from today's map or GPS. */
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
  if (!report.location) {
    return <Notice tone="warning" message="No position. Describe the location." />;
  }
  return (
    <>
      <LocationReadout location={report.location} />
      {!isFinished && <LocationWarning location={report.location} />}
    </>
  );
}

/** The fields that have a value, in large type. */
export function ReportScript({ report, isFinished }: ReportScriptProps): ReactNode {
  return listReportSections(report).map(({ title, instruction, fields }) => {
    const filledFields = fields.filter(
      ({ type, key }) => type === 'location' || getFieldValue(report, key).trim() !== '',
    );
    const hasSites = fields.some(
      (field) => 'suggestionSource' in field && field.suggestionSource === 'evacuationSites',
    );
    return (
      <Section key={title} title={title}>
        <Card>
          {instruction !== undefined && <Text variant="rowTitle">{instruction}</Text>}
          {instruction === undefined && filledFields.length === 0 && (
            <Text color="textMuted">Nothing entered</Text>
          )}
          {filledFields.map((field) => (
            <LabeledControl key={field.key} label={field.label}>
              <FieldText field={field} report={report} isFinished={isFinished} />
            </LabeledControl>
          ))}
          {hasSites && !isFinished && report.location && (
            <NearestSites origin={report.location.position} />
          )}
        </Card>
      </Section>
    );
  });
}
