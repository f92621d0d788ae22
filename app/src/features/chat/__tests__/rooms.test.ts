import { waitFor } from '@testing-library/react-native';
import { holdConnection } from '@/services/socket/connection';
import { fakeSocket, signIn } from '@testing';
import { enterRoom } from '../rooms';

it('stays in a room until the last screen that shows it closes', async () => {
  await signIn();
  const release = holdConnection();
  await waitFor(() => expect(fakeSocket.connected).toBe(true));
  const events = () => fakeSocket.sent.map(({ event }) => event);
  const [closeFirst, closeSecond] = [enterRoom('room', () => {}), enterRoom('room', () => {})];
  closeSecond();
  expect(events()).toEqual(['join', 'join']);
  closeFirst();
  expect(events()).toEqual(['join', 'join', 'leave']);
  release();
});
