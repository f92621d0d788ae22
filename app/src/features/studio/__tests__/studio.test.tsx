import { api, type EarningUpdate, type Studio } from '@bogosa/contract';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  anOutlook,
  aPage,
  aStudio,
  aStudioVideo,
  aVideo,
  NO_METRICS,
  aProduct,
  arriveAt,
  aUser,
  currentRoute,
  fakeServer,
  fakeSocket,
  loseReply,
  press,
  renderScreen,
  setOnline,
  signIn,
} from '@testing';
import { haptics } from '@/services/haptics';
import { axisTicks, labelledDays, scalesFor } from '../chart/scales';
import { describeMove, describeUpdate } from '../describeUpdate';
import { POLL_MS } from '../hooks/useFreshness';
import { EarningsListener } from '../parts/EarningsListener';
import { StudioScreen } from '../screens/StudioScreen';
import { StudioVideoScreen } from '../screens/StudioVideoScreen';
import { StudioVideosScreen } from '../screens/StudioVideosScreen';

const anUpdate = (
  version: number,
  pendingKrw: number,
  ...changes: Partial<EarningUpdate['changes'][number]>[]
): EarningUpdate => ({
  version,
  pendingKrw,
  settledKrw: 0,
  payableKrw: 0,
  setAsideKrw: 0,
  paidOutKrw: 0,
  changes: changes.map((change) => ({
    status: 'pending',
    amountKrw: 2998,
    videoId: 'video-1',
    caption: 'Morning routine',
    ...change,
  })),
});

const LiveStudio = () => (
  <>
    <EarningsListener />
    <StudioScreen />
  </>
);
const push = (update: EarningUpdate) => act(async () => fakeSocket.push('earning:update', update));
const seeTotal = (amount: string) => screen.findByLabelText(`Total earnings ${amount}`);
const elapse = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openStudio(studio: Studio) {
  fakeServer.on(api.getStudio, studio);
  await renderScreen(LiveStudio);
  await screen.findByRole('radio', { name: /^Views/ });
}

beforeEach(() => {
  fakeServer.on(api.getOutlook, anOutlook());
  return signIn(aUser({ isCreator: true }));
});

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

describe('the live total', () => {
  test('moves with an update, which a toast and a haptic announce', async () => {
    await openStudio(aStudio({ pendingKrw: 1000, settledKrw: 0, version: 1 }));
    const buzz = jest.spyOn(haptics, 'success');
    await push(anUpdate(2, 3998, {}));

    await seeTotal('₩3,998');
    expect(screen.getByRole('alert')).toHaveTextContent('You earned ₩2,998Morning routine');
    expect(buzz).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Live')).toBeVisible();
  });

  test('never goes back, for a late update or for a late answer', async () => {
    await openStudio(aStudio({ pendingKrw: 1000, version: 1 }));
    fakeServer.on(api.getStudio, aStudio({ pendingKrw: 2000, version: 2 }, [0, 0, 0, 0, 0, 0, 9]));
    await push(anUpdate(4, 4000));
    await push(anUpdate(3, 3000));

    await screen.findByRole('radio', { name: 'Views, 9' });
    await seeTotal('₩4,000');
  });

  test('polls while the socket is down, says so, and catches up on reconnecting', async () => {
    await openStudio(aStudio({ pendingKrw: 1000, version: 1 }));
    jest.useFakeTimers();
    await act(async () => fakeSocket.drop());
    expect(screen.getByText('Checking every 5 s')).toBeVisible();
    fakeServer.on(api.getStudio, aStudio({ pendingKrw: 2000, version: 2 }));
    await elapse(POLL_MS);
    await seeTotal('₩2,000');
    expect(screen.getByRole('alert')).toHaveTextContent('You earned ₩1,000');

    fakeServer.on(api.getStudio, aStudio({ pendingKrw: 3000, version: 3 }));
    await act(async () => void fakeSocket.connect());
    await elapse(100);
    expect(screen.getByLabelText('Total earnings ₩3,000')).toBeVisible();
    const asked = fakeServer.calls(api.getStudio).length;
    await elapse(2 * POLL_MS);
    expect(fakeServer.calls(api.getStudio)).toHaveLength(asked);
  });

  test('is read again when the app returns to the front', async () => {
    await openStudio(aStudio({ pendingKrw: 1000, version: 1 }));
    jest.useFakeTimers();
    await act(async () => focusManager.setFocused(false));
    fakeServer.on(api.getStudio, aStudio({ pendingKrw: 2000, version: 2 }));
    await elapse(POLL_MS);
    await act(async () => focusManager.setFocused(true));
    await elapse(100);
    expect(screen.getByLabelText('Total earnings ₩2,000')).toBeVisible();
  });

  test("stays offline, where one period's figures never pass for another's", async () => {
    await openStudio(aStudio({ pendingKrw: 1000, version: 1 }));
    await setOnline(false);
    await press('90 days', 'radio');

    await screen.findByText("This will load once you're back online.");
    expect(screen.getByText('Last saved figures')).toBeVisible();
    expect(screen.queryByRole('radio', { name: /^Views/ })).toBeNull();
    await seeTotal('₩1,000');
  });

  test('one order from two videos is one piece of news, and a shipment is none', () => {
    const voided = anUpdate(2, 0, { status: 'voided' }, { status: 'voided', amountKrw: 2 });
    expect(describeUpdate(voided, 'en')).toMatchObject({
      title: '₩3,000 voided',
      detail: 'Morning routine and 1 more',
    });
    expect(describeUpdate(anUpdate(3, 0), 'en')).toBeNull();
  });

  test.each([
    [{ pendingKrw: 400 }, '₩600 voided', undefined],
    [{ pendingKrw: 0, settledKrw: 1000 }, '₩1,000 settled', undefined],
    [{ pendingKrw: 300, settledKrw: 1000 }, 'You earned ₩300', '₩1,000 settled'],
    [{ paidOutKrw: 500 }, undefined, undefined],
  ])('a polled move from ₩1,000 pending to %j is put into words', (moved, title, detail) => {
    const before = anUpdate(1, 1000);
    const news = describeMove(before, { ...before, ...moved }, 'en');
    expect([news?.title, news?.detail]).toEqual([title, detail]);
  });
});

