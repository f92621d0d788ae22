export { ReportSheet } from './ReportSheet';
export { rereadChats } from './hideReported';
