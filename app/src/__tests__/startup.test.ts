import * as memberState from '@/services/session/memberState';
import * as store from '@/services/session/store';
import * as persistedMap from '@/services/storage/persistedMap';

test('all that a sign-out or Delete account must erase from the device is known at startup', () => {
  jest.requireActual('@/App');
  const stores = jest.spyOn(memberState, 'createMemberStore');
  const cleanups = jest.spyOn(store, 'onSignOut');
  const keepers = [
    jest.spyOn(memberState, 'createMemberItem'),
    jest.spyOn(persistedMap, 'createPersistedMap'),
    jest.spyOn(store, 'onAccountDeleted'),
  ];

  jest.requireActual('@/navigation/laterParts');
  jest.requireActual('@/features/chat/chatScreens');

  expect(stores).toHaveBeenCalled();
  expect(stores.mock.calls.filter(([, options]) => options?.saved)).toEqual([]);
  // Only the stores that were just made, which hold nothing from before, add to a sign-out.
  const ofStores = stores.mock.calls.flatMap(([, options]) => (options?.release ? [1, 1] : [1]));
  expect(cleanups).toHaveBeenCalledTimes(ofStores.length);
  for (const keeper of keepers) expect(keeper).not.toHaveBeenCalled();
});
