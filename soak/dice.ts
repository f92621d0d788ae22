import { createHash } from 'node:crypto';

export interface Dice {
  /** A whole number from 0 up to, and not including, `bound`. */
  below(bound: number): number;
  chance(share: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** Each actor has its own, so that a seed fixes its choices however the actors interleave. */
export function createDice(seed: string): Dice {
  let throws = 0;
  const fraction = (): number =>
    createHash('sha256').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (bound: number): number => Math.floor(fraction() * bound);
  return {
    below,
    chance: (share) => fraction() < share,
    pick(items) {
      const item = items[below(items.length)];
      if (item === undefined) throw new Error('There is nothing to pick from.');
      return item;
    },
  };
}
