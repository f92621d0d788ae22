import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import type { Response } from 'express';

export type Cell = string | number | null;

interface CsvFile {
  fileName: string;
  columns: string[];
  rows: AsyncIterable<Cell[]>;
}

/** Streams the rows as a download, in the form that Excel reads as UTF-8. */
export function sendCsv(response: Response, { fileName, columns, rows }: CsvFile): Promise<void> {
  response.attachment(fileName).set('Cache-Control', 'no-store');
  const csv = stringify({
    bom: true,
    header: true,
    columns,
    record_delimiter: 'windows',
    // Titles and captions are other people's text. Quotes hold where Excel splits on semicolons.
    escape_formulas: true,
    quoted_string: true,
    // A negative amount is no formula.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
  return pipeline(rows, csv, response);
}
