import { api } from '@bogosa/contract';
import { screen } from '@testing-library/react-native';
import {
  aPage,
  arriveAt,
  aUser,
  press,
  typeInto,
  fakeServer,
  keychain,
  refuse,
  renderApp,
  setOnline,
  signIn,
  tokensFor,
} from '@testing';
import { Linking } from 'react-native';
import { forgetSentCode } from '../sentCode';
import '../../../../testing/wholeApp';

const user = aUser();
const items = ['Skincare', 'Camping', 'Coffee', 'Retired'].map((label, index) => ({
  id: index + 1,
  label,
  labelKo: label,
  category: 'Life',
  categoryKo: '생활',
  emoji: '',
  active: label !== 'Retired',
}));

async function askForCode(contact: string) {
  await renderApp();
  await press('Get started');
  await typeInto('Phone or e-mail', contact);
  await press('Send code');
}

async function signUp() {
  await askForCode('010 1234 5678');
  await typeInto('Code', '123 456');
  await press('Skincare', 'checkbox');
  await press('Camping', 'checkbox');
}

beforeEach(() => {
  forgetSentCode();
  fakeServer.on(api.requestCode);
  fakeServer.on(api.verifyCode, ({ body }) =>
    body.code === '123456'
      ? { ...tokensFor(user), user, isNew: true }
      : refuse(400, 'wrong_code', 'That code is wrong'),
  );
  fakeServer.on(api.listPreferenceItems, aPage(items));
  fakeServer.on(api.getPreferences, aPage([]));
  fakeServer.on(api.savePreferences, aPage([]));
  fakeServer.on(api.getFeed, aPage([]));
});

it('takes a newcomer through three picks to the feed', async () => {
  await signUp();
  expect(fakeServer.calls(api.verifyCode).map(({ body }) => body)).toEqual([
    { contact: '+821012345678', code: '123456' },
  ]);
  expect(screen.getByText('Pick at least 3')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.queryByText('Retired')).toBeNull();

  await press('Coffee', 'checkbox');
  await press('Save');
  await arriveAt('Feed');
  expect(fakeServer.calls(api.savePreferences)[0]?.body).toEqual({ itemIds: [1, 2, 3] });
});

it('opens a link after signing up that was followed before', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('bogosa://orders/abc');
  await signUp();
  await press('Coffee', 'checkbox');
  await press('Save');
  expect(await arriveAt('Order')).toEqual({ id: 'abc' });
});

it('names an unreadable contact without asking the server', async () => {
  await askForCode('010-12');
  expect(await screen.findByText('Enter a phone number or an e-mail address')).toBeVisible();
  expect(fakeServer.calls(api.requestCode)).toEqual([]);
});

it("shows the server's words for a wrong code, and stays signed out", async () => {
  await askForCode('minji@example.com');
  await typeInto('Code', '000000');
  expect(await screen.findByText('That code is wrong')).toBeVisible();
  expect(screen.getByText(/Resend code in/)).toBeVisible();
  expect(keychain.size).toBe(0);
});

it('goes on to a code that still works when another is refused', async () => {
  fakeServer.on(api.requestCode, () => refuse(429, 'too_fast', 'Wait', { codeAgeMs: 20_000 }));
  await askForCode('010-1234-5678');
  expect(await screen.findByText(/Resend code in 0:[34]/)).toBeVisible();
});

it('says why when the server has ended the session', async () => {
  await signIn(user);
  fakeServer.on(api.getFeed, () => refuse(401, 'not_signed_in', 'Please sign in'));
  fakeServer.on(api.refreshTokens, () => refuse(401, 'not_signed_in', 'Please sign in'));
  await renderApp();
  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

it('opens signed in when started offline', async () => {
  await signIn(user);
  await setOnline(false);
  await renderApp();
  await press('Profile', 'tab');
  expect(await screen.findByText('Minji')).toBeVisible();
  expect(screen.getByText("You're offline")).toBeVisible();
});
