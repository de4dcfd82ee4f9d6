export { ReportSheet } from './ReportSheet';
export { ReportsScreen } from './ReportsScreen';