describe('when a creator gets it', () => {
  test('is told by the day, with what stands in the way', async () => {
    const releases = [{ day: '2026-03-09', amountKrw: 1999 }];
    fakeServer.on(
      api.getOutlook,
      anOutlook({ releases, heldKrw: 1, nextPayday: '2026-03-06', obstacle: 'no_account' }),
    );
    await openStudio(aStudio({ pendingKrw: 500, settledKrw: 3000, payableKrw: 1000, version: 1 }));

    await screen.findByText('Next payout day: Mar 6');
    expect(screen.getByLabelText('Payable now ₩1,000')).toBeVisible();
    expect(screen.getByLabelText('In the return window ₩2,000')).toBeVisible();
    expect(screen.getByText(/₩1,999 payable on Mar 9\s₩1 waits for a claim/)).toBeVisible();
    await press('Add');
    await arriveAt('Payouts');
  });

  test('a return after the payout is announced, and explained as owed back', async () => {
    const paid = { settledKrw: 2998, paidOutKrw: 2998 };
    await openStudio(aStudio({ ...paid, version: 1 }));
    const update = anUpdate(2, 0, { status: 'voided', amountKrw: 999, reason: 'returned' });
    await push({ ...update, ...paid, settledKrw: 1999, payableKrw: -999 });

    await screen.findByText(/^You were paid ₩999 for orders that were later refunded/);
    expect(screen.getByRole('alert')).toHaveTextContent(/^₩999 voidedThe buyer returned it/);
  });

  test('is left out of figures that the first release saved', async () => {
    const { payableKrw, setAsideKrw, ...saved } = aStudio({ pendingKrw: 1000, version: 1 });
    await openStudio(saved as Studio);
    expect(screen.queryByText('When you get it')).toBeNull();
  });
});

