import { XLSX } from '@bogosa/contract';

export interface FileType {
  mimeType: string;
  /** What iOS calls it. */
  UTI: string;
}

export const CSV_FILE: FileType = {
  mimeType: 'text/csv',
  UTI: 'public.comma-separated-values-text',
};
export const XLSX_FILE: FileType = {
  mimeType: XLSX,
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};
