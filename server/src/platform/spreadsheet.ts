import { MEGABYTE, SECOND_MS, XLSX } from '@bogosa/contract';
import type { Response } from 'express';
import pLimit from 'p-limit';

import { Refusal } from './refusal';
import { runInWorker } from './worker';

/** A string is a text cell, which keeps its leading zeros and is never a formula. */
export type Cell = string | number | null;

export interface Sheet {
  columns: { title: string; width: number }[];
  rows: Cell[][];
}

const oneAtATime = pLimit(1);
const BOUNDS = { heapMb: 256, timeoutMs: 30 * SECOND_MS };

// The writer cannot stream: it builds the whole file, and half of what that takes is garbage.
const WRITE = {
  ...BOUNDS,
  youngHeapMb: 3,
  packages: ['write-excel-file/node'],
  source: `async ([write], { columns, rows }) => {
    const toCell = (value) => typeof value === 'number' ? value : { value, type: String, format: '@' };
    const titles = columns.map(({ title }) => ({ value: title, fontWeight: 'bold' }));
    return write([titles, ...rows.map((row) => row.map(toCell))], {
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
    }).toBuffer();
  }`,
};

/** Empty cells are formatted as text too, so that a long number typed into one stays whole. */
export async function writeSpreadsheet({ columns, rows }: Sheet): Promise<Buffer> {
  return Buffer.from(await oneAtATime(() => runInWorker<Uint8Array>(WRITE, { columns, rows })));
}

export async function sendSpreadsheet(
  response: Response,
  { fileName, ...sheet }: Sheet & { fileName: string },
): Promise<void> {
  const bytes = await writeSpreadsheet(sheet);
  response.attachment(fileName).type(XLSX).set('Cache-Control', 'no-store').send(bytes);
}

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  line: number;
  cells: Cell[];
}

export interface ReadBounds {
  unpackedBytes: number;
  /** Of each sheet, the rows and columns past these are left out. */
  rows: number;
  columns: number;
}

// The reader unpacks whatever it is given, so it is given parts that were unpacked within a bound.
const READ = {
  ...BOUNDS,
  packages: ['read-excel-file/node', 'fflate'],
  source: `async ([read, { unzipSync, zipSync }], { bytes, unpackedBytes, rows, columns }) => {
    let total = 0;
    const parts = unzipSync(bytes, { filter: (part) => (total += part.originalSize) <= unpackedBytes });
    if (total > unpackedBytes) return null;
    const toCell = (value) => value === null || typeof value === 'number' ? value : String(value);
    return (await read(Buffer.from(zipSync(parts, { level: 0 })))).map(({ data }) => data
      .flatMap((cells, place) => cells.some((cell) => cell !== null) ? { line: place + 1, cells } : [])
      .slice(0, rows)
      .map(({ line, cells }) => ({ line, cells: cells.slice(0, columns).map(toCell) })));
  }`,
};

function notASpreadsheet(): Refusal {
  return new Refusal(400, 'not_a_spreadsheet', {
    en: "This file couldn't be read. Save it as an Excel workbook (.xlsx) with no password",
    ko: '파일을 읽을 수 없어요. 암호 없이 Excel 통합 문서(.xlsx)로 저장해 주세요',
  });
}

/** Gives each sheet's rows, without the empty ones. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  bounds: ReadBounds,
): Promise<SheetRow[][]> {
  const sheets = await oneAtATime(() =>
    runInWorker<SheetRow[][] | null>(READ, { ...bounds, bytes }),
  ).catch(() => Promise.reject(notASpreadsheet()));
  if (sheets) return sheets;
  const size = `${bounds.unpackedBytes / MEGABYTE} MB`;
  throw new Refusal(413, 'too_large', {
    en: `This workbook holds more than ${size}. Remove its other sheets and pictures`,
    ko: `파일의 내용이 ${size}를 넘어요. 다른 시트와 그림을 지워 주세요`,
  });
}
