import { setImmediate as letOthersRun } from 'node:timers/promises';

import { describeUnits, formatPhone, type Language, limits } from '@bogosa/contract';
import { and, gt } from 'drizzle-orm';

import { seoulDay } from '../../platform/clock';
import type { Db } from '../../platform/db';
import type { Cell, Sheet } from '../../platform/spreadsheet';
import { keptUnits, linesOf, type OrderRecord, orders, selectOrders } from '../orders';
import { checkCode, type ColumnName, COLUMNS } from './columns';
import { awaitsShippingBy, findLastCarrier } from './workload';

function rowOf(order: OrderRecord, carrier: string | null): Cell[] {
  const { address } = order;
  const lines = linesOf(order.lines, keptUnits(order.lines));
  const cells: Record<ColumnName, Cell | undefined> = {
    number: String(order.number),
    carrier,
    trackingNo: null,
    recipient: address?.recipient,
    phone: address && formatPhone(address.phone),
    postcode: address?.postcode,
    address: [address?.line1, address?.line2].filter(Boolean).join(' '),
    note: address?.note,
    items: lines.map(describeUnits).join(' / '),
    units: lines.reduce((sum, { qty }) => sum + qty, 0),
    paidOn: seoulDay(order.paidAt ?? order.createdAt),
    checkCode: checkCode(order),
  };
  return (Object.keys(COLUMNS) as ColumnName[]).map((name) => cells[name] ?? null);
}

/** A row for each parcel, of as many of the oldest orders as one import can take. */
export async function sheetToShip(db: Db, sellerId: string, language: Language): Promise<Sheet> {
  const { rows: maxRows, batch } = limits.shippingSheet;
  const carrier = await findLastCarrier(db, sellerId);
  const rows: Cell[][] = [];
  let last: OrderRecord | undefined;
  do {
    const found: OrderRecord[] = await selectOrders(
      db,
      and(awaitsShippingBy(sellerId), last && gt(orders.id, last.id)),
    )
      .orderBy(orders.id)
      .limit(batch);
    rows.push(...found.map((order) => rowOf(order, carrier)));
    last = found[batch - 1];
    await letOthersRun();
  } while (last && rows.length < maxRows);
  const columns = Object.values(COLUMNS).map(({ title, width }) => ({
    title: title[language],
    width,
  }));
  return { columns, rows };
}
