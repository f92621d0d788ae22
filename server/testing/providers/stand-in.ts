// What the stand-in payment providers share: an HTTP server, books, faults and a page for buyers.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Express, type Request, type RequestHandler } from 'express';

import type { Clock } from '../../src/platform/clock';

export type Step = 'begin' | 'approve' | 'lookUp' | 'refund';

/** `loses_reply` does the work and then drops the connection. */
export type Fault = 'refuses' | 'loses_reply' | Hold;

/** Keeps a call waiting, before its work or after it, until `until` resolves. */
export interface Hold {
  holds: 'before' | 'after';
  until: Promise<unknown>;
}

/** What a buyer can do on the page. With `broke` they get through it, and the approval is declined. */
export type Choice = 'pay' | 'broke' | 'close';

export interface Trade {
  id: string;
  orderId: string;
  title: string;
  amountKrw: number;
  returnUrl: string;
  state: 'open' | 'authenticated' | 'closed' | 'declined' | 'taken';
  choice?: Choice;
  /** When it was opened, then authenticated, then taken. */
  at: Date;
  refunds: { key: string; amountKrw: number }[];
}

export interface StandIn {
  /** The settings of a server that uses it. */
  env: Record<string, string>;
  trades: Map<string, Trade>;
  /** The calls that have arrived. */
  calls: Record<Step, number>;
  faultOf(step: Step): Fault | undefined;
  /** Where it posts its webhooks, if it has any. */
  webhookUrl?(): string;
  /** Plays the buyer on a payment's page, and gives the address that it sends them back to. */
  act(pageUrl: string, choice: Choice): string;
  tradeAt(pageUrl: string): Trade;
  close(): void;
}

export type Answer = [status: number, body: object];

export interface Flow {
  env(origin: string): Record<string, string>;
  /** What the browser brings back, as a query. */
  returnParams(trade: Trade): Record<string, string>;
  mount(kit: Kit): void;
}

export interface Kit {
  app: Express;
  standIn: StandIn;
  call(step: Step, answer: (request: Request) => Answer): RequestHandler;
  /** Gives the trade, and its page. */
  open(fields: Pick<Trade, 'orderId' | 'title' | 'amountKrw' | 'returnUrl'>): [Trade, string];
  /** Takes the money of an authenticated trade, unless its buyer has none. */
  take(trade: Trade): void;
}

export function balanceOf({ state, amountKrw, refunds }: Trade): number {
  if (state !== 'taken') return 0;
  return refunds.reduce((left, refund) => left - refund.amountKrw, amountKrw);
}

/** Both providers give times to the second, in Seoul. */
export function seoulTime(time: Date): string {
  return time.toLocaleString('sv', { timeZone: 'Asia/Seoul' }).replace(' ', 'T');
}

function pageFor({ title, amountKrw }: Trade): string {
  const escaped = title.replace(/[&<]/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return `<!doctype html><meta name="viewport" content="width=device-width"><title>Stand-in</title>
    <h1>Stand-in provider</h1><p>${escaped}</p><p>${amountKrw} won</p>
    <form method="post">
      <button name="choice" value="pay">Authenticate</button>
      <button name="choice" value="broke">Use an empty account</button>
      <button name="choice" value="close">Close</button>
    </form>`;
}

export async function startStandIn(clock: Clock, flow: Flow): Promise<StandIn> {
  const app = express().use(express.json(), express.urlencoded());
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const standIn: StandIn = {
    env: flow.env(origin),
    trades: new Map(),
    calls: { begin: 0, approve: 0, lookUp: 0, refund: 0 },
    faultOf: () => undefined,
    tradeAt(pageUrl) {
      const trade = standIn.trades.get(pageUrl.split('/').at(-1) ?? '');
      if (!trade) throw new Error(`No payment has the page ${pageUrl}`);
      return trade;
    },
    act(pageUrl, choice) {
      const trade = standIn.tradeAt(pageUrl);
      const state = choice === 'close' ? 'closed' : 'authenticated';
      if (trade.state === 'open') Object.assign(trade, { state, choice, at: clock.now() });
      return `${trade.returnUrl}?${new URLSearchParams(flow.returnParams(trade))}`;
    },
    close: () => void server.close().closeAllConnections(),
  };

  app.get('/page/:id', (request, response) =>
    response.send(pageFor(standIn.tradeAt(request.path))),
  );
  app.post('/page/:id', (request, response) =>
    response.redirect(303, standIn.act(request.path, (request.body as { choice: Choice }).choice)),
  );
  flow.mount({
    app,
    standIn,
    call: (step, answer) => async (request, response) => {
      standIn.calls[step] += 1;
      const fault = standIn.faultOf(step);
      if (fault === 'refuses') return void response.status(500).json({ code: 'OUT_OF_ORDER' });
      const hold = typeof fault === 'object' ? fault : undefined;
      if (hold?.holds === 'before') await hold.until;
      const [status, body] = answer(request);
      await hold?.until;
      if (fault === 'loses_reply') request.socket.destroy();
      else response.status(status).json(body);
    },
    open(fields) {
      const trade: Trade = {
        ...fields,
        id: randomUUID(),
        state: 'open',
        at: clock.now(),
        refunds: [],
      };
      standIn.trades.set(trade.id, trade);
      return [trade, `${origin}/page/${trade.id}`];
    },
    take(trade) {
      trade.state = trade.choice === 'broke' ? 'declined' : 'taken';
      trade.at = clock.now();
    },
  });
  return standIn;
}
