import { api } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import {
  aPage,
  aUser,
  fakeServer,
  fakeSocket,
  keychain,
  loseReply,
  refuse,
  setOnline,
  signIn,
  tokensFor,
} from '@testing';
import { File } from 'expo-file-system';
import { useDeviceSettings } from '@/context';
import { call, queryClient } from '@/services/api';
import {
  onSignOut,
  restoreSession,
  revokeLeftoverToken,
  signOut,
  startSession,
  useSession,
} from '@/services/session';
import { useSocketConnection } from '@/services/socket';
import { uploadMedia } from '@/services/upload';

jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

const user = aUser();
const accessToken = () => useSession.getState().accessToken?.value;
const isSignedIn = () => useSession.getState().member !== null;
const refreshes = () => fakeServer.calls(api.refreshTokens).length;
const readPreferences = () => call(api.getPreferences);

function expireAccessToken() {
  const expired = `Bearer ${accessToken()}`;
  fakeServer.on(api.getPreferences, ({ headers }) =>
    headers.Authorization === expired ? refuse(401, 'signed_out', 'Sign in') : aPage([]),
  );
}

beforeEach(async () => {
  await signIn(user);
  fakeServer.on(api.getPreferences, aPage([]));
  fakeServer.on(api.signOut);
});

describe('tokens', () => {
  it('sends the access token and the language', async () => {
    useDeviceSettings.setState({ language: 'ko' });
    await readPreferences();
    expect(fakeServer.calls(api.getPreferences)[0]?.headers).toMatchObject({
      Authorization: `Bearer ${accessToken()}`,
      'Accept-Language': 'ko',
    });
  });

  it('keeps the refresh token in the keychain and the access token only in memory', async () => {
    const tokens = tokensFor(user);
    await startSession({ ...tokens, user, isNew: false });
    const saved = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect([...keychain.values()]).toEqual([tokens.refreshToken]);
    expect(saved).toContain(user.id);
    expect(saved).not.toContain(tokens.accessToken);
    expect(saved).not.toContain(tokens.refreshToken);
  });

  it('shares one refresh among parallel 401s', async () => {
    expireAccessToken();
    await expect(Promise.all([1, 2, 3, 4].map(readPreferences))).resolves.toHaveLength(4);
    expect(refreshes()).toBe(1);
  });

  it('renews a token that is about to expire before using it', async () => {
    await startSession({ ...tokensFor(user, 5), user, isNew: false });
    await readPreferences();
    expect([refreshes(), fakeServer.calls(api.getPreferences).length]).toEqual([1, 1]);
  });

  it('refreshes only once for a call that stays refused', async () => {
    fakeServer.on(api.getPreferences, () => refuse(401, 'signed_out', 'Sign in'));
    await expect(readPreferences()).rejects.toMatchObject({ status: 401 });
    expect(refreshes()).toBe(1);
  });

  it.each([
    ['a lost reply', loseReply],
    ['a server fault', () => refuse(500, 'fault', 'Sorry')],
    ['a rate limit', () => refuse(429, 'too_fast', 'Wait')],
  ])('stays signed in when the refresh meets %s', async (_name, failure) => {
    expireAccessToken();
    fakeServer.on(api.refreshTokens, failure);
    await expect(readPreferences()).rejects.toThrow();
    expect(isSignedIn()).toBe(true);

    fakeServer.on(api.refreshTokens, tokensFor(user));
    await expect(readPreferences()).resolves.toEqual(aPage([]));
  });

  it('signs out when the refresh is refused', async () => {
    expireAccessToken();
    fakeServer.on(api.refreshTokens, () => refuse(401, 'signed_out', 'Sign in'));
    await expect(readPreferences()).rejects.toMatchObject({ status: 401 });
    expect([isSignedIn(), keychain.size]).toEqual([false, 0]);
  });

  it("does not act with another member's token", async () => {
    expireAccessToken();
    fakeServer.on(api.refreshTokens, tokensFor(aUser()));
    await expect(readPreferences()).rejects.toMatchObject({ status: 401 });
    expect(isSignedIn()).toBe(false);
  });

  it('fails a write at once when offline', async () => {
    await setOnline(false);
    await expect(call(api.becomeCreator)).rejects.toThrow("You're offline");
    expect(fakeServer.calls(api.becomeCreator)).toEqual([]);
  });

  it('uploads again with a new token after a 401', async () => {
    const expired = `Bearer ${accessToken()}`;
    const createUploadTask = (_url: string, { headers }: { headers: Record<string, string> }) => ({
      uploadAsync: async () =>
        headers.Authorization === expired
          ? { status: 401, body: '' }
          : { status: 201, body: '{"id":"clip"}' },
    });
    jest.mocked(File).mockImplementation(() => ({ createUploadTask }) as unknown as File);
    await expect(uploadMedia({ uri: 'file:///clip.mp4' })).resolves.toEqual({ id: 'clip' });
    expect(refreshes()).toBe(1);
  });

  it('reconnects the socket with a new token when the old one is turned away', async () => {
    const expired = accessToken();
    fakeSocket.accepts = (token) => token !== expired;
    renderHook(useSocketConnection);
    await waitFor(() => expect(fakeSocket.connected).toBe(true));
    expect(refreshes()).toBe(1);
  });
});

describe('starting and ending', () => {
  it('restores the saved member with no connection', async () => {
    await setOnline(false);
    await restoreSession();
    expect(useSession.getState().member?.id).toBe(user.id);
  });

  it('revokes the token and clears what belongs to the member', async () => {
    const [refreshToken] = keychain.values();
    const wipe = jest.fn();
    onSignOut(wipe);
    queryClient.setQueryData(['orders'], ['mine']);
    await AsyncStorage.setItem('server-cache', 'mine');

    await signOut();
    expect(fakeServer.calls(api.signOut)[0]?.body).toEqual({ refreshToken });
    expect(wipe).toHaveBeenCalledTimes(1);
    expect(queryClient.getQueryData(['orders'])).toBeUndefined();
    expect(await AsyncStorage.getItem('server-cache')).toBeNull();
    expect([isSignedIn(), keychain.size]).toEqual([false, 0]);
  });

  it('signs out offline, and revokes the token once back online', async () => {
    await setOnline(false);
    await signOut();
    expect(isSignedIn()).toBe(false);

    await setOnline(true);
    await revokeLeftoverToken();
    expect([fakeServer.calls(api.signOut).length, keychain.size]).toEqual([1, 0]);
  });

  it('drops a refresh that is answered after signing out', async () => {
    expireAccessToken();
    fakeServer.on(api.refreshTokens, async () => {
      await signOut();
      return tokensFor(user);
    });
    await expect(readPreferences()).rejects.toMatchObject({ status: 401 });
    expect([accessToken(), keychain.size]).toEqual([undefined, 0]);
  });
});
