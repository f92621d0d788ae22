import { setImmediate as letOthersRun } from 'node:timers/promises';

import {
  type api,
  type Language,
  limits,
  type Parcel,
  parcelKey,
  type ReadyRow,
  type ResponseOf,
  shipmentSchema,
  type ShippingPreview,
} from '@bogosa/contract';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { digestOf } from '../../platform/digest';
import { Refusal } from '../../platform/refusal';
import { validated } from '../../platform/validate';
import {
  lockOrderFor,
  needsShipping,
  type OrderRecord,
  orders,
  parseOrderNumber,
  refundedKrwOf,
  selectOrders,
  ship,
} from '../orders';
import { checkCode } from './columns';
import {
  carrierMissing,
  changedSinceExport,
  orderRepeated,
  trackingNoRepeated,
  unknownOrder,
} from './refusals';
import type { ShippingRow } from './sheet-rows';

/** A row that is fine on its own. */
interface Candidate {
  ready: ReadyRow;
  parcel: string;
  destination: string;
  isShipped: boolean;
}

function requireUnchanged(exported: string, current: string): void {
  if (exported === current) return;
  throw changedSinceExport(exported.split('-')[0] === current.split('-')[0] ? 'items' : 'address');
}

function checkRow(row: ShippingRow, order: OrderRecord | undefined): Candidate {
  if (!order) throw unknownOrder();
  if (!row.carrier) throw carrierMissing();
  const shipment = validated(shipmentSchema, row);
  const isShipped = !needsShipping(order, shipment);
  if (!isShipped) requireUnchanged(row.checkCode, checkCode(order));

  const { postcode, line1, line2 = '' } = order.address ?? {};
  const addressChangedAt = order.addressChangedAt?.toISOString() ?? null;
  return {
    ready: {
      ...shipment,
      row: row.row,
      number: String(order.number),
      orderId: order.id,
      addressChangedAt,
      refundedKrw: refundedKrwOf(order),
    },
    parcel: parcelKey(shipment),
    destination: digestOf([postcode, line1, line2]),
    isShipped,
  };
}

/** For each candidate, another of its group that differs from it, if there is one. */
function rivalsAmong(
  candidates: Candidate[],
  groupOf: (candidate: Candidate) => string,
  detailOf: (candidate: Candidate) => string,
): (candidate: Candidate) => Candidate | undefined {
  // Two members that differ are enough to find a rival for any other.
  const groups = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    const group = groups.get(groupOf(candidate)) ?? [];
    const isNew = group.every((other) => detailOf(other) !== detailOf(candidate));
    if (isNew && group.length < 2) groups.set(groupOf(candidate), [...group, candidate]);
  }
  return (candidate) =>
    groups.get(groupOf(candidate))?.find((other) => detailOf(other) !== detailOf(candidate));
}

/**
 * Rows that contradict one another are all held back, since either may be the right one. Orders
 * for one address may share a parcel.
 */
function repeatCheck(candidates: Candidate[]): (candidate: Candidate) => void {
  const otherParcel = rivalsAmong(
    candidates,
    ({ ready }) => ready.orderId,
    ({ parcel }) => parcel,
  );
  const otherPlace = rivalsAmong(
    candidates,
    ({ parcel }) => parcel,
    ({ destination }) => destination,
  );
  const firstRows = new Map(candidates.toReversed().map(({ ready }) => [ready.orderId, ready.row]));
  return (candidate) => {
    const { orderId, row } = candidate.ready;
    const orderRow = otherParcel(candidate)?.ready.row ?? firstRows.get(orderId) ?? row;
    if (orderRow !== row) throw orderRepeated(orderRow);
    const parcelRow = otherPlace(candidate)?.ready.row;
    if (parcelRow) throw trackingNoRepeated(parcelRow);
  };
}

async function findSales(db: Db, sellerId: string, rows: ShippingRow[]): Promise<OrderRecord[]> {
  const numbers = rows.flatMap(({ number }) => parseOrderNumber(number) ?? []);
  return selectOrders(
    db,
    and(inArray(orders.number, numbers), isNotNull(orders.paidAt), eq(orders.sellerId, sellerId)),
  );
}

function describe(error: unknown, language: Language): { code: string; message: string } {
  if (!(error instanceof Refusal)) throw error;
  return { code: error.code, message: error.text[language] };
}

export async function previewShipping(
  db: Db,
  sellerId: string,
  rows: ShippingRow[],
  language: Language,
): Promise<ShippingPreview> {
  const filled = rows.filter(({ trackingNo }) => trackingNo);
  const problems: ShippingPreview['problems'] = [];
  const attempt = <Result>(
    { row, number }: ShippingRow | ReadyRow,
    check: () => Result,
  ): Result[] => {
    try {
      return [check()];
    } catch (error) {
      problems.push({ row, number: number.slice(0, 40), ...describe(error, language) });
      return [];
    }
  };

  const candidates: Candidate[] = [];
  for (let start = 0; start < filled.length; start += limits.shippingSheet.batch) {
    const batch = filled.slice(start, start + limits.shippingSheet.batch);
    const sales = new Map(
      (await findSales(db, sellerId, batch)).map((order) => [order.number, order]),
    );
    for (const row of batch) {
      const order = sales.get(parseOrderNumber(row.number) ?? 0);
      candidates.push(...attempt(row, () => checkRow(row, order)));
    }
    await letOthersRun();
  }

  const requireNoRepeat = repeatCheck(candidates);
  const shipped = candidates.filter(({ isShipped }) => isShipped);
  const unshipped = candidates.filter(({ isShipped }) => !isShipped);
  const ready = unshipped.flatMap((candidate) =>
    attempt(candidate.ready, () => {
      requireNoRepeat(candidate);
      return candidate.ready;
    }),
  );
  return {
    ready,
    problems: problems.sort((one, other) => one.row - other.row),
    shippedCount: new Set(shipped.map(({ ready }) => ready.orderId)).size,
    blankCount: rows.length - filled.length,
  };
}

/** A transaction each, so that one order holds up no other and no lock is held for long. */
export async function shipParcels(
  ctx: Context,
  memberId: string,
  parcels: Parcel[],
  language: Language,
): Promise<ResponseOf<typeof api.shipOrders>['refused']> {
  const refused = [];
  for (const { orderId, ...request } of parcels) {
    try {
      await ctx.transaction(async (tx) =>
        ship(ctx, tx, await lockOrderFor(tx, { memberId, orderId, party: 'seller' }), request),
      );
    } catch (error) {
      refused.push({ orderId, ...describe(error, language) });
    }
    await letOthersRun();
  }
  return refused;
}
