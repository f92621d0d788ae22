import type { api, BodyOf } from '@bogosa/contract';
import { createMemberItem } from '@/services/session';

export interface Attempt {
  idempotencyKey: string;
  body: BodyOf<typeof api.placeOrder>;
}

/** Loaded at startup, so that a sign-out erases it even if no checkout has opened since. */
export const lastAttempt = createMemberItem<Attempt>('last-order-attempt');
