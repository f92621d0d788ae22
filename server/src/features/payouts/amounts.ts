import type { PayoutObstacle } from '@bogosa/contract';

type Parts = Record<'creatorKrw' | 'sellerKrw', number>;

export interface Standing {
  /** What is payable in each role, which is negative where the member owes. */
  payable: Parts;
  /** Null with no payout account. */
  isVerified: boolean | null;
  hasBusiness: boolean;
  isSuspended: boolean;
}

/** The first thing that keeps some of a member's money from them. */
export function obstacleOf(standing: Standing, hasSales: boolean): PayoutObstacle | null {
  if (standing.isSuspended) return 'suspended';
  if (standing.isVerified === null) return 'no_account';
  if (!standing.isVerified) return 'unverified';
  return hasSales && !standing.hasBusiness ? 'no_business' : null;
}

/** What a run pays a member, if anything. A debt in one role is taken from the other. */
export function partsToPay(standing: Standing): Parts | null {
  if (obstacleOf(standing, false)) return null;
  const { creatorKrw, sellerKrw: salesKrw } = standing.payable;
  const sellerKrw = standing.hasBusiness ? salesKrw : Math.min(salesKrw, 0);
  return creatorKrw + sellerKrw > 0 ? { creatorKrw, sellerKrw } : null;
}
