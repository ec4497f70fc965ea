import { getFieldValue, type Report } from './report';
import type { FieldDefinition, SectionDefinition } from './reportForm';
import { listReportSections } from './reportSections';

interface ScriptSection extends Omit<SectionDefinition, 'fields'> {
  /** Includes the location field, whether or not the report has a location. */
  filledFields: FieldDefinition[];
  /** What the reader must still say from memory. */
  blankLabels: string[];
  hasEvacuationSites: boolean;
}

/** The sections of `report` as they are read over the radio. */
export function buildReportScript(report: Report): ScriptSection[] {
  const isFilled = ({ type, key }: FieldDefinition): boolean =>
    type === 'location' || getFieldValue(report, key).trim() !== '';

  return listReportSections(report).map(({ fields, ...section }) => ({
    ...section,
    filledFields: fields.filter(isFilled),
    blankLabels: fields
      .filter((field) => !isFilled(field) && !field.isOptional)
      .map(({ label }) => label),
    hasEvacuationSites: fields.some(
      (field) => 'suggestionSource' in field && field.suggestionSource === 'evacuationSites',
    ),
  }));
}
