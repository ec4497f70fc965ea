export { ReadReportScreen as default } from '../../../src/features/tools/reports/ReadReportScreen';
