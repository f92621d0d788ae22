import type { Message, Page } from '@bogosa/contract';

/** What the app holds of a conversation. Messages may reach it twice, late or out of order. */
export interface Thread {
  /** Newest first, each once. */
  messages: Message[];
  /** Nothing is missing up to this number. Null until the server has first answered. */
  completeThrough: number | null;
  earlierCursor: string | null;
  /** Remembered, since a copy of a removed message may still be on its way. */
  removedIds: string[];
  /** After any time without listening, what is held must be checked again. */
  mayHoldRemoved: boolean;
}

export const EMPTY_THREAD: Thread = {
  messages: [],
  completeThrough: null,
  earlierCursor: null,
  removedIds: [],
  mayHoldRemoved: false,
};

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
    messages: [...bySeq.values()]
      .filter(({ id }) => !thread.removedIds.includes(id))
      .sort((a, b) => b.seq - a.seq),
  };
}

export function withRemoval(thread: Thread, id: string): Thread {
  return withMessages({ ...thread, removedIds: [...thread.removedIds, id] }, []);
}

function bounded(thread: Thread): Thread {
  if (thread.messages[LIVE_MESSAGES_KEPT]?.kind !== 'live') return thread;
  const messages = thread.messages.slice(0, LIVE_MESSAGES_KEPT);
  return { ...thread, messages, earlierCursor: String(messages.at(-1)?.seq) };
}

export function withArrival(thread: Thread, message: Message): Thread {
  return bounded(withMessages(thread, [message]));
}

/** The number up to which the server need not be asked. */
function trustedThrough({ messages, completeThrough, mayHoldRemoved }: Thread): number {
  const oldest = messages.at(-1);
  return Math.min(completeThrough ?? 0, mayHoldRemoved && oldest ? oldest.seq - 1 : Infinity);
}

type FetchPage = (query: { after?: string; cursor?: string }) => Promise<Page<Message>>;

/** Fetches what the thread lacks. It is read twice, since messages go on arriving meanwhile. */
export async function caughtUp(read: () => Thread, fetchPage: FetchPage): Promise<Thread> {
  const before = read();
  const isFirst = before.completeThrough === null;
  const trusted = trustedThrough(before);
  const after = isFirst ? undefined : String(trusted);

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
  // Whatever was held in the range asked for stays only if the server still gave it.
  const messages = current.messages.filter(
    ({ seq }) => seq >= reached && (seq <= trusted || seq > newestSeq(before)),
  );
  const earlierCursor = cursor ?? current.earlierCursor;
  const next = withMessages(
    { ...current, messages, completeThrough, earlierCursor, mayHoldRemoved: false },
    fetched,
  );
  // With nothing new, a reader who has scrolled far back keeps their place.
  return newestSeq(next) > newestSeq(current) ? bounded(next) : next;
}
