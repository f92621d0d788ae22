export { ReportSheet } from './ReportSheet';
export type { Reported } from './hideReported';
