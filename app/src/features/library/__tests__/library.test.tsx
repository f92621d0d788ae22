import { api } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aPage,
  aProduct,
  arriveAt,
  aUser,
  aVideo,
  fakeServer,
  loseReply,
  press,
  renderApp,
  signIn,
} from '@testing';
import { navigationRef, openTab } from '@/navigation';
import '../../../../testing/wholeApp';

const me = aUser({ isCreator: true });
const cup = aProduct({ title: 'Cup' });
const bookmark = () => screen.getByRole('checkbox', { name: 'Save for later' });

beforeEach(async () => {
  fakeServer.on(api.getFeed, aPage([]));
  fakeServer.on(api.getProduct, cup);
  fakeServer.on(api.noteViewedProduct, undefined);
  fakeServer.on(api.listMemberVideos, aPage([]));
  fakeServer.on(api.getProfile, {
    ...me,
    followerCount: 1,
    followingCount: 0,
    isFollowed: false,
    isBlocked: false,
  });
  await signIn(me);
  await renderApp();
});

const openProduct = () => act(async () => navigationRef.navigate('Product', { id: cup.id }));

test('an opened product is noted, and a save shows once it has gone through', async () => {
  let isSaved = false;
  fakeServer.on(api.getProductSaved, () => ({ isSaved }));
  fakeServer.on(api.listSavedProducts, () => aPage(isSaved ? [cup] : []));
  fakeServer.on(api.saveProduct, loseReply);
  await openProduct();
  await press('Save for later', 'checkbox');
  await screen.findByText(/Couldn't reach the server/);
  expect(bookmark()).not.toBeChecked();
  expect(fakeServer.calls(api.noteViewedProduct)).toMatchObject([{ params: { id: cup.id } }]);

  fakeServer.on(api.saveProduct, () => void (isSaved = true));
  await press('Save for later', 'checkbox');
  await waitFor(() => expect(bookmark()).toBeChecked());
  await act(async () => fireEvent.press(screen.getByText('Tap to see what you saved')));
  expect(await arriveAt('Library')).toEqual({ shelf: 'saved' });
  await screen.findByRole('button', { name: /Cup/ });
});

test('the profile opens liked videos, and recently viewed products, which can be cleared', async () => {
  let viewed = [cup];
  fakeServer.on(api.listLikedVideos, aPage([aVideo({ caption: 'Morning routine' })]));
  fakeServer.on(api.listViewedProducts, () => aPage(viewed));
  fakeServer.on(api.clearViewedProducts, () => void (viewed = []));
  await act(async () => openTab('Profile'));
  await press('Liked videos');
  await screen.findByRole('button', { name: /Morning routine/ });
  await press('Recently viewed', 'tab');
  await press('Clear');
  await press('Clear all');
  await screen.findByText('Nothing viewed lately');
});

test('a count opens its list', async () => {
  const fan = aUser({ handle: 'jisoo', displayName: 'Jisoo' });
  fakeServer.on(api.listFollowers, aPage([fan]));
  fakeServer.on(api.listFollowing, aPage([]));
  await act(async () => openTab('Profile'));
  await press('Following 0');
  await screen.findByText('Not following anyone yet');
  await press('Followers', 'tab');
  await press(/Jisoo/);
  expect(await arriveAt('Member')).toEqual({ id: fan.id });
});
