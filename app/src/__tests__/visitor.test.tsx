import { api, HOUR_MS, SHARED_KINDS } from '@bogosa/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import {
  aCheckout,
  aPage,
  aProduct,
  arriveAt,
  aUser,
  aVideo,
  fakeServer,
  press,
  refuse,
  renderApp,
  serveCheckout,
  tokensFor,
  typeInto,
  videoPlayers,
} from '@testing';
import { forgetSentCode } from '@/features/onboarding/sentCode';
import { navigationRef } from '@/navigation';
import { awaited, NOTHING_AWAITED } from '@/navigation/signIn';
import withOwnersLinks from '../../app.config';
import { drag, fire, playing, sentEvents, serve } from '../../testing/feed';

const product = aProduct({ title: 'Beans', options: ['Whole', 'Ground'], stock: 50 });
const creator = aUser({ handle: 'hana', isCreator: true });
const linked = aVideo({ id: 'linked', creator, products: [product] });
const sibling = aVideo({ id: 'sibling', creator });
const popular = aVideo({ id: 'popular', creator: aUser({ handle: 'jun' }) });
const TASTES = ['Skincare', 'Camping', 'Coffee'];

beforeEach(() => {
  forgetSentCode();
  awaited.setState(NOTHING_AWAITED);
  serve([popular, linked, sibling]);
  fakeServer.on(api.listMemberVideos, ({ params }) =>
    aPage([sibling, linked, popular].filter(({ creatorId }) => creatorId === params.id)),
  );
  fakeServer.on(api.getProduct, product);
  fakeServer.on(api.sendVisitorViews);
});

async function openLink(link = 'bogosa://videos/linked') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(link);
  await renderApp();
}
const waitToPlay = (id: string) => waitFor(() => expect(playing()).toEqual([id]));

async function signUp({ isNew } = { isNew: false }) {
  const user = aUser();
  const items = TASTES.map((label, index) => {
    const names = { label, labelKo: label, category: 'Life', categoryKo: '생활' };
    return { id: index + 1, ...names, emoji: '', active: true };
  });
  fakeServer.on(api.requestCode);
  fakeServer.on(api.verifyCode, { ...tokensFor(user), user, isNew });
  fakeServer.on(api.listPreferenceItems, aPage(items));
  fakeServer.on(api.getPreferences, aPage([]));
  fakeServer.on(api.savePreferences, aPage([]));
  await typeInto('Phone or e-mail', '010-1234-5678');
  await press('Send code');
  await typeInto('Code', '123456');
  if (!isNew) return;
  for (const taste of TASTES) await press(taste, 'checkbox');
  await press('Save');
}

it('plays a link, and carries the tap and the choice through sign-up to a paid order', async () => {
  let checkout = aCheckout(product);
  let eventsBeforeOrder: unknown[] = [];
  serveCheckout();
  fakeServer.on(api.placeOrder, () => {
    eventsBeforeOrder = sentEvents();
    return checkout;
  });
  fakeServer.on(api.getCheckout, () => checkout);
  fakeServer.on(api.payLocally, { status: 'success', paymentRef: 'ref-1' });
  fakeServer.on(api.confirmPayment, () => {
    checkout = aCheckout(product, { ...checkout.orders[0], status: 'paid' });
    return checkout;
  });

  await openLink('http://localhost:4000/app/videos/linked');
  await waitToPlay('linked');
  Object.assign(videoPlayers[0] ?? {}, { duration: 10 });
  await fire('timeUpdate', { currentTime: 4.2, bufferedPosition: 8 });
  const anHourAgo = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - HOUR_MS);
  await press('Beans, ₩19,990');
  anHourAgo.mockRestore();
  await press(/^Ground/, 'radio');
  await press(/^Increase/);
  await press('Buy now');
  expect(fakeServer.calls(api.sendVisitorViews)).toMatchObject([
    { body: { videoIds: ['linked'] } },
  ]);
  expect(fakeServer.calls(api.getVideo)[0]?.headers).not.toHaveProperty('Authorization');
  expect(fakeServer.calls(api.getCheckoutDetails)).toEqual([]);

  await signUp({ isNew: true });
  await press('Pay ₩39,980');
  await press('Approve payment');
  await screen.findByRole('heading', { name: 'Payment complete' });
  expect(fakeServer.calls(api.placeOrder)[0]?.body.items).toMatchObject([
    { productId: product.id, option: 'Ground', qty: 2 },
  ]);
  expect(eventsBeforeOrder).toMatchObject([
    { type: 'product_click', videoId: 'linked', positionMs: 4200, viaLink: true },
  ]);
  expect(sentEvents()[0]?.ageMs).toBeGreaterThanOrEqual(HOUR_MS);

  await press('Keep watching');
  await waitToPlay('linked');
});

