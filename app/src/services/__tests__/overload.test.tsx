import { api } from '@bogosa/contract';
import { act, renderHook, screen } from '@testing-library/react-native';
import { aPage, aUser, fakeServer, fakeSocket, refuse, signIn } from '@testing';
import { call, download, queryClient } from '@/services/api';
import { backoffMs } from '@/services/backoff';
import { flushTaps, recordEvent } from '@/services/events';
import { useSocketConnection } from '@/services/socket';
import { clips, openFeed, playing } from '../../../testing/feed';

const shed = () => refuse(503, 'overloaded', 'Lots of people', { retryAfterMs: 1 });

it('waits at least as long as it was told, longer each time, and not in step with others', () => {
  for (const [failures, leastMs] of [1000, 2000, 4000, 8000, 10_000, 10_000].entries()) {
    const waits = Array.from({ length: 50 }, () => backoffMs(1000, failures));
    expect(Math.min(...waits)).toBeGreaterThanOrEqual(leastMs);
    expect(Math.max(...waits)).toBeLessThan(2 * leastMs);
    expect(new Set(waits).size).toBeGreaterThan(40);
  }
});

it('sends a write again that was turned away unread, but not one that may have been done', async () => {
  await signIn(aUser());
  const save = () => call(api.savePreferences, { body: { itemIds: [1, 2, 3] } });
  const tries = () => fakeServer.calls(api.savePreferences).length;
  fakeServer.on(api.savePreferences, () => (tries() < 3 ? shed() : aPage([])));
  await save();
  expect(tries()).toBe(3);

  fakeServer.on(api.savePreferences, () => refuse(503, 'unavailable', 'Busy'));
  await expect(save()).rejects.toMatchObject({ code: 'unavailable' });
  expect(tries()).toBe(4);
});

it('understands the refusal of a download, which comes as bytes', async () => {
  await signIn(aUser());
  const tries = () => fakeServer.calls(api.exportToShip).length;
  fakeServer.on(api.exportToShip, () =>
    tries() < 2 ? shed() : refuse(403, 'not_seller', '판매자'),
  );
  await expect(download(api.exportToShip)).rejects.toMatchObject({ message: '판매자' });
  expect(tries()).toBe(2);
});

it('keeps the feed playing when a new ranking is turned away, and then stops asking', async () => {
  await openFeed(clips(3));
  const before = fakeServer.calls(api.getFeed).length;
  fakeServer.on(api.getFeed, shed);
  await act(() => queryClient.refetchQueries({ queryKey: [api.getFeed.path], type: 'active' }));

  expect(fakeServer.calls(api.getFeed)).toHaveLength(before + 4);
  expect(playing()).toEqual(['v1']);
  expect(screen.getByText('Clip 1')).toBeTruthy();
});

it('lets an order go ahead of views that were turned away, but not of a tap', async () => {
  await signIn(aUser());
  fakeServer.on(api.sendEvents, shed);
  recordEvent({ type: 'view', videoId: 'v1' });
  await expect(flushTaps()).resolves.toBeUndefined();
  recordEvent({ type: 'product_click', videoId: 'v1', productId: 'p1' });
  await expect(flushTaps()).rejects.toMatchObject({ code: 'overloaded' });
});

it('reconnects a socket that a busy server turned away, with the token that it has', async () => {
  await signIn(aUser());
  renderHook(useSocketConnection);
  await act(async () => undefined);
  fakeSocket.connected = fakeSocket.active = false;
  const connected = new Promise((resolve) => fakeSocket.on('connect', resolve));
  fakeSocket.fire('connect_error', new Error('overloaded'));
  await connected;
  expect(fakeServer.calls(api.refreshTokens)).toEqual([]);
});
