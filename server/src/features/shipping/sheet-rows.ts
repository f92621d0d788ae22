import { limits, plainText } from '@bogosa/contract';

import { type Cell, readSpreadsheet, type SheetRow } from '../../platform/spreadsheet';
import { parseOrderNumber } from '../orders';
import { type ColumnName, isTitleOf, UNCHANGED } from './columns';
import { columnsMissing, columnTwice, severalSheets, tooManyRows } from './refusals';

/** What a row of a seller's spreadsheet says. */
export interface ShippingRow {
  row: number;
  number: string;
  carrier: string;
  trackingNo: string;
  checkCode: string;
}

/** Titles and notes may stand above the header. */
const ROWS_ABOVE = 20;
const MAX_COLUMNS = 100;

const textOf = (cell: Cell | undefined): string => plainText(String(cell ?? ''));

/**
 * A spreadsheet keeps 15 digits of a number, and 6 once it has been through a CSV file. Such a
 * number is given as the spreadsheet shows it, which is how it is told from a whole one.
 */
function trackingNoOf(cell: Cell | undefined): string {
  const isRounded =
    typeof cell === 'number' && (cell >= 1e15 || (cell >= 1e11 && cell % 1e6 === 0));
  return isRounded ? cell.toExponential() : textOf(cell);
}

function placeOf(name: ColumnName, { cells }: SheetRow): number {
  const [place = -1, another] = cells.flatMap((cell, at) =>
    isTitleOf(name, textOf(cell)) ? at : [],
  );
  if (another !== undefined) throw columnTwice(textOf(cells[another]));
  return place;
}

function isHeader({ cells }: SheetRow): boolean {
  const names = ['number', 'trackingNo'] as const;
  return names.every((name) => cells.some((cell) => isTitleOf(name, textOf(cell))));
}

function rowsUnderHeader(sheet: SheetRow[], usualCarrier: string): ShippingRow[] | undefined {
  const start = sheet.slice(0, ROWS_ABOVE).findIndex(isHeader);
  const header = sheet[start];
  if (!header) return undefined;
  const body = sheet.slice(start + 1);
  if (body.length > limits.shippingSheet.rows) throw tooManyRows();

  const places = {
    number: placeOf('number', header),
    carrier: placeOf('carrier', header),
    trackingNo: placeOf('trackingNo', header),
    checkCode: placeOf('checkCode', header),
  };
  return body
    .map(({ line, cells }) => ({
      row: line,
      number: textOf(cells[places.number]),
      carrier: textOf(cells[places.carrier]) || usualCarrier,
      trackingNo: trackingNoOf(cells[places.trackingNo]),
      checkCode: textOf(cells[places.checkCode]).toUpperCase() || UNCHANGED,
    }))
    .filter(({ number, trackingNo }) => trackingNo || parseOrderNumber(number));
}

export async function readShippingRows(bytes: Buffer, usualCarrier = ''): Promise<ShippingRow[]> {
  const { rows, unpackedBytes } = limits.shippingSheet;
  const bounds = { unpackedBytes, rows: ROWS_ABOVE + rows + 1, columns: MAX_COLUMNS };
  const lists = (await readSpreadsheet(bytes, bounds))
    .map((sheet) => rowsUnderHeader(sheet, usualCarrier))
    .filter((list) => list !== undefined);
  const [filled, another] = lists.filter((list) => list.some(({ trackingNo }) => trackingNo));
  if (another) throw severalSheets();
  const list = filled ?? lists[0];
  if (!list) throw columnsMissing();
  return list;
}
