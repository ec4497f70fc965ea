import { listMedicalSections } from './medicalForm';
import type { Report } from './report';
import type { SectionDefinition } from './reportForm';
import { SIZE_UP_SECTIONS } from './sizeUpForm';

export function listReportSections(report: Report): SectionDefinition[] {
  return report.kind === 'medical' ? listMedicalSections(report) : SIZE_UP_SECTIONS;
}
