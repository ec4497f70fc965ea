export { MedicalReportScreen as default } from '../../src/features/tools/reports/ReportScreen';
