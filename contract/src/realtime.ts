import type { Message, OutgoingMessage, RemovedMessage, Room } from './chat';
import type { RefundReason } from './ledger';
import type { Localized } from './localized';
import type { OrderMove, OrderNews, OrderStatus } from './orders';
import type { EarningStatus, EarningTotals } from './studio';
import type { VideoStatus } from './videos';

/** What one video's earnings have become, in one order or several. A refund voids a part. */
export interface EarningChange {
  status: EarningStatus;
  amountKrw: number;
  videoId: string;
  /** The start of the video's caption. */
  caption: string;
  /** The second of the video in which the buyer tapped, if it is the same for all of them. */
  tapSecond?: number;
  reason?: RefundReason;
}

export interface EarningUpdate extends EarningTotals {
  /** What moved the totals, for the toast. Empty after a shipment or a payout. */
  changes: EarningChange[];
}

export interface OrderUpdate {
  orderId: string;
  checkoutId: string;
  status: OrderStatus;
  /** What brought it there, or what else has happened to it. */
  move: OrderMove | OrderNews;
  role: 'buyer' | 'seller';
}

export interface ServerEvents {
  'message:new': (message: Message) => void;
  /** An operator removed it. Between processes this may overtake its `message:new`. */
  'message:remove': (message: RemovedMessage) => void;
  'error:rate': (wait: { retryAfterMs: number }) => void;
  /** The host ended a live chat before its hour was up. */
  'premiere:end': (room: Room) => void;
  'earning:update': (update: EarningUpdate) => void;
  /** One's balance as a seller changed, or one's payout account did. */
  'balance:update': () => void;
  'order:update': (update: OrderUpdate) => void;
  /** An operator suspended the member, lifted that, or removed a video of theirs. */
  'standing:update': () => void;
  /** The cart changed, perhaps on another device. */
  'cart:update': () => void;
  /** One's own video finished processing. */
  'video:update': (update: { videoId: string; status: VideoStatus }) => void;
}

/** The answer to a client's event, for a client that asks for one. */
export type Receipt<Result> =
  { ok: true; result: Result } | { ok: false; code: string; message: Localized };

export interface ClientEvents {
  join: (room: Room, acknowledge?: (receipt: Receipt<Room>) => void) => void;
  leave: (room: Room, acknowledge?: (receipt: Receipt<Room>) => void) => void;
  'message:send': (
    message: OutgoingMessage,
    acknowledge?: (receipt: Receipt<Message>) => void,
  ) => void;
}
