import { api } from '@bogosa/contract';
import { screen } from '@testing-library/react-native';
import { arriveAt, aUser, fakeServer, loseReply, press, renderScreen, typeInto } from '@testing';
import { SellerSetupScreen } from '../screens/SellerSetupScreen';

const sent = (call) => fakeServer.calls(call).map(({ body }) => body);

async function open(me = aUser({ isCreator: false })) {
  fakeServer.on(api.getMe, me);
  fakeServer.on(api.setUpSeller, ({ body }) => aUser({ ...body, isSeller: true }));
  fakeServer.on(api.getPayoutAccount, { account: null });
  await renderScreen(SellerSetupScreen, { me });
  await screen.findByLabelText('Shop name');
}

test('a shop opens on its name alone', async () => {
  await open();
  await typeInto('Shop name', 'Dewy Lab');
  await press('Open shop');
  await arriveAt('SellerHub');
  expect(sent(api.setUpSeller)).toEqual([{ shopName: 'Dewy Lab' }]);
  expect(sent(api.savePayoutAccount)).toEqual([]);
});

test('a mistyped registration number is caught, and nothing typed is lost when a save fails', async () => {
  await open();
  await typeInto('Shop name', 'Dewy Lab');
  await typeInto('Business name', '듀이랩');
  await typeInto('Representative', '김보고');
  await typeInto('Business registration number', '1234567890');
  await typeInto('Business address', '서울 마포구 양화로 45');
  await typeInto('Business phone', '1588-1234');
  await press('Shinhan', 'radio');
  await typeInto('Account number', '110-123-456789');
  await typeInto('Account holder', '김보고');
  await press('Open shop');
  await screen.findByText(/Check it for a mistyped digit/);

  await typeInto('Business registration number', '1234567891');
  fakeServer.on(api.savePayoutAccount, loseReply);
  await press('Open shop');
  await screen.findByText(/Couldn't reach the server/);
  fakeServer.on(api.savePayoutAccount, {} as never);
  await press('Open shop');

  await arriveAt('SellerHub');
  expect(sent(api.setUpSeller).at(-1).business).toMatchObject({ registrationNo: '123-45-67891' });
  expect(sent(api.savePayoutAccount).at(-1)).toMatchObject({ accountNumber: '110123456789' });
});

test('an edit leaves alone what was changed on another device', async () => {
  const business = {
    name: '듀이랩',
    representative: '김보고',
    registrationNo: '123-45-67891',
    mailOrderNo: '',
    address: '서울 마포구 양화로 45',
    phone: '15881234',
  };
  const me = aUser({ isSeller: true, shopName: 'Dewy Lab', business });
  await open(me);
  const moved = { ...business, address: '부산 해운대구 센텀로 1' };
  fakeServer.on(api.getMe, { ...me, shopName: 'Dewy', business: moved });
  await typeInto('Representative', '이보고');
  await press('Save');
  await screen.findByText('Shop details saved');
  expect(sent(api.setUpSeller)).toMatchObject([
    { shopName: 'Dewy', business: { address: moved.address, representative: '이보고' } },
  ]);
});
