import type { VideoEvent } from '@bogosa/contract';
import { aVideo } from '@testing';
import { EventQueue, type QueuedEvent } from '@/services/events/EventQueue';
import { overBudget } from '@/services/videoCache/budget';
import { cueFor } from '../logic/cues';
import { resisted, stepOf } from '../logic/paging';
import { HISTORY_KEPT, indexOf, isAtEnd, lineUp, placeAt, START } from '../logic/place';
import { PlayerPool } from '../logic/PlayerPool';
import { WatchMeter, type Reading } from '../logic/WatchMeter';
import { WheelStepper } from '../logic/WheelStepper';

describe('the player pool', () => {
  it('serves the card on screen first, and makes it wait for the player that it displaces', () => {
    const pool = new PlayerPool(2);
    pool.claim('under', 'covered');
    pool.claim('beside', 'neighbour');
    const letGo = pool.hold('under');
    pool.hold('beside');

    pool.claim('front', 'showing');
    expect(['under', 'beside', 'front'].map((id) => pool.allows(id))).toEqual([false, true, false]);
    letGo();
    expect(pool.allows('front')).toBe(true);
  });

  it('never has more players than its size, whatever the order of events', () => {
    const pool = new PlayerPool(3);
    const claims = new Map<string, () => void>();
    const holds = new Map<string, () => void>();
    let seed = 7;
    const pick = <Item>(items: readonly Item[]) =>
      items[(seed = (seed * 48271) % 2147483647) % items.length] as Item;
    let most = 0;

    for (let move = 0; move < 3000; move += 1) {
      const id = pick([...'abcdef']);
      if (pick([true, false, false])) {
        claims.get(id)?.();
        const need = pick(['showing', 'neighbour', 'covered', null] as const);
        if (need) claims.set(id, pool.claim(id, need));
      } else if (pool.allows(id)) {
        holds.set(id, pool.hold(id));
      } else {
        holds.get(id)?.();
        holds.delete(id);
      }
      most = Math.max(most, holds.size);
    }
    expect(most).toBe(3);
  });
});

describe('cues', () => {
  const scene = {
    isFocused: true,
    isForeground: true,
    hasStarted: true,
    preloads: true,
    leaning: 0,
  } as const;
  const cues = (changes: object) =>
    [-1, 0, 1, 2].map((offset) => cueFor(offset, { ...scene, ...changes }));

  it.each([
    [{}, ['neighbour', 'showing', 'neighbour', null], 1],
    [{ leaning: 1 }, ['neighbour', 'showing', 'neighbour', null], 2],
    [{ isSlowLink: true }, [null, 'showing', 'neighbour', null], 1],
    [{ isSlowLink: true, isSkimming: true }, [null, 'showing', 'neighbour', 'neighbour'], 1],
    [{ isSkimming: true }, ['neighbour', 'showing', 'neighbour', null], 1],
    [{ preloads: false }, [null, 'showing', null, null], 1],
    [{ isForeground: false }, ['neighbour', 'showing', 'neighbour', null], null],
    [{ isFocused: false }, [null, 'covered', null, null], null],
  ])('under %j', (changes, needs, live) => {
    expect(cues(changes).map(({ need }) => need)).toEqual(needs);
    expect(cues(changes).map(({ isLive }) => isLive)).toEqual(needs.map((_, at) => at === live));
  });
});

describe('paging', () => {
  it.each([
    ['a nudge stays', 0.05, 0, 0, 0],
    ['a slow long drag turns', 0.3, 0, 0, 1],
    ['a short flick turns', 0.04, 1.5, 0, 1],
    ['a downward flick turns back', -0.04, -1.5, 0, -1],
    ['a finger that slows keeps its choice', 0.1, 0, 1, 1],
    ['a long drag thrown back stays', 0.4, -3, 1, 0],
  ] as const)('%s', (_name, distance, velocity, before, step) => {
    expect(stepOf({ distance, velocity }, before)).toBe(step);
  });

  it('resists only past the ends', () => {
    const bounds = { first: 0, last: 3 };
    expect([-1, 1.5, 4].map((position) => resisted(position, bounds))).toEqual([-0.35, 1.5, 3.35]);
  });

  it('turns once for a trackpad fling, and again for each new push', () => {
    const wheel = new WheelStepper();
    const fling = Array.from({ length: 90 }, (_, tick) =>
      wheel.turn(200 * 0.96 ** tick, tick * 16),
    );
    expect(fling.filter(Boolean)).toEqual([1]);
    expect(wheel.turn(-120, 3000)).toBe(-1);
    const spin = Array.from({ length: 20 }, (_, notch) => wheel.turn(100, 5000 + notch * 50));
    expect(spin.filter(Boolean)).toEqual([1, 1]);
  });
});

