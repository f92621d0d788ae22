import { type Bitset, WHOLE_BLOCK } from './blocks';
import type { Taste } from './taste';
import type { VideoIndex } from './video-index';

/**
 * Finds a block's videos that could match a taste well enough, without looking at any one of them:
 * a high cosine takes several of the member's favourite items, and those are counted 32 at a time.
 */
export class Sieve {
  private readonly withFavourite: Bitset[];
  /** By the most items that a video of the block has. */
  private readonly bestCosines: number[][] = [];
  /** At `n`, the videos that have `n` or more of the favourites counted so far. */
  private readonly atLeast: Int32Array;

  constructor(
    private readonly index: VideoIndex,
    private readonly taste: Taste,
  ) {
    this.withFavourite = taste.favouriteIds.flatMap((itemId) => index.withItem[itemId - 1] ?? []);
    this.atLeast = new Int32Array(this.withFavourite.length + 1).fill(WHOLE_BLOCK);
  }

  /** Every video of the block whose cosine is that high, and a few others. */
  reaching(block: number, cosine: number): number {
    const itemCount = this.index.mostItems[block] ?? 0;
    const bestCosines = (this.bestCosines[itemCount] ??= this.taste.bestCosines(itemCount));
    for (let favourites = 0; favourites < bestCosines.length; favourites++) {
      if ((bestCosines[favourites] ?? 0) >= cosine) return this.having(block, favourites);
    }
    return 0;
  }

  private having(block: number, favourites: number): number {
    const { atLeast } = this;
    for (let count = 1; count <= favourites; count++) atLeast[count] = 0;
    for (const bitset of this.withFavourite) {
      const withItem = bitset[block] ?? 0;
      for (let count = favourites; count > 0; count--) {
        atLeast[count] = (atLeast[count] ?? 0) | ((atLeast[count - 1] ?? 0) & withItem);
      }
    }
    return atLeast[favourites] ?? 0;
  }
}
