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
  /** At `n`, the videos of the block last counted that have at least `n` favourites. */
  private readonly atLeast = Int32Array.of(WHOLE_BLOCK, 0, 0, 0, 0);
  private countedBlock = -1;

  constructor(
    private readonly index: VideoIndex,
    private readonly taste: Taste,
  ) {
    this.withFavourite = taste.favouriteIds.flatMap((itemId) => index.withItem[itemId - 1] ?? []);
  }

  /** Every video of the block whose cosine is that high, and a few others. */
  reaching(block: number, cosine: number): number {
    const { atLeast } = this;
    const itemCount = this.index.mostItems[block] ?? 0;
    const bestCosines = (this.bestCosines[itemCount] ??= this.taste.bestCosines(itemCount));
    for (let favourites = 0; favourites < bestCosines.length; favourites++) {
      if ((bestCosines[favourites] ?? 0) < cosine) continue;
      if (block !== this.countedBlock) this.count(block);
      return atLeast[Math.min(favourites, atLeast.length - 1)] ?? 0;
    }
    return 0;
  }

  /** Counts the favourites of each of the block's videos, up to four. */
  private count(block: number): void {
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
    const { atLeast } = this;
    atLeast[1] = one;
    atLeast[2] = two;
    atLeast[3] = three;
    atLeast[4] = four;
    this.countedBlock = block;
  }
}
