import { api, type Standing } from '@bogosa/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  aPage,
  arriveAt,
  aUser,
  fakeServer,
  fakeSocket,
  press,
  renderApp,
  signIn,
  tokensFor,
  typeInto,
} from '@testing';
import '../../../../testing/wholeApp';

const user = aUser();
let standing: Standing;

beforeEach(() => {
  standing = { suspension: null, removals: [], versionToAccept: null };
  fakeServer.on(api.getStanding, () => standing);
  fakeServer.on(api.getMarketplace, {
    policyVersion: 2,
    supportContact: 'help@example.test',
    business: null,
  });
  fakeServer.on(api.getPolicies, { version: 2, terms: 'Be kind', privacy: 'We keep little' });
  fakeServer.on(api.getFeed, aPage([]));
});

it('shows the terms signed out, and signs in with the version that was shown', async () => {
  fakeServer.on(api.requestCode);
  fakeServer.on(api.verifyCode, { ...tokensFor(user), user, isNew: false });
  await renderApp();
  await press('Get started');
  expect(await screen.findByText(/you are 14 or over/)).toBeVisible();
  await press('Privacy policy');
  expect(await screen.findByText('We keep little')).toBeOnTheScreen();
  await press('Close');
  await typeInto('Phone or e-mail', '010-1234-5678');
  await press('Send code');
  await typeInto('Code', '123456');
  await arriveAt('Feed');
  expect(fakeServer.calls(api.verifyCode)[0]?.body.acceptedVersion).toBe(2);
});

it('asks a member who is signed in already, until they agree', async () => {
  standing.versionToAccept = 2;
  fakeServer.on(api.acceptPolicies, () => void (standing = { ...standing, versionToAccept: null }));
  await signIn(user);
  await renderApp();
  await press("I'm 14 or over, and I agree");
  await waitFor(() => expect(screen.queryByText('Before you go on')).toBeNull());
  expect(fakeServer.calls(api.acceptPolicies)[0]?.body).toEqual({ version: 2 });
});

it('tells a member why they were suspended, and why a video was removed', async () => {
  await signIn(user);
  await renderApp();
  await press('Profile', 'tab');
  standing = {
    ...standing,
    suspension: { reason: 'Spam', since: new Date().toISOString() },
    removals: [{ videoId: 'video', caption: 'Bags', reason: 'Fake goods' }],
  };
  await act(async () => fakeSocket.push('standing:update'));
  expect(await screen.findByText(/is suspended.*Reason: Spam.*help@example/s)).toBeVisible();
  expect(screen.getByText(/“Bags”.*Reason: Fake goods/s)).toBeVisible();
});
