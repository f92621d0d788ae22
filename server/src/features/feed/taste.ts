/** A video's preference items are a bit mask, item 1 lowest, kept in four parts of 9 bits. */
export const MASK_PARTS = 4;
const PART_BITS = 9;
const PART_SIZE = 2 ** PART_BITS;
export const MASK_BITS = MASK_PARTS * PART_BITS;

// A table entry holds two sums at once: the weights in its low half, the item count above.
const COUNT_SHIFT = 16;
const WEIGHT_BITS = 2 ** COUNT_SHIFT - 1;

/** Of the member's highest weight. */
const FAVOURITE_SHARE = 0.5;

export function itemsOf(mask: number): number[] {
  const itemIds: number[] = [];
  for (let itemId = 1, rest = mask; rest > 0; itemId++, rest = Math.floor(rest / 2)) {
    if (rest & 1) itemIds.push(itemId);
  }
  return itemIds;
}

export function splitMask(mask: number): number[] {
  return Array.from(
    { length: MASK_PARTS },
    (_, part) => Math.floor(mask / PART_SIZE ** part) % PART_SIZE,
  );
}

/** A member's weights, laid out so that their cosine with any video takes four look-ups. */
export class Taste {
  private readonly sums = new Uint32Array(MASK_PARTS * PART_SIZE);
  private readonly inverseLengths: Float64Array;
  /** The items that have any weight, strongest first. */
  private readonly liked: [itemId: number, weight: number][];
  /** The first of those. */
  readonly favouriteIds: number[];

  /** Takes the weight, in hundredths, of every active item. Other items count for nothing. */
  constructor(weights: ReadonlyMap<number, number>) {
    for (let bit = 0; bit < MASK_BITS; bit++) {
      const weight = weights.get(bit + 1);
      const added = weight === undefined ? 0 : weight + (1 << COUNT_SHIFT);
      // The masks that have this bit on top are the smaller masks plus this item.
      const start = Math.floor(bit / PART_BITS) * PART_SIZE;
      const smaller = 1 << (bit % PART_BITS);
      for (let mask = start; mask < start + smaller; mask++) {
        this.sums[mask + smaller] = (this.sums[mask] ?? 0) + added;
      }
    }
    const length = Math.hypot(...weights.values());
    this.inverseLengths = Float64Array.from({ length: weights.size + 1 }, (_, count) =>
      length > 0 && count > 0 ? 1 / (length * Math.sqrt(count)) : 0,
    );
    this.liked = [...weights].filter(([, weight]) => weight > 0).sort(([, a], [, b]) => b - a);
    const threshold = FAVOURITE_SHARE * Math.max(...weights.values());
    this.favouriteIds = this.liked.filter(([, weight]) => weight >= threshold).map(([id]) => id);
  }

  /** The cosine with the mask whose parts start at that place in `parts`. */
  cosine(parts: ArrayLike<number>, place: number): number {
    const { sums } = this;
    const sum =
      (sums[parts[place] ?? 0] ?? 0) +
      (sums[PART_SIZE + (parts[place + 1] ?? 0)] ?? 0) +
      (sums[2 * PART_SIZE + (parts[place + 2] ?? 0)] ?? 0) +
      (sums[3 * PART_SIZE + (parts[place + 3] ?? 0)] ?? 0);
    return (sum & WEIGHT_BITS) * (this.inverseLengths[sum >>> COUNT_SHIFT] ?? 0);
  }

  /** At `n`, the best cosine of a video with `n` favourites among at most that many items. */
  bestCosines(itemCount: number): number[] {
    const weights = this.liked.map(([, weight]) => weight);
    const others = weights.slice(this.favouriteIds.length);
    const mostFavourites = Math.min(this.favouriteIds.length, itemCount);
    return Array.from({ length: mostFavourites + 1 }, (_, favourites) => {
      const strongest = [...weights.slice(0, favourites), ...others].slice(0, itemCount);
      let [sum, best] = [0, 0];
      strongest.forEach((weight, place) => {
        sum += weight;
        best = Math.max(best, sum * (this.inverseLengths[place + 1] ?? 0));
      });
      return best;
    });
  }

  /** The member's items that are in the mask, strongest first. */
  itemsIn(mask: number): number[] {
    const itemIds = itemsOf(mask);
    return this.liked.map(([itemId]) => itemId).filter((itemId) => itemIds.includes(itemId));
  }
}
