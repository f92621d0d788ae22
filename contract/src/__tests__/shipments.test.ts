import { expect, test } from 'vitest';

import { parcelKey, shipmentSchema, trackingUrl } from '../shipments';

test.each([
  ['６８９１ ２３４５ ６７８９', '689123456789'],
  ['6891‑2345–6789\u200e\n', '6891-2345-6789'],
  ['eg 123456789 kr', 'EG123456789KR'],
])('%s is stored as %s', (trackingNo, stored) => {
  expect(shipmentSchema.validateSync({ carrier: 'CJ', trackingNo }).trackingNo).toBe(stored);
});

test('one parcel is the same however its carrier and number are written', () => {
  const typed = { carrier: '대한통운', trackingNo: '6891-2345-6789' };
  expect(parcelKey(typed)).toBe(parcelKey({ carrier: 'CJ Logistics', trackingNo: '689123456789' }));
  expect(parcelKey(typed)).not.toBe(parcelKey({ ...typed, carrier: '한진' }));
});

test("a tracking page is the carrier's own, and an older number cannot change its address", () => {
  expect(trackingUrl({ carrier: '로젠', trackingNo: '../?a=1' })).toBe(
    'https://www.ilogen.com/web/personal/trace/..%2F%3FA%3D1',
  );
  expect(trackingUrl({ carrier: '동네 퀵', trackingNo: '689123456789' })).toBeUndefined();
});