describe('the studio', () => {
  test('offers a retry after a failure, then shows a creator with no sales what to do next', async () => {
    fakeServer.on(api.getStudio, loseReply);
    await renderScreen(StudioScreen);
    await screen.findByText("Couldn't load this");
    fakeServer.on(api.getStudio, aStudio({ videos: [aStudioVideo()] }));
    await press('Retry');

    await press(/Tag its products/);
    expect(await arriveAt('StudioVideo')).toEqual({ id: 'video-1' });
  });

  test('invites a member who follows a link to it to become a creator', async () => {
    await renderScreen(StudioScreen, { me: aUser({ isCreator: false }) });
    await press('Become a creator');
    await screen.findByText('Turn on');
    expect(fakeServer.calls(api.getStudio)).toEqual([]);
  });

  test('a chart is also there in words, and as a table', async () => {
    await openStudio(aStudio({}, [3, 1250, 0, 7, 7, 7, 40]));
    expect(
      screen.getByLabelText('Views by day over 7 days. Highest: 1,250 on Mar 2.'),
    ).toBeVisible();

    await press('Show as a table');
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent('Today40');
    await press('30 days', 'radio');
    await waitFor(() =>
      expect(fakeServer.calls(api.getStudio).at(-1)?.query).toEqual({ days: 30 }),
    );
    expect(currentRoute()?.params).toEqual({ days: 30 });
  });

  test('videos are sorted by the server, for the period that the link names', async () => {
    fakeServer.on(api.listStudioVideos, ({ query }) =>
      aPage([aStudioVideo({ caption: `By ${query.sort} in ${query.days}` })]),
    );
    await renderScreen(StudioVideosScreen, { params: { days: 90 } });
    await screen.findByText('By earnedKrw in 90');
    await press('Views', 'radio');
    await screen.findByText('By views in 90');
  });

  test('a sold-out tag is flagged, and its successor takes its place beside a tag added elsewhere', async () => {
    const [kept, dead, successor] = [
      aProduct(),
      aProduct({ title: 'Toner', status: 'soldout' }),
      aProduct({ title: 'Serum' }),
    ];
    const video = aStudioVideo({ products: [dead, kept], views: 200, productClicks: 25 });
    const byProduct = video.products.map((product) => ({ ...NO_METRICS, product, isTagged: true }));
    fakeServer.on(api.getFunnel, {
      ...video,
      people: { viewed: 80, tapped: 10, bought: 0 },
      byProduct,
    });
    fakeServer.on(api.listProducts, aPage([successor]));
    fakeServer.on(api.updateVideo, aVideo({ id: video.id }));
    await renderScreen(StudioVideoScreen, { params: { id: video.id } });
    await screen.findByText("1 tag can't sell");
    expect(screen.getByText('12.5% of viewers')).toBeVisible();

    await press('Replace Toner');
    const theirs = aProduct();
    fakeServer.on(api.getVideo, aVideo({ id: video.id, products: [dead, kept, theirs] }));
    await press(/Serum/, 'checkbox');
    await press('Done');
    await press('Save');
    await screen.findByText('Tags saved');
    expect(fakeServer.calls(api.updateVideo)[0]?.body).toEqual({
      productIds: [successor.id, kept.id, theirs.id],
    });
  });
});

describe('chart scales', () => {
  test.each([
    [0, 1, [0, 1]],
    [3, 1, [0, 1, 2, 3]],
    [13, 1, [0, 5, 10, 15]],
    [400, 1000, [0, 1000]],
    [59_970, 1000, [0, 20_000, 40_000, 60_000]],
  ])('a peak of %i with steps of at least %i gets round ticks', (peak, smallestStep, ticks) => {
    expect(axisTicks(peak, smallestStep)).toEqual(ticks);
  });

  test('every axis covers its peak in at most five whole ticks', () => {
    for (let peak = 1; peak < 1e12; peak = Math.ceil(peak * 1.07)) {
      const ticks = axisTicks(peak, 1);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(peak);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks.every(Number.isInteger)).toBe(true);
    }
  });

  test.each(['area', 'bars'] as const)(
    'a finger on the %s chart finds the day drawn under it',
    (shape) => {
      for (const days of [7, 30, 90]) {
        const { x, y, dayAt } = scalesFor({
          shape,
          days,
          top: 50,
          width: 280,
          height: 116,
          margin: 8,
        });
        const everyDay = Array.from({ length: days }, (_, day) => day);
        expect(everyDay.map((day) => dayAt(x(day) + 1))).toEqual(everyDay);
        expect([dayAt(-40), dayAt(400)]).toEqual([0, days - 1]);
        expect([y(0), y(25), y(50)]).toEqual([108, 58, 8]);
        expect(labelledDays(days)).toEqual(expect.arrayContaining([0, days - 1]));
      }
    },
  );
});