describe('the watch meter', () => {
  function watch(...script: (number | 'stop')[]) {
    const readings: Reading[] = [];
    const meter = new WatchMeter(5000, (reading) => readings.push(reading));
    for (const line of script) {
      if (line === 'stop') meter.stop();
      else meter.playedTo(line);
    }
    return readings.map((reading) =>
      reading.type === 'view' ? 'view' : `${reading.fromMs}+${reading.watchMs}`,
    );
  }

  it('counts a view at one second and not before', () => {
    expect(watch(0, 999, 'stop')).toEqual([]);
    expect(watch(0, 600, 'stop', 600, 1000)).toEqual(['view']);
  });

  it('keeps a stretch that came before the view apart', () => {
    expect(watch(0, 600, 'stop', 3000, 3500, 'stop')).toEqual(['view', '0+600', '3000+500']);
  });

  it('leaves out stalls and seeks, and reports each stretch once', () => {
    expect(watch(0, 1500, 1500, 1500, 'stop', 'stop', 4000, 4500, 'stop')).toEqual([
      'view',
      '0+1500',
      '4000+500',
    ]);
  });

  it("stops at the video's length however often it loops", () => {
    expect(watch(0, 4900, 100, 4900, 100, 4900, 'stop')).toEqual(['view', '0+4900', '100+100']);
  });
});

describe('a place in a ranking', () => {
  const videos = (ids: string) => [...ids].map((id) => aVideo({ id }));
  const order = (held: { id: string }[]) => held.map(({ id }) => id).join('');
  const onC = placeAt(2, videos('abcd'), START);

  it('follows its video, and gives way to the next', () => {
    expect(indexOf(onC, videos('bcd'))).toBe(1);
    expect(indexOf(onC, videos('abd'))).toBe(2);
    expect(isAtEnd(onC)).toBe(false);
    expect(isAtEnd(placeAt(4, videos('abcd'), onC))).toBe(true);
  });

  it('keeps what has been on screen, with no repeat, when the rest is ranked anew', () => {
    expect(order(lineUp(onC, videos('xcdab')))).toBe('abcxd');
    const backOnA = placeAt(0, videos('abcd'), onC);
    expect(order(lineUp(backOnA, videos('xcdab')))).toBe('abcxd');
  });

  it('lets the oldest cards go', () => {
    const many = Array.from({ length: HISTORY_KEPT + 5 }, () => aVideo());
    const { history, position } = placeAt(many.length - 1, many, START);
    expect(history).toEqual(many.slice(5));
    expect(history[position]).toBe(many.at(-1));
  });
});

describe('the event queue', () => {
  const view = { type: 'view', videoId: 'v' } as const;

  function device() {
    const disk = new Map<string, QueuedEvent>();
    const send = jest.fn(async (_events: VideoEvent[]) => {});
    const store = {
      readAll: async () => [...disk.values()],
      add: jest.fn(async (event: QueuedEvent) => void disk.set(event.id, event)),
      remove: async (ids: string[]) => ids.forEach((id) => disk.delete(id)),
    };
    const clock = { now: 10_000 };
    let ids = 0;
    const launch = () =>
      new EventQueue({ store, send, now: () => clock.now, newId: () => `e${(ids += 1)}` });
    return { disk, send, store, clock, launch };
  }

  it('outlives a restart, and resends under the same id with its age', async () => {
    const { disk, send, clock, launch } = device();
    const before = launch();
    before.add(view);
    send.mockRejectedValueOnce(new Error('offline'));
    await expect(before.flush()).rejects.toThrow('offline');

    clock.now += 60_000;
    const after = launch();
    await Promise.all([after.flush(), after.flush()]);
    expect(send.mock.calls.flat()).toEqual([
      [{ ...view, id: 'e1', ageMs: 0 }],
      [{ ...view, id: 'e1', ageMs: 60_000 }],
    ]);
    expect(disk.size).toBe(0);
  });

  it('sends batches of 100, and never dates an event later', async () => {
    const { send, clock, launch } = device();
    const queue = launch();
    for (let count = 0; count < 230; count += 1) queue.add(view);
    clock.now -= 5000;
    await queue.flush();
    expect(send.mock.calls.map(([batch]) => batch.length)).toEqual([100, 100, 30]);
    expect(send.mock.calls[0]?.[0][0]?.ageMs).toBe(0);
  });

  it('does not call a flush done while a tap added during another is unsent', async () => {
    const { send, launch } = device();
    const queue = launch();
    let second: Promise<void> | undefined;
    send.mockImplementationOnce(async () => {
      queue.add({ type: 'product_click', videoId: 'v', productId: 'p' });
      second = queue.flush();
    });
    send.mockRejectedValue(new Error('offline'));
    queue.add(view);
    await queue.flush().catch(() => {});
    await expect(second).rejects.toThrow('offline');
  });

  it('sends from memory when the disk is full, and nothing once discarded', async () => {
    const { disk, send, store, launch } = device();
    const queue = launch();
    store.add.mockRejectedValueOnce(new Error('full'));
    queue.add(view);
    await queue.flush();
    queue.add(view);
    await queue.discard();
    await queue.flush();
    expect(send).toHaveBeenCalledTimes(1);
    expect(disk.size).toBe(0);
  });
});

it('keeps the most recently used videos within the cache budget', () => {
  const entry = (usedAt: number) => ({ bytes: 40, usedAt });
  expect(
    overBudget(
      [
        ['old', entry(1)],
        ['new', entry(3)],
        ['middle', entry(2)],
      ],
      100,
    ),
  ).toEqual(['old']);
});
