import { api } from '@bogosa/contract';
import { screen, waitFor } from '@testing-library/react-native';
import {
  aCheckout,
  aPage,
  aProduct,
  aUser,
  aWorkload,
  fakeServer,
  loseReply,
  press,
  refuse,
  renderScreen,
  typeInto,
} from '@testing';
import { pickFile } from '@/services/files';
import { SellerHubScreen } from '../screens/SellerHubScreen';
import { ShipBySheetScreen } from '../shipping/ShipBySheetScreen';

jest.mock('@/services/files', () => ({ pickFile: jest.fn(), saveFile: jest.fn() }));

const me = aUser({ isSeller: true, shopName: 'Shop' });
const units = [{ productId: 'shirt', title: 'Shirt', option: 'M', qty: 212 }];
const ready = Array.from({ length: 150 }, (_, place) => ({
  row: place + 2,
  number: String(10_000_001 + place),
  orderId: `order-${place}`,
  carrier: 'Hanjin',
  trackingNo: `68910000${place}`,
  addressChangedAt: null,
  refundedKrw: 0,
}));

beforeEach(() => {
  fakeServer.on(api.getWorkload, aWorkload({ toShip: 150, late: 2, units, lastCarrier: 'Hanjin' }));
  jest.mocked(pickFile).mockResolvedValue(new ArrayBuffer(8));
});

it('lists what is to ship, oldest first, with its count and units, and searches it', async () => {
  fakeServer.on(api.listSales, aPage(aCheckout(aProduct(), { status: 'paid' }).orders));
  await renderScreen(SellerHubScreen, { me });
  for (const words of ['To ship 150', '2 orders should have shipped by now', 'Shirt · M', '212']) {
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
  await typeInto('Order number, name, phone or product', '김보고');
  await waitFor(() =>
    expect(fakeServer.calls(api.listSales).at(-1).query).toEqual({
      status: 'paid',
      sort: 'oldest',
      q: '김보고',
    }),
  );
});

it('ships the previewed rows in batches, and carries on after a lost reply', async () => {
  const problems = [
    { row: 152, number: '10000999', code: 'wrong_status', message: 'It was cancelled' },
  ];
  fakeServer.on(api.previewShipping, { ready, problems, shippedCount: 0, blankCount: 0 });
  const refused = [{ orderId: 'order-149', code: 'address_changed', message: 'It has moved' }];
  fakeServer.on(api.shipOrders, () => {
    const { length: calls } = fakeServer.calls(api.shipOrders);
    return calls === 2 ? loseReply() : { refused: calls === 3 ? refused : [] };
  });
  await renderScreen(ShipBySheetScreen, { me });
  await screen.findByText(/150 orders to ship/);
  await press('Import spreadsheet');
  await screen.findByText('It was cancelled');
  expect(fakeServer.calls(api.previewShipping)[0].query).toEqual({ carrier: 'Hanjin' });
  expect(fakeServer.calls(api.shipOrders)).toHaveLength(0);

  await press('Ship 150 orders');
  await screen.findByText(/Couldn't reach the server/);
  await press('Ship 50 orders');
  await screen.findByText('149 orders shipped');
  expect(screen.getByText('Row 151 · 10000150')).toBeOnTheScreen();
  expect(fakeServer.calls(api.shipOrders).map(({ body }) => body.parcels.length)).toEqual([
    100, 50, 50,
  ]);
});

it('says why a file was refused', async () => {
  fakeServer.on(api.previewShipping, () => refuse(400, 'not_a_spreadsheet', 'Save it as .xlsx'));
  await renderScreen(ShipBySheetScreen, { me });
  await press('Import spreadsheet');
  expect(await screen.findByText('Save it as .xlsx')).toBeOnTheScreen();
});
