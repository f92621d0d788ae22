import { limits, type EventType, type VideoEvent } from '@bogosa/contract';
import pLimit from 'p-limit';

/** Likes are never queued: a like that failed is taken back on screen. */
export interface Happening extends Omit<VideoEvent, 'id' | 'type' | 'ageMs'> {
  type: Exclude<EventType, 'like'>;
}

export interface QueuedEvent extends Happening {
  id: string;
  /** By the device's clock. Only its distance from the moment of sending leaves the device. */
  at: number;
}

export interface EventStore {
  readAll: () => Promise<QueuedEvent[]>;
  add: (event: QueuedEvent) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
}

interface Surroundings {
  store: EventStore;
  send: (events: VideoEvent[]) => Promise<void>;
  now: () => number;
  newId: () => string;
}

/**
 * One member's events on their way to the server. An event is kept until the server has answered
 * for it, and keeps its id, so that one sent twice still counts once.
 */
export class EventQueue {
  private waiting: QueuedEvent[] = [];
  private readonly storing = pLimit(1);
  private readonly sending = pLimit(1);
  private readonly restored: Promise<unknown>;
  private isDiscarded = false;

  constructor(private readonly world: Surroundings) {
    this.restored = this.withStore(async (store) => {
      const leftOver = await store.readAll();
      this.waiting.unshift(...leftOver.sort((first, second) => first.at - second.at));
    });
  }

  add(happening: Happening): void {
    const event = { ...happening, id: this.world.newId(), at: this.world.now() };
    this.waiting.push(event);
    void this.withStore((store) => store.add(event));
  }

  /** Resolves once the server has everything added so far, and rejects if it could not be told. */
  flush(): Promise<void> {
    return this.sending(() => this.drain());
  }

  /** A flush that is waited for only if it holds a tap: a busy server puts the rest off. */
  async flushTaps(): Promise<void> {
    await this.restored;
    if (hasTap(this.waiting)) await this.flush();
    else this.flush().catch(() => undefined);
  }

  async discard(): Promise<void> {
    this.isDiscarded = true;
    await this.withStore(async (store) => store.remove(idsOf(await store.readAll())));
  }

  private async drain(): Promise<void> {
    await this.restored;
    while (this.waiting.length > 0 && !this.isDiscarded) {
      const batch = this.waiting.slice(0, limits.events.batch);
      const now = this.world.now();
      await this.world.send(
        batch.map(({ at, ...event }) => ({ ...event, ageMs: Math.max(0, now - at) })),
      );
      this.waiting.splice(0, batch.length);
      await this.withStore((store) => store.remove(idsOf(batch)));
    }
  }

  /** Runs in turn. A full disk costs the stored copy only: the event is still sent from memory. */
  private withStore(work: (store: EventStore) => Promise<void>): Promise<unknown> {
    return this.storing(work, this.world.store).catch(() => undefined);
  }
}

export const hasTap = (events: Pick<VideoEvent, 'type'>[]): boolean =>
  events.some(({ type }) => type === 'product_click');

const idsOf = (events: QueuedEvent[]): string[] => events.map(({ id }) => id);
