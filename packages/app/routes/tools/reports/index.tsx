export { FinishedReportsScreen as default } from '../../../src/features/tools/reports/FinishedReportsScreen';
