import { api } from '@bogosa/contract';
import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';

import type { Client } from '../src/platform/http/client';
import type { Cell } from '../src/platform/spreadsheet';

export async function rowsIn(file: Buffer | string): Promise<Cell[][]> {
  return (await readSheet(file)) as Cell[][];
}

export async function fileOf(rows: Cell[][]): Promise<Buffer> {
  return writeExcelFile(rows).toBuffer();
}

/** The seller's export, header first. */
export async function exportToShip(seller: Client): Promise<Cell[][]> {
  return rowsIn(Buffer.from(await (await seller.send(api.exportToShip)).arrayBuffer()));
}

/** An export as its seller fills it in, with a tracking number of its own on each row. */
export function withTrackingNumbers([header = [], ...rows]: Cell[][]): Cell[][] {
  const filled = rows.map(([number, , , ...rest]) => [
    number ?? null,
    'CJ대한통운',
    `6891${number}`,
    ...rest,
  ]);
  return [header, ...filled];
}
