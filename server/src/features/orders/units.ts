// Which of an order's units are kept, claimed and refunded.
import { type ClaimStatus, isUndecided, totalKrw, type WantedUnits } from '@bogosa/contract';

export interface Units {
  lineId: string;
  qty: number;
}

export interface ClaimedUnits extends Units {
  refundedQty: number;
}

interface Line {
  id: string;
  productId: string;
  option: string | null;
  unitPriceKrw: number;
  qty: number;
  refundedQty: number;
}

interface UnitClaim {
  status: ClaimStatus;
  units: ClaimedUnits[];
}

const sumOf = (units: Units[]): number => units.reduce((sum, { qty }) => sum + qty, 0);
const isSome = ({ qty }: Units): boolean => qty > 0;

export function keptQty({ qty, refundedQty }: Pick<Line, 'qty' | 'refundedQty'>): number {
  return qty - refundedQty;
}

export function keptUnits(lines: Line[]): Units[] {
  return lines.map((line) => ({ lineId: line.id, qty: keptQty(line) })).filter(isSome);
}

export function isAllKept(lines: Line[], units: Units[]): boolean {
  return sumOf(units) === sumOf(keptUnits(lines));
}

/** What the claim asks for and has not been refunded. */
export function dueUnits({ units }: UnitClaim): Units[] {
  return units.map((each) => ({ lineId: each.lineId, qty: keptQty(each) })).filter(isSome);
}

/** A rejected claim keeps its units, since the operator's word is final. */
export function claimableQty(line: Line, claims: UnitClaim[]): number {
  const spokenFor = claims
    .filter((claim) => isUndecided(claim) || claim.status === 'rejected')
    .flatMap(dueUnits)
    .filter(({ lineId }) => lineId === line.id);
  return Math.max(keptQty(line) - sumOf(spokenFor), 0);
}

/** Each of the units' lines, with the units' quantity in place of its own. */
export function linesOf<Each extends Line>(lines: Each[], units: Units[]): Each[] {
  return units.flatMap(({ lineId, qty }) =>
    lines.filter(({ id }) => id === lineId).map((line) => ({ ...line, qty })),
  );
}

export function priceOf(lines: Line[], units: Units[]): number {
  return totalKrw(linesOf(lines, units));
}

type Shortfall = 'not_in_order' | 'too_many';

/** Finds the wanted units among the lines. A product may be wanted, and bought, in several parts. */
export function pickUnits(
  lines: Line[],
  wanted: WantedUnits[],
  availableQty: (line: Line) => number,
): Units[] | Shortfall {
  const picked = lines.map((line) => ({ line, qty: 0 }));
  for (const { productId, option, qty } of wanted) {
    const matches = picked.filter(
      ({ line }) => line.productId === productId && line.option === (option || null),
    );
    if (matches.length === 0) return 'not_in_order';
    let missing = qty;
    for (const match of matches) {
      const taken = Math.min(missing, availableQty(match.line) - match.qty);
      match.qty += taken;
      missing -= taken;
    }
    if (missing > 0) return 'too_many';
  }
  return picked.map(({ line, qty }) => ({ lineId: line.id, qty })).filter(isSome);
}

/**
 * Counts refunded units against the undecided claims, in the order given, so that no claim can
 * have them refunded again. Gives the claims that this changes.
 */
export function coverClaims<Each extends UnitClaim>(claims: Each[], refunded: Units[]): Each[] {
  const spare = new Map(refunded.map(({ lineId, qty }) => [lineId, qty]));
  const cover = (claimed: ClaimedUnits): ClaimedUnits => {
    const available = spare.get(claimed.lineId) ?? 0;
    const qty = Math.min(available, keptQty(claimed));
    spare.set(claimed.lineId, available - qty);
    return { ...claimed, refundedQty: claimed.refundedQty + qty };
  };
  return claims.filter(isUndecided).flatMap((claim) => {
    const covered = { ...claim, units: claim.units.map(cover) };
    const stillDue = sumOf(dueUnits(covered));
    if (stillDue === sumOf(dueUnits(claim))) return [];
    return stillDue === 0 ? { ...covered, status: 'refunded' } : covered;
  });
}
