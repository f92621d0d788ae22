import { api } from '@bogosa/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { arriveAt, aUser, fakeServer, press, renderScreen, typeInto } from '@testing';
import { nameOf } from '@/context';
import { EditProfileScreen } from '../screens/EditProfileScreen';

const me = aUser({ bio: 'Old bio', avatarUrl: '/media/photo' });
const bodiesOf = (call: typeof api.updateMe | typeof api.setAvatar) =>
  fakeServer.calls(call).map(({ body }) => body);

beforeEach(() => {
  fakeServer.on(api.updateMe, ({ body }) => ({ ...me, ...body }));
  fakeServer.on(api.setAvatar, { ...me, avatarUrl: null });
});

it('saves only what was changed, and once on a double tap', async () => {
  await renderScreen(EditProfileScreen, { me });
  await typeInto('Name', 'Mina');
  await press('Remove photo');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await arriveAt('Tabs');
  expect(bodiesOf(api.updateMe)).toEqual([{ displayName: 'Mina' }]);
  expect(bodiesOf(api.setAvatar)).toEqual([{ imageId: null }]);
});

it('keeps the photo when its removal is discarded', async () => {
  await renderScreen(EditProfileScreen, { me });
  await press('Remove photo');
  await press('Back');
  await press('Discard');
  await arriveAt('Tabs');
  expect(bodiesOf(api.setAvatar)).toEqual([]);
});

it('has a new creator choose a handle in place of the random one', async () => {
  const newcomer = aUser({ handle: 'user_da8a27a71421', displayName: '', isComplete: false });
  await renderScreen(EditProfileScreen, { me: newcomer, params: { next: 'Editor' } });
  await typeInto('Name', 'Mina');
  await press('Save');
  expect(await screen.findByText(/^Use 3 to 20 letters/)).toBeVisible();
  expect(bodiesOf(api.updateMe)).toEqual([]);
});

it('calls a deleted member so, and one whose name shows nothing by their handle', () => {
  expect(nameOf({ handle: 'deleted_da8a27a71421', displayName: '' })).toBe('Deleted member');
  expect(nameOf({ handle: 'mina', displayName: '\u3164' })).toBe('mina');
});
