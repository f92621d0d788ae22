import { formatWon } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { lockByName, type Tx } from '../../platform/db';
import { memberRoom } from '../../platform/realtime';
import { Refusal } from '../../platform/refusal';
import { eraseAccountOf, users } from '../accounts';
import { eraseActivityOf } from '../activity';
import { eraseAddressesOf } from '../addresses';
import { eraseCartOf } from '../carts';
import { eraseProductsOf } from '../catalog';
import { eraseMessagesOf } from '../chat';
import { eraseCommentsOf } from '../comments';
import { eraseFeedOf } from '../feed';
import { unpaidKrwOf } from '../ledger';
import { eraseLibraryOf } from '../library';
import { eraseMediaOf } from '../media';
import { eraseReportsOf } from '../moderation';
import { eraseOrdersOf, hasOpenOrders, isOrderPicture } from '../orders';
import { eraseAttemptsOf } from '../payments';
import { eraseBankDetailsOf } from '../payouts';
import { eraseSearchesOf } from '../search';
import { eraseVideosOf } from '../videos';

const ERASERS: ((tx: Tx, memberId: string) => Promise<void>)[] = [
  eraseProductsOf,
  // Videos before their clips, as a render that is ending locks them.
  eraseVideosOf,
  (tx, memberId) => eraseMediaOf(tx, memberId, isOrderPicture),
  eraseActivityOf,
  eraseCommentsOf,
  eraseMessagesOf,
  eraseBankDetailsOf,
  eraseCartOf,
  eraseAddressesOf,
  eraseOrdersOf,
  eraseAttemptsOf,
  eraseFeedOf,
  eraseSearchesOf,
  eraseLibraryOf,
  eraseReportsOf,
];

function openOrders(): Refusal {
  return new Refusal(409, 'open_orders', {
    en: 'You have orders or refunds under way, or sales that can still be returned. Delete your account once they are finished',
    ko: '진행 중인 주문이나 환불, 반품 기간이 남은 판매가 있어요. 모두 끝난 뒤에 탈퇴할 수 있어요',
  });
}

function unpaidEarnings(unpaidKrw: number): Refusal {
  const text = {
    en: `${formatWon(unpaidKrw)} of your earnings and sales has not been paid out. Deleting your account forfeits it`,
    ko: `아직 지급되지 않은 수익과 판매 대금 ${formatWon(unpaidKrw)}이 있어요. 탈퇴하면 받을 수 없어요`,
  };
  return new Refusal(409, 'unpaid_earnings', text, { unpaidKrw });
}

/** Removes the member's personal data and content. Orders and earnings stay, without the identity. */
export function deleteAccount(
  ctx: Context,
  memberId: string,
  forfeitEarnings: boolean,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    // Two at once would each hold their own videos and wait for those that they had liked.
    await lockByName(tx, 'delete account');
    // Whatever would add a row that names the member waits for this lock and is then refused: an
    // order by its foreign key and its product, the rest by the triggers in the migrations.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, memberId)).for('update');
    if (await hasOpenOrders(tx, memberId, ctx.clock.now())) throw openOrders();
    const unpaidKrw = await unpaidKrwOf(tx, memberId);
    if (unpaidKrw > 0 && !forfeitEarnings) throw unpaidEarnings(unpaidKrw);

    for (const erase of ERASERS) await erase(tx, memberId);
    await eraseAccountOf(tx, memberId, ctx.clock.now());
    tx.afterCommit(() => ctx.realtime.io.in(memberRoom(memberId)).disconnectSockets(true));
  });
}
