import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { arriveAt, press, renderScreen, setOnline, signIn } from '@testing';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { closeUnlessUnsaved, Screen, Sheet, Text, toast } from '@/components';
import { navigationRef, openTab } from '@/navigation';
import { haptics } from '@/services/haptics';
import { uploadMedia } from '@/services/upload';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: class {
    createUploadTask = (url: string, options: object) => ({
      uploadAsync: () => mockUpload(url, options),
    });
  },
}));
describe('a sheet', () => {
  function HalfTyped() {
    const [isOpen, setOpen] = useState(true);
    const close = () => closeUnlessUnsaved(true, () => setOpen(false));
    return (
      <Sheet visible={isOpen} title="Caption" onClose={close}>
        <Text>Half typed</Text>
      </Sheet>
    );
  }

  const dismissLayer = () =>
    act(async () => {
      const event = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
      void fireEvent(screen.getByTestId('layer'), event);
    });

  it('asks on the system’s dismissal, and then closes together with its dialog', async () => {
    await renderScreen(HalfTyped);
    await dismissLayer();
    expect(screen.getAllByTestId('layer')).toHaveLength(2);
    // On iOS these would be view controllers, which cannot come and go together.
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);

    await press('Discard');
    expect(screen.queryAllByTestId('layer')).toEqual([]);
  });

  it('steps aside while another screen is open', async () => {
    await renderScreen(HalfTyped);
    await act(async () => navigationRef.navigate('Orders'));
    expect(screen.queryByText('Half typed', { includeHiddenElements: true })).toBeNull();

    await act(async () => navigationRef.goBack());
    expect(await screen.findByText('Half typed')).toBeOnTheScreen();
  });
});

it("does what the header's arrow does on the phone's own way back", async () => {
  const toCart = () => openTab('Cart');
  await renderScreen(() => <Screen back={toCart}>{null}</Screen>);
  await act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : navigationRef.dispatch(StackActions.pop()),
  );
  expect(await arriveAt('Tabs')).toEqual({ screen: 'Cart' });
});

it('reads a toast out to a screen reader', async () => {
  await renderScreen(() => null);
  await act(async () => toast.error('Sold out'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sold out');
});

it("gives the system's own touch feedback, in kinds that every Android version has", () => {
  jest.clearAllMocks();
  Object.values(haptics).forEach((give) => give());
  const kindsOf = (call: unknown) => (call as jest.Mock).mock.calls.flat();
  expect([kindsOf(Haptics.performAndroidHapticsAsync), kindsOf(Haptics.notificationAsync)]).toEqual(
    Platform.OS === 'android'
      ? [['clock-tick', 'context-click', 'long-press', 'long-press'], []]
      : [[], ['success', 'warning', 'error']],
  );
});

describe('the native upload', () => {
  const photo = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg' };

  beforeEach(async () => {
    mockUpload.mockReset().mockResolvedValue({ status: 201, body: '{"id":"m1"}' });
    await signIn();
  });

  it('waits out a lost connection only if it can be called off', async () => {
    expect(await uploadMedia(photo)).toEqual({ id: 'm1' });
    await uploadMedia(photo, { signal: new AbortController().signal });
    expect(mockUpload.mock.calls).toMatchObject([
      ['http://localhost:4000/media/upload', { fieldName: 'file', sessionType: 'foreground' }],
      ['http://localhost:4000/media/upload', { fieldName: 'file', sessionType: 'background' }],
    ]);
  });

  it('does not start offline', async () => {
    await setOnline(false);
    await expect(uploadMedia(photo)).rejects.toMatchObject({ code: 'offline' });
    expect(mockUpload).not.toHaveBeenCalled();
  });

  it('goes again with a new token after a 401, which the task reports as a result', async () => {
    mockUpload.mockResolvedValueOnce({ status: 401, body: '' });
    expect(await uploadMedia(photo)).toEqual({ id: 'm1' });
    const [stale, fresh] = mockUpload.mock.calls.map(([, { headers }]) => headers.Authorization);
    expect(fresh).not.toBe(stale);
  });
});
