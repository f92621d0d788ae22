import { fakeSocket } from '@testing';
import { enterRoom } from '../rooms';

it('stays in a room until the last screen that shows it closes', () => {
  fakeSocket.connected = true;
  const events = () => fakeSocket.sent.map(({ event }) => event);
  const [closeFirst, closeSecond] = [enterRoom('room', () => {}), enterRoom('room', () => {})];
  closeSecond();
  expect(events()).toEqual(['join', 'join']);
  closeFirst();
  expect(events()).toEqual(['join', 'join', 'leave']);
});
