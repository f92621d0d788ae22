import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isOnline, watchConnection } from '../online';
import { shrink } from '../picker/shrink';

const mockResize = jest.fn();
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///small.jpg' }) }),
    }),
  },
}));

test.each([
  [3000, 4000, [[{ width: 1080 }]]],
  [860, 20_000, []],
])('a picked photo of %d×%d is shrunk as the server would', async (width, height, resized) => {
  mockResize.mockClear();
  await shrink({ uri: 'file:///picked.heic', width, height });
  expect(mockResize.mock.calls).toEqual(resized);
});

test('the app is online when the server answers, whatever Android says of the internet', async () => {
  jest.useFakeTimers();
  const health = jest.spyOn(global, 'fetch').mockResolvedValue({ ok: true } as Response);
  const isOnlineAfter = (ms: number) => jest.advanceTimersByTimeAsync(ms).then(isOnline);
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener({ isConnected: true, isInternetReachable: false } as never);
    return () => {};
  });
  watchConnection();
  expect(await isOnlineAfter(0)).toBe(true);

  health.mockRejectedValueOnce(new Error('Network request failed'));
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  expect(await isOnlineAfter(0)).toBe(false);
  expect(await isOnlineAfter(2000)).toBe(true);

  onlineManager.setEventListener(() => undefined);
  jest.useRealTimers();
});
