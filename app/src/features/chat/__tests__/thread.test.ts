import type { Message } from '@bogosa/contract';
import { aChat } from '@testing';
import { caughtUp, EMPTY_THREAD, hasGap, withArrival } from '../thread';

describe('a thread', () => {
  const seqs = ({ messages }: { messages: Message[] }) => messages.map(({ seq }) => seq);

  it('does not keep asking for a message that is hidden from the member', async () => {
    const { store, stored, page } = aChat();
    let thread = await caughtUp(
      () => EMPTY_THREAD,
      async (range) => page(range),
    );
    store('Hidden');
    thread = withArrival(thread, store('Shown'));
    expect(hasGap(thread)).toBe(true);
    stored.shift();
    expect(
      hasGap(
        await caughtUp(
          () => thread,
          async (range) => page(range),
        ),
      ),
    ).toBe(false);
  });

  it('keeps a message that arrives while it is catching up', async () => {
    const { store, page } = aChat();
    let thread = EMPTY_THREAD;
    store('Old');
    const result = await caughtUp(
      () => thread,
      async (range) => {
        const answer = page(range);
        thread = withArrival(thread, store('New'));
        return answer;
      },
    );
    expect([seqs(result), hasGap(result)]).toEqual([[2, 1], false]);
  });

  it('leaves no hole after a long absence, and holds a bounded part of a live chat', async () => {
    const { store, page } = aChat({ kind: 'live' });
    store('Seen');
    const before = await caughtUp(
      () => EMPTY_THREAD,
      async (range) => page(range),
    );
    for (let n = 0; n < 150; n++) store('Missed');
    let thread = await caughtUp(
      () => before,
      async (range) => page(range),
    );
    expect([seqs(thread).length, seqs(thread).at(-1), thread.earlierCursor]).toEqual([
      100,
      52,
      '52',
    ]);
    for (let n = 0; n < 250; n++) thread = withArrival(thread, store('Busy'));
    expect([seqs(thread).length, thread.earlierCursor]).toEqual([300, '102']);
    for (let n = 0; n < 50; n++) store('Fetched');
    thread = await caughtUp(
      () => thread,
      async (range) => page(range),
    );
    expect([seqs(thread).length, thread.earlierCursor]).toEqual([300, '152']);
  });
});
