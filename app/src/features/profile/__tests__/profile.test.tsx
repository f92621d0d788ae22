import { api } from '@bogosa/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { aPage, arriveAt, aUser, aVideo, fakeServer, press, refuse, renderScreen } from '@testing';
import { useSession } from '@/services/session';
import { MemberScreen } from '../screens/MemberScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const profile = {
  ...aUser({ handle: 'hana' }),
  followerCount: 12_345,
  followingCount: 2,
  isFollowed: false,
  isBlocked: false,
};
const isSignedIn = () => useSession.getState().member !== null;

beforeEach(() => {
  fakeServer.on(api.getProfile, profile);
  fakeServer.on(api.listMemberVideos, aPage([]));
});

it("marks one's own videos that others cannot watch, and opens a tile", async () => {
  const published = aVideo({ caption: 'One' });
  fakeServer.on(
    api.listMemberVideos,
    aPage([
      published,
      aVideo({ caption: 'Two', status: 'failed' }),
      aVideo({ caption: 'Three', visibility: 'draft' }),
    ]),
  );
  await renderScreen(ProfileScreen);
  expect(await screen.findByRole('button', { name: 'Two, Failed' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Three, Draft' })).toBeVisible();
  expect(await screen.findByText('12.3K')).toBeVisible();

  await press('One');
  expect(await arriveAt('Video')).toEqual({ id: published.id });
});

it('takes a follow back, and says why, when the server refuses it', async () => {
  fakeServer.on(api.follow, () => refuse(429, 'too_fast', 'Slow down'));
  await renderScreen(MemberScreen, { params: { id: profile.id } });
  await press('Follow');
  expect(await screen.findByText('Slow down')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow' })).toBeVisible();
});

describe('Delete account', () => {
  async function askToDelete() {
    await renderScreen(SettingsScreen);
    await press('Delete account');
    await press('Delete');
  }

  it('says why not while an order is under way', async () => {
    fakeServer.on(api.deleteAccount, () => refuse(409, 'open_orders', 'An order is under way'));
    await askToDelete();
    expect(await screen.findByText('An order is under way')).toBeVisible();
    expect(isSignedIn()).toBe(true);
  });

  it('gives up unpaid earnings only when told to', async () => {
    fakeServer.on(api.deleteAccount, ({ query }) =>
      query.forfeitEarnings ? undefined : refuse(409, 'unpaid_earnings', '₩2,998 is unpaid'),
    );
    await askToDelete();
    expect(await screen.findByText('₩2,998 is unpaid')).toBeOnTheScreen();
    await press('Cancel');
    expect([isSignedIn(), fakeServer.calls(api.deleteAccount).length]).toEqual([true, 1]);

    await press('Delete account');
    await press('Delete');
    await press('Give up and delete');
    await waitFor(() => expect(isSignedIn()).toBe(false));
  });
});
