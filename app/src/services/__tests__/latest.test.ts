import { LatestState, tick } from '../latest/LatestState';

const setUp = () => {
  const states = new LatestState<{ likes: number }>(() => {});
  const answer = (likes: number, askedAt: number) => states.learn([['v', { likes }]], askedAt);
  return { states, answer, likes: () => states.read('v', { likes: 0 })?.likes };
};

it('keeps the answer that was asked for last, whichever arrives last', () => {
  const { answer, likes } = setUp();
  const [first, second] = [tick(), tick()];
  answer(2, second);
  answer(1, first);
  expect(likes()).toBe(2);
});

it('keeps a change over every answer that was asked for before the server agreed', async () => {
  const { states, answer, likes } = setUp();
  const request = Promise.resolve();
  states.attempt('v', () => ({ likes: 9 }), request);
  const meanwhile = tick();
  await request;
  answer(1, meanwhile);
  expect(likes()).toBe(9);
  answer(3, tick());
  expect(likes()).toBe(3);
});

it('takes back only the change that failed', async () => {
  const { states, likes } = setUp();
  const request = Promise.reject(new Error('Lost'));
  states.attempt('v', (state) => ({ likes: state.likes + 1 }), request);
  states.change('v', (state) => ({ likes: state.likes + 10 }));
  await request.catch(() => {});
  expect(likes()).toBe(10);
});

it('learns nothing from an answer that was meant for the member before', () => {
  const { states, answer, likes } = setUp();
  const askedAt = tick();
  states.clear();
  answer(5, askedAt);
  expect(likes()).toBe(0);
});
