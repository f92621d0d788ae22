import { api } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { aUser, fakeServer, signIn } from '@testing';
import { useDeviceSettings } from '@/context';
import { recordEvent } from '@/services/events';
import {
  createMemberItem,
  createMemberStore,
  createMemberValue,
  signOut,
} from '@/services/session';

beforeEach(() => fakeServer.on(api.signOut));

it("ends a member's state at sign-out, in memory and on the device", async () => {
  const notes = createMemberStore<{ texts: string[]; open?: string }>(() => ({ texts: [] }), {
    saved: { name: 'notes', partialize: ({ texts }) => ({ texts }) },
  });
  const release = jest.fn();
  const seen = createMemberValue(() => new Set<string>(), release);
  const lastNote = createMemberItem<string>('last-note');
  const savedNotes = async () => JSON.parse((await AsyncStorage.getItem('notes')) ?? '').state;

  await signIn(aUser());
  notes.setState({ texts: ['mine'], open: 'mine' });
  seen().add('mine');
  await lastNote.write('mine');
  expect([await savedNotes(), await lastNote.read()]).toEqual([{ texts: ['mine'] }, 'mine']);

  await signOut();
  expect([notes.getState(), await savedNotes()]).toEqual([{ texts: [] }, { texts: [] }]);
  expect([seen().size, await lastNote.read()]).toEqual([0, undefined]);
  expect(release.mock.calls).toEqual([[new Set(['mine'])]]);
});

it('empties a store whose release fails', async () => {
  const store = createMemberStore(() => ({ count: 0 }), {
    release: () => {
      throw new Error('Stuck');
    },
  });
  await signIn(aUser());
  store.setState({ count: 1 });
  await signOut();
  expect(store.getState()).toEqual({ count: 0 });
});

it("leaves the device's settings and a visitor's taps", async () => {
  useDeviceSettings.setState({ language: 'ko' });
  recordEvent({ type: 'product_click', videoId: 'video', productId: 'product' });
  await signOut();
  expect(useDeviceSettings.getState().language).toBe('ko');
  expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringMatching(/^event:visitor:/));
});
