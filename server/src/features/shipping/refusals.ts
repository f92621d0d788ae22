import { limits } from '@bogosa/contract';

import { Refusal } from '../../platform/refusal';
import { COLUMNS } from './columns';

export function columnsMissing(): Refusal {
  const { number, trackingNo } = COLUMNS;
  return new Refusal(400, 'columns_missing', {
    en: `The file needs the columns “${number.title.en}” and “${trackingNo.title.en}”. Start from an export`,
    ko: `‘${number.title.ko}’와 ‘${trackingNo.title.ko}’ 열이 있어야 해요. 내려받은 파일에 입력해 주세요`,
  });
}

export function columnTwice(title: string): Refusal {
  return new Refusal(400, 'column_twice', {
    en: `The file has two columns for “${title}”. Remove one`,
    ko: `‘${title}’ 열이 두 개 있어요. 하나를 지워 주세요`,
  });
}

export function severalSheets(): Refusal {
  return new Refusal(400, 'several_sheets', {
    en: 'More than one sheet of this file has tracking numbers. Keep only the one to import',
    ko: '운송장 번호가 있는 시트가 여러 개예요. 올릴 시트만 남겨 주세요',
  });
}

export function tooManyRows(): Refusal {
  const rows = limits.shippingSheet.rows.toLocaleString('en-US');
  return new Refusal(413, 'too_many_rows', {
    en: `A file can have ${rows} rows. Split this one`,
    ko: `한 파일에 ${rows}행까지 올릴 수 있어요. 파일을 나눠 주세요`,
  });
}

export function unknownOrder(): Refusal {
  return new Refusal(404, 'not_found', {
    en: 'You have no order with this number',
    ko: '이 번호의 주문이 없어요',
  });
}

export function carrierMissing(): Refusal {
  return new Refusal(400, 'carrier_missing', {
    en: 'This row names no carrier',
    ko: '택배사가 비어 있어요',
  });
}

const CHANGES = {
  address: { en: 'The buyer changed the address', ko: '구매자가 배송지를 바꿨어요' },
  items: { en: 'Some of its units were refunded', ko: '일부 수량이 환불됐어요' },
};

export function changedSinceExport(what: keyof typeof CHANGES): Refusal {
  return new Refusal(409, `${what}_changed`, {
    en: `${CHANGES[what].en} after the export. Ship it from the order, or export again`,
    ko: `파일을 내려받은 뒤에 ${CHANGES[what].ko}. 주문 화면에서 발송하거나 다시 내려받아 주세요`,
  });
}

export function orderRepeated(row: number): Refusal {
  return new Refusal(409, 'repeated', {
    en: `This order is also on row ${row}`,
    ko: `${row}행에도 같은 주문이 있어요`,
  });
}

export function trackingNoRepeated(row: number): Refusal {
  return new Refusal(409, 'repeated', {
    en: `Row ${row} has the same tracking number, for another address`,
    ko: `${row}행에도 같은 운송장 번호가 있는데 배송지가 달라요`,
  });
}
