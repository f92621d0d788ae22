import { createHmac, randomInt } from 'node:crypto';

import { channelOf, DAY_MS, HOUR_MS, limits } from '@bogosa/contract';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import { takeAllowance } from '../../platform/allowance';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import type { Channel, Channels, CodeSender } from './code-sender';
import { signInCodes } from './tables';

const NOT_SET_UP = {
  phone: {
    en: "This shop can't send codes to phones. Use your e-mail address",
    ko: '문자로는 인증번호를 보낼 수 없어요. 이메일 주소를 입력해 주세요',
  },
  email: {
    en: "This shop can't send codes by e-mail. Use your phone number",
    ko: '이메일로는 인증번호를 보낼 수 없어요. 휴대폰 번호를 입력해 주세요',
  },
};

const WRONG_CODE = {
  en: "That code isn't right. Check it and try again",
  ko: '인증번호가 맞지 않아요. 다시 확인해 주세요',
};
const LAST_WRONG_CODE = {
  en: "That code isn't right, and that was the last try. Ask for a new one",
  ko: '인증번호가 맞지 않고, 입력 횟수를 모두 썼어요. 새 인증번호를 받아 주세요',
};

/** Keyed, since a plain hash of six digits is undone at once. */
function digest(ctx: Context, ...parts: string[]): string {
  return createHmac('sha256', ctx.secrets.keyFor('sign-in')).update(parts.join('\n')).digest('hex');
}

export function channelFor(channels: Channels, contact: string): Channel {
  const kind = channelOf(contact);
  const channel = channels[kind];
  if (!channel) throw new Refusal(400, 'channel_not_set_up', NOT_SET_UP[kind]);
  return channel;
}

function isWorkingCodeOf(contact: string, now: Date): SQL | undefined {
  return and(
    eq(signInCodes.contact, contact),
    gt(signInCodes.triesLeft, 0),
    gt(signInCodes.expiresAt, now),
  );
}

/** Whoever asks again too soon is told if the last code still works, and can go on to enter it. */
async function withCodeAge(ctx: Context, contact: string, error: unknown): Promise<unknown> {
  if (!(error instanceof Refusal)) return error;
  const now = ctx.clock.now();
  const [last] = await ctx.db.select().from(signInCodes).where(isWorkingCodeOf(contact, now));
  if (!last) return error;
  const codeAgeMs = now.getTime() - last.expiresAt.getTime() + limits.code.lifetimeMs;
  return new Refusal(error.status, error.code, error.text, { ...error.details, codeAgeMs });
}

export async function sendCode(
  ctx: Context,
  sender: CodeSender,
  { contact, network }: { contact: string; network: string },
): Promise<void> {
  const { digits, tries, lifetimeMs, resendAfterMs, perContactPerDay, perAddressPerHour } =
    limits.code;
  const now = ctx.clock.now();
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const fresh = {
    codeHash: digest(ctx, contact, code),
    triesLeft: tries,
    expiresAt: later(now, lifetimeMs),
  };

  await ctx
    .transaction(async (tx) => {
      const take = (what: string, limit: number, windowMs: number): Promise<void> =>
        takeAllowance(tx, now, { key: `code:${windowMs}:${digest(ctx, what)}`, limit, windowMs });
      await take(contact, perContactPerDay, DAY_MS);
      await take(contact, 1, resendAfterMs);
      await take(network, perAddressPerHour, HOUR_MS);
      await tx
        .insert(signInCodes)
        .values({ contact, ...fresh })
        .onConflictDoUpdate({ target: signInCodes.contact, set: fresh });
    })
    .catch(async (error: unknown) => {
      throw await withCodeAge(ctx, contact, error);
    });

  try {
    await sender.send(contact, code);
  } catch (error) {
    await ctx.db.delete(signInCodes).where(eq(signInCodes.contact, contact));
    // A sender's message may quote the contact or the code, so only its kind is logged.
    const { name, code: kind } = error as NodeJS.ErrnoException;
    ctx.log.error('Code not sent', { channel: channelOf(contact), error: kind ?? name });
    throw new Refusal(503, 'code_not_sent', {
      en: "We couldn't send the code. Try again in a minute",
      ko: '인증번호를 보내지 못했어요. 1분 뒤에 다시 시도해 주세요',
    });
  }
}

/** Uses up one try, or with the right code all of them, in one step that cannot race. */
export async function redeemCode(ctx: Context, contact: string, code: string): Promise<void> {
  const isRight = sql<boolean>`${signInCodes.codeHash} = ${digest(ctx, contact, code)}`;
  const [attempt] = await ctx.db
    .update(signInCodes)
    .set({ triesLeft: sql`case when ${isRight} then 0 else ${signInCodes.triesLeft} - 1 end` })
    .where(isWorkingCodeOf(contact, ctx.clock.now()))
    .returning({ isRight, triesLeft: signInCodes.triesLeft });

  if (!attempt) {
    throw new Refusal(400, 'code_expired', {
      en: 'That code has expired. Ask for a new one',
      ko: '인증번호가 만료됐어요. 새 인증번호를 받아 주세요',
    });
  }
  if (!attempt.isRight) {
    throw new Refusal(400, 'wrong_code', attempt.triesLeft > 0 ? WRONG_CODE : LAST_WRONG_CODE);
  }
}

export async function forgetExpiredCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, ctx.clock.now()));
}
