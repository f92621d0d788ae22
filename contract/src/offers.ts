import type { Offering } from './catalog';

/** The price and stock that a line would be bought at and from. */
export interface Offer {
  /** Lines whose offers have the same key draw on the same stock. */
  key: string;
  priceKrw: number;
  stock: number;
}

/** Gives nothing unless the option is one of the product's, or the product has none to choose. */
export function offerFor(product: Offering, option: string | null): Offer | undefined {
  if (option === null ? product.options.length > 0 : !product.options.includes(option)) return;
  const variant = product.variants.find((each) => each.option === option);
  const { priceKrw, stock } = variant ?? product;
  return { key: variant ? `${product.id}/${option}` : product.id, priceKrw, stock };
}

export interface OfferedLine {
  product: Offering;
  option: string | null;
  qty: number;
  /** The price that the shopper saw. */
  unitPriceKrw: number;
}

export type LineProblem = 'withdrawn' | 'optionGone' | 'soldOut' | 'short' | 'repriced';

export interface LineCheck<Line> {
  line: Line;
  offer: Offer | undefined;
  /** What the lines before it have left of its stock. */
  available: number;
  problem: LineProblem | undefined;
}

function problemOf(
  line: OfferedLine,
  offer: Offer | undefined,
  available: number,
): LineProblem | undefined {
  if (line.product.status === 'hidden') return 'withdrawn';
  if (!offer) return 'optionGone';
  if (available === 0) return 'soldOut';
  if (line.qty > available) return 'short';
  return line.unitPriceKrw === offer.priceKrw ? undefined : 'repriced';
}

/** The one rule for whether lines can be bought together as they stand. */
export function checkLines<Line extends OfferedLine>(lines: readonly Line[]): LineCheck<Line>[] {
  const left = new Map<string, number>();
  return lines.map((line) => {
    const offer = offerFor(line.product, line.option);
    const available = offer ? (left.get(offer.key) ?? offer.stock) : 0;
    if (offer) left.set(offer.key, Math.max(0, available - line.qty));
    return { line, offer, available, problem: problemOf(line, offer, available) };
  });
}

const PART_SEPARATOR = ' / ';

/** Splits options named like `블랙 / M`. They stay whole unless all have as many parts. */
export function partsOf(options: readonly string[]): string[][] {
  const split = options.map((option) => option.split(PART_SEPARATOR));
  const isRegular = split.every((parts) => parts.length === split[0]?.length);
  return isRegular ? split : options.map((option) => [option]);
}

export function optionNamed(parts: readonly string[]): string {
  return parts.filter(Boolean).join(PART_SEPARATOR);
}
