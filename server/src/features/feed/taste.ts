/** A video's preference items are a bit mask, item 1 lowest, kept in three parts of 12 bits. */
export const MASK_PARTS = 3;
const PART_BITS = 12;
const PART_SIZE = 2 ** PART_BITS;

// A table entry holds two sums at once: the weights in its low half, the item count above.
const COUNT_SHIFT = 16;
const WEIGHT_BITS = 2 ** COUNT_SHIFT - 1;

export function splitMask(mask: number): number[] {
  return Array.from(
    { length: MASK_PARTS },
    (_, part) => Math.floor(mask / PART_SIZE ** part) % PART_SIZE,
  );
}

/** A member's weights, laid out so that their cosine with any video takes three look-ups. */
export class Taste {
  private readonly sums = new Uint32Array(MASK_PARTS * PART_SIZE);
  private readonly inverseLengths: Float64Array;

  /** Takes the weight, in hundredths, of every active item. Other items count for nothing. */
  constructor(private readonly weights: ReadonlyMap<number, number>) {
    for (let bit = 0; bit < MASK_PARTS * PART_BITS; bit++) {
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
  }

  /** The cosine with the mask whose parts start at that place in `parts`. */
  cosine(parts: ArrayLike<number>, place: number): number {
    const { sums } = this;
    const sum =
      (sums[parts[place] ?? 0] ?? 0) +
      (sums[PART_SIZE + (parts[place + 1] ?? 0)] ?? 0) +
      (sums[2 * PART_SIZE + (parts[place + 2] ?? 0)] ?? 0);
    return (sum & WEIGHT_BITS) * (this.inverseLengths[sum >>> COUNT_SHIFT] ?? 0);
  }

  /** The member's items that are in the mask, strongest first. */
  itemsIn(mask: number): number[] {
    return [...this.weights]
      .filter(([itemId, weight]) => weight > 0 && Math.floor(mask / 2 ** (itemId - 1)) % 2 === 1)
      .sort(([, a], [, b]) => b - a)
      .map(([itemId]) => itemId);
  }
}
