/**
 * A block is 32 neighbouring ordinals, so any set of its videos is one integer with a bit for each.
 * Ordinals are given out in order of time, so the videos of one block are about the same age.
 */
const BLOCK_BITS = 5;
export const BLOCK_SIZE = 1 << BLOCK_BITS;
export const WHOLE_BLOCK = ~0;

export const blockOf = (ordinal: number): number => ordinal >> BLOCK_BITS;

/** A set of ordinals, as one integer for each block. */
export type Bitset = Int32Array;

export function setBit(bitset: Bitset, ordinal: number, isSet: boolean): void {
  const block = blockOf(ordinal);
  const bit = 1 << (ordinal & (BLOCK_SIZE - 1));
  const others = (bitset[block] ?? 0) & ~bit;
  bitset[block] = isSet ? others | bit : others;
}

/** The place in its block of the first video of a set that is not empty. */
export const firstOf = (bits: number): number => 31 - Math.clz32(bits & -bits);

export const withoutFirst = (bits: number): number => bits & (bits - 1);
