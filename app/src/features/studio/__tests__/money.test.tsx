import { api } from '@bogosa/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import {
  aPage,
  anEarning,
  aStudio,
  SOLD_AT,
  fakeServer,
  loseReply,
  press,
  renderScreen,
  typeInto,
} from '@testing';
import { forgetSession } from '@/services/session';
import { PayoutsScreen } from '../screens/PayoutsScreen';
import { StatementScreen } from '../screens/StatementScreen';

const mockWrite = jest.fn();
const mockDelete = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (parent: string, name: string) {
    const uri = `${parent}/${name}`;
    return { uri, exists: true, delete: () => mockDelete(uri) };
  },
  File: function (folder: { uri: string }, name: string) {
    return { uri: `${folder.uri}/${name}`, create: () => {}, write: mockWrite };
  },
}));

describe('the statement', () => {
  beforeEach(() => fakeServer.on(api.getStudio, aStudio({ pendingKrw: 2998, version: 1 })));

  test('shows each sum, when it settles and why it was voided', async () => {
    const shipped = anEarning({ settlesBy: '2026-03-09T12:00:00.000Z' });
    const voided = anEarning({
      id: 'earning-2',
      status: 'voided',
      voidReason: 'order_cancelled',
      history: [
        {
          step: 'voided',
          at: SOLD_AT,
          refund: { units: 3, reason: 'order_cancelled', fromKrw: 2998, toKrw: 0 },
        },
      ],
    });
    fakeServer.on(api.listEarnings, ({ query }) => aPage([query.status ? voided : shipped]));
    await renderScreen(StatementScreen);

    await screen.findByText('₩19,990 × 3 × 5% = ₩2,998');
    expect(screen.getByText('rounded down')).toBeVisible();
    expect(screen.getByText('Settles by Mar 9 at the latest')).toBeVisible();
    await press('Voided', 'radio');
    await screen.findByText('The buyer cancelled before it shipped');
  });

  test('explains a return, and says when the rest is payable, by the day in Seoul', async () => {
    const refund = { units: 1, reason: 'returned', fromKrw: 2998, toKrw: 1999 } as const;
    const history = [
      { step: 'earned', at: SOLD_AT, refund: undefined },
      { step: 'reduced', at: SOLD_AT, refund },
    ] as const;
    const kept = { keptQty: 2, amountKrw: 1999, tapSecond: 4, payableAt: '2026-03-09T15:30:00Z' };
    const earning = anEarning({ ...kept, status: 'settled', history: [...history] });
    fakeServer.on(api.listEarnings, aPage([earning]));
    await renderScreen(StatementScreen);

    await screen.findByText('1 of 3 returned: ₩2,998 → ₩1,999');
    expect(screen.getByText('₩19,990 × 2 × 5% = ₩1,999')).toBeVisible();
    expect(screen.getByText('Sold, tapped at 0:04')).toBeVisible();
    expect(screen.getByText('Payable on Mar 10, when returns close')).toBeVisible();
  });

  test('goes back month by month, as far as the first', async () => {
    fakeServer.on(api.listEarnings, aPage([]));
    fakeServer.on(api.listMonthLines, aPage([]));
    fakeServer.on(api.getMonth, ({ query: { month = '2026-01' } }) => ({
      ...{ month, firstMonth: '2025-12', currentMonth: '2026-01' },
      ...{ openingKrw: 100, earnedKrw: 2998, returnedKrw: 999, paidOutKrw: 0, closingKrw: 2099 },
    }));
    await renderScreen(StatementScreen);
    await press('By month', 'tab');
    await screen.findByLabelText('Balance so far ₩2,099');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

    await press('Previous month');
    await screen.findByText('December 2025');
    expect(screen.getByLabelText('Returned −₩999')).toBeVisible();
    expect(screen.getByLabelText('Closing balance ₩2,099')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test("hands the server's exact bytes to the share sheet, and keeps them only until sign-out", async () => {
    const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
    fakeServer.on(api.listEarnings, aPage([anEarning()]));
    fakeServer.on(api.exportEarnings, bytes.buffer as never);
    await renderScreen(StatementScreen);
    await press('Export CSV');

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/\/statements\/.+\.csv$/),
        expect.objectContaining({ mimeType: 'text/csv' }),
      ),
    );
    expect(mockWrite).toHaveBeenCalledWith(bytes);

    mockDelete.mockClear();
    screen.unmount();
    await forgetSession();
    expect(mockDelete).toHaveBeenCalledWith('file:///cache/statements');
  });
});

test('the payout form names a bad number, keeps it through a failure, then awaits verification', async () => {
  fakeServer.on(api.getStudio, aStudio());
  fakeServer.on(api.getPayoutAccount, { account: null });
  fakeServer.on(api.listPayouts, aPage([]));
  fakeServer.on(api.savePayoutAccount, loseReply);
  await renderScreen(PayoutsScreen);
  await press('Shinhan', 'radio');
  await typeInto('Account holder', '김보고');
  await typeInto('Account number', '110-123');
  await press('Save account');
  await screen.findByText('Enter the 8 to 16 digits of the account number');

  await typeInto('Account number', '110-123 456789');
  await press('Save account');
  await screen.findByText(/Couldn't reach the server/);
  fakeServer.on(api.savePayoutAccount, ({ body }) => ({
    ...body,
    creatorId: 'creator-1',
    accountMasked: '********6789',
    verified: false,
  }));
  await press('Save account');

  await screen.findByText('Awaiting verification');
  expect(fakeServer.calls(api.savePayoutAccount).at(-1)?.body).toEqual({
    bankName: 'Shinhan',
    accountNumber: '110123456789',
    holderName: '김보고',
  });
});
