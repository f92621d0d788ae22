import { defineMessages } from '@/context';

const orders = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'order' : 'orders'}`;
const rows = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'row' : 'rows'}`;

export const shippingMessages = defineMessages({
  en: {
    search: 'Order number, name, phone or product',
    noMatch: 'No order matches',
    noMatchHint: 'Try another number, name or product.',
    noClaims: 'No refund requests',
    noClaimsHint: "Buyers' requests wait here until they are decided.",
    late: (count: number) => `${orders(count)} should have shipped by now`,
    unitsToPack: 'Units to pack',
    showAll: (count: number) => `Show all ${count}`,
    title: 'Ship by spreadsheet',
    exportStep: '1. Export the orders',
    exportHint: (count: number) => `${orders(count)} to ship, with each address and its items.`,
    exportLimit: (count: number) => `A file holds the oldest ${orders(count)}.`,
    export: 'Export spreadsheet',
    importStep: '2. Import tracking numbers',
    importHint:
      "Fill in the Tracking number column, or use your carrier's file if it has the order numbers. Nothing ships until you have seen the preview.",
    usualCarrier: 'Carrier for rows that name none',
    import: 'Import spreadsheet',
    preview: '3. Check and ship',
    ready: (count: number) => `${orders(count)} ready to ship`,
    shipped: (count: number) => `${orders(count)} shipped`,
    heldBack: (count: number) => `${rows(count)} can't ship`,
    shippedBefore: (count: number) => `${orders(count)} already shipped with the same number`,
    blank: (count: number) => `${rows(count)} with no tracking number, left as they are`,
    row: (row: number, number: string) => [`Row ${row}`, number].filter(Boolean).join(' · '),
    ship: (count: number) => `Ship ${orders(count)}`,
    shipping: 'Shipping',
    startOver: 'Use another file',
  },
  ko: {
    search: '주문번호, 이름, 전화번호, 상품명',
    noMatch: '찾는 주문이 없어요',
    noMatchHint: '다른 번호나 이름, 상품명으로 찾아보세요.',
    noClaims: '환불 요청이 없어요',
    noClaimsHint: '구매자의 요청은 처리될 때까지 여기에 보여요.',
    late: (count) => `발송이 늦어진 주문이 ${count}건 있어요`,
    unitsToPack: '포장할 수량',
    showAll: (count) => `${count}개 모두 보기`,
    title: '엑셀로 일괄 발송',
    exportStep: '1. 주문 내려받기',
    exportHint: (count) => `발송할 주문 ${count}건의 배송지와 상품이 담겨요.`,
    exportLimit: (count) => `한 파일에는 오래된 순으로 ${count}건까지 담겨요.`,
    export: '엑셀 내려받기',
    importStep: '2. 운송장 번호 올리기',
    importHint:
      '운송장 번호 열을 채우거나, 주문번호가 있는 택배사 파일을 올려 주세요. 미리보기를 확인하기 전에는 발송 처리되지 않아요.',
    usualCarrier: '택배사가 비어 있는 행에 쓸 택배사',
    import: '엑셀 올리기',
    preview: '3. 확인하고 발송하기',
    ready: (count) => `발송할 수 있는 주문 ${count}건`,
    shipped: (count) => `${count}건을 발송 처리했어요`,
    heldBack: (count) => `발송할 수 없는 행 ${count}개`,
    shippedBefore: (count) => `같은 번호로 이미 발송한 주문 ${count}건`,
    blank: (count) => `운송장 번호가 없어 건너뛴 행 ${count}개`,
    row: (row, number) => [`${row}행`, number].filter(Boolean).join(' · '),
    ship: (count) => `${count}건 발송 처리`,
    shipping: '발송 처리 중',
    startOver: '다른 파일 올리기',
  },
});
