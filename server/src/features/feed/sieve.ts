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

  constructor(
    private readonly index: VideoIndex,
    private readonly taste: Taste,
  ) {
    this.withFavourite = taste.favouriteIds.flatMap((itemId) => index.withItem[itemId - 1] ?? []);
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

  /** The videos with at least that many favourites, counting no further than four. */
  private having(block: number, favourites: number): number {
    if (favourites === 0) return WHOLE_BLOCK;
    let one = 0;
    let two = 0;
    let three = 0;
    let four = 0;
    for (const bitset of this.withFavourite) {
      const withItem = bitset[block] ?? 0;
      four |= three & withItem;
      three |= two & withItem;
      two |= one & withItem;
      one |= withItem;
    }
    if (favourites === 1) return one;
    if (favourites === 2) return two;
    return favourites === 3 ? three : four;
  }
}
