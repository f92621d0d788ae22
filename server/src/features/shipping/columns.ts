import { type Localized, plainText } from '@bogosa/contract';

import type { OrderRecord } from '../orders';

interface Column {
  title: Localized;
  width: number;
  /** What carriers' own files call it. */
  aliases?: string[];
}

export const COLUMNS = {
  number: {
    title: { en: 'Order number', ko: '주문번호' },
    width: 14,
    aliases: ['Order no', '고객주문번호'],
  },
  carrier: { title: { en: 'Carrier', ko: '택배사' }, width: 14 },
  trackingNo: {
    title: { en: 'Tracking number', ko: '운송장 번호' },
    width: 18,
    aliases: ['Tracking no', '송장번호'],
  },
  recipient: { title: { en: 'Recipient', ko: '받는 분' }, width: 12 },
  phone: { title: { en: 'Phone', ko: '전화번호' }, width: 16 },
  postcode: { title: { en: 'Postcode', ko: '우편번호' }, width: 10 },
  address: { title: { en: 'Address', ko: '주소' }, width: 48 },
  note: { title: { en: 'Delivery note', ko: '배송 메모' }, width: 24 },
  items: { title: { en: 'Items', ko: '상품' }, width: 48 },
  units: { title: { en: 'Units', ko: '수량' }, width: 8 },
  paidOn: { title: { en: 'Paid on', ko: '결제일' }, width: 12 },
  checkCode: { title: { en: 'Check code', ko: '확인 코드' }, width: 12 },
} satisfies Record<string, Column>;
export type ColumnName = keyof typeof COLUMNS;

const fold = (title: string): string =>
  plainText(title)
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

/** In either language, whatever its case, spacing and punctuation. */
export function isTitleOf(name: ColumnName, cell: string): boolean {
  const { title, aliases = [] }: Column = COLUMNS[name];
  return [...Object.values(title), ...aliases].some((known) => fold(known) === fold(cell));
}

/**
 * Tells what a row was exported with: which address, and how many units had been refunded. The
 * letters keep a spreadsheet from taking it for a number.
 */
export function checkCode({
  addressChangedAt,
  lines,
}: Pick<OrderRecord, 'addressChangedAt' | 'lines'>): string {
  const refunded = lines.reduce((sum, { refundedQty }) => sum + refundedQty, 0);
  return `A${(addressChangedAt?.getTime() ?? 0).toString(36).toUpperCase()}-R${refunded}`;
}

/** A file without the column can only be trusted with orders that never changed. */
export const UNCHANGED = checkCode({ addressChangedAt: null, lines: [] });
