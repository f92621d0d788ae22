import type { Message, Page } from '@bogosa/contract';

/** What the app holds of a conversation. Messages may reach it twice, late or out of order. */
export interface Thread {
  /** Newest first, each once. */
  messages: Message[];
  /** Nothing is missing up to this number. Null until the server has first answered. */
  completeThrough: number | null;
  earlierCursor: string | null;
}

export const EMPTY_THREAD: Thread = { messages: [], completeThrough: null, earlierCursor: null };

/** A busy live chat would otherwise grow for an hour. The rest can be loaded again. */
const LIVE_MESSAGES_KEPT = 300;
/** After a longer absence, the thread starts again from its newest messages. */
const CATCH_UP_PAGES = 5;

function newestSeq({ messages }: Thread): number {
  return messages[0]?.seq ?? 0;
}

export function hasGap(thread: Thread): boolean {
  return thread.completeThrough !== null && newestSeq(thread) > thread.completeThrough;
}

export function withMessages(thread: Thread, added: Message[]): Thread {
  const bySeq = new Map([...thread.messages, ...added].map((message) => [message.seq, message]));
  let { completeThrough } = thread;
  while (completeThrough !== null && bySeq.has(completeThrough + 1)) completeThrough += 1;
  return {
    ...thread,
    completeThrough,
    messages: [...bySeq.values()].sort((a, b) => b.seq - a.seq),
  };
}

export function withArrival(thread: Thread, message: Message): Thread {
  const next = withMessages(thread, [message]);
  if (message.kind === 'dm' || next.messages.length <= LIVE_MESSAGES_KEPT) return next;
  const messages = next.messages.slice(0, LIVE_MESSAGES_KEPT);
  return { ...next, messages, earlierCursor: String(messages.at(-1)?.seq) };
}

type FetchPage = (query: { after?: string; cursor?: string }) => Promise<Page<Message>>;

/** Fetches what the thread lacks. It is read twice, since messages go on arriving meanwhile. */
export async function caughtUp(read: () => Thread, fetchPage: FetchPage): Promise<Thread> {
  const before = read();
  const isFirst = before.completeThrough === null;
  const after = isFirst ? undefined : String(before.completeThrough);

  const fetched: Message[] = [];
  let cursor: string | null = null;
  let pagesLeft = isFirst ? 1 : CATCH_UP_PAGES;
  do {
    const page: Page<Message> = await fetchPage({ after, cursor: cursor ?? undefined });
    fetched.push(...page.items);
    cursor = page.nextCursor;
    pagesLeft -= 1;
  } while (cursor && pagesLeft > 0);

  // Numbers that are still absent below these belong to messages that this member may not see.
  const completeThrough = Math.max(
    before.completeThrough ?? 0,
    newestSeq(before),
    fetched[0]?.seq ?? 0,
  );
  const current = read();
  const reached = cursor ? Number(cursor) : 0;
  return withMessages(
    {
      messages: current.messages.filter(({ seq }) => seq >= reached),
      completeThrough,
      earlierCursor: cursor ?? current.earlierCursor,
    },
    fetched,
  );
}