it("goes on to the creator's other videos and then the feed, and likes after sign-in", async () => {
  await openLink();
  await waitToPlay('linked');
  await waitFor(() => expect(fakeServer.calls(api.getFeed)).not.toEqual([]));
  for (const id of ['sibling', 'popular']) {
    await drag(-600);
    await waitToPlay(id);
  }
  await press('Like, 0');
  await signUp();
  await waitToPlay('popular');
  await waitFor(() => expect(sentEvents()).toMatchObject([{ type: 'like', videoId: 'popular' }]));
});

it('looks around from Welcome, and follows after sign-in', async () => {
  fakeServer.on(api.follow);
  await renderApp();
  await press('Look around');
  await waitToPlay('popular');
  await press('Follow @jun');
  await signUp();
  await waitFor(() => expect(fakeServer.calls(api.follow)).toHaveLength(1));
  await waitToPlay('popular');
});

it('forgets what was asked for when the visitor backs out of signing in', async () => {
  await openLink();
  await press('Like, 0');
  await arriveAt('SignIn');
  await act(async () => navigationRef.goBack());
  await waitToPlay('linked');
  await act(async () => navigationRef.goBack());
  await press('Look around');
  await press('Cart', 'tab');
  await signUp();
  await arriveAt('Cart');
  expect(sentEvents()).toEqual([]);
});

it('lets a visitor read comments, and reopens them after sign-in', async () => {
  fakeServer.on(api.listComments, aPage([]));
  await openLink();
  await press('Comments, 0');
  await press('Sign in to comment');
  await signUp();
  await screen.findByLabelText('Add a comment');
});

it("offers the creator's page for a followers-only link, which can be shared", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const counts = { followerCount: 1, followingCount: 0, isFollowed: false, isBlocked: false };
  fakeServer.on(api.getVideo, () => refuse(404, 'not_found', 'Gone'));
  fakeServer.on(api.getVideoCreator, creator);
  fakeServer.on(api.getProfile, { ...creator, ...counts });
  await openLink('bogosa://videos/closed');
  await press('Go to @hana');
  await press('Share');
  expect(JSON.stringify(share.mock.lastCall)).toContain(`/app/members/${creator.id}`);
});

it("claims the server's links in the app's config once the owner's identifiers are set", () => {
  const context = { config: { ios: { supportsTablet: true } } } as never;
  expect(withOwnersLinks(context)).toEqual({ ios: { supportsTablet: true }, android: {} });
  const settings = {
    EXPO_PUBLIC_API_URL: 'https://shop.example',
    IOS_APP_ID: 'ABCDE12345.kr.shop.app',
    ANDROID_PACKAGE: 'kr.shop.app',
  };
  // Expo's Babel preset reads EXPO_PUBLIC_ settings from the object that it met first.
  Object.assign(process.env, settings);
  const { ios, android } = withOwnersLinks(context);
  for (const name of Object.keys(settings)) Reflect.deleteProperty(process.env, name);
  expect(ios).toMatchObject({
    appleTeamId: 'ABCDE12345',
    bundleIdentifier: 'kr.shop.app',
    associatedDomains: ['applinks:shop.example'],
  });
  expect(android?.intentFilters?.[0]).toMatchObject({
    autoVerify: true,
    data: SHARED_KINDS.map((kind) => ({ host: 'shop.example', pathPrefix: `/app/${kind}/` })),
  });
});
