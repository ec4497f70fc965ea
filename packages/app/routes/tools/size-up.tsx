export { SizeUpReportScreen as default } from '../../src/features/tools/reports/ReportScreen';
