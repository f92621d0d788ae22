import type { Audience } from '../videos';
import { type Bitset, BLOCK_SIZE, blockOf, setBit } from './blocks';
import { IdColumn } from './id-column';
import { engagementOf } from './score';
import { itemsOf, MASK_BITS, MASK_PARTS, splitMask } from './taste';

/** All that the ranking needs to know of one video. */
export interface IndexRow {
  ordinal: number;
  id: string;
  creatorId: string;
  audience: Audience;
  itemMask: number;
  publishedAtMs: number;
  views: number;
  reactions: number;
}

function copiedInto<Column extends { set(values: Column): void }>(
  larger: Column,
  column: Column,
): Column {
  larger.set(column);
  return larger;
}

/** The whole catalogue as columns of numbers, about 50 bytes a video, each at its ordinal. */
export class VideoIndex {
  readonly ids = new IdColumn();
  audiences = new Uint8Array();
  creators = new Uint32Array();
  itemMasks = new Uint16Array();
  publishedAtMs = new Float64Array();
  engagements = new Float64Array();
  /** The videos that have each preference item, item 1 first. */
  withItem: Bitset[] = Array.from({ length: MASK_BITS }, () => new Int32Array());
  /** By block: none of its videos is newer, is more engaging or has more items. */
  newestAtMs = new Float64Array();
  bestEngagements = new Float64Array();
  mostItems = new Uint8Array();
  blockCount = 0;
  /** By the creator's number. */
  readonly ordinalsOfCreators: number[][] = [];
  /** Creators are numbered as they are met. */
  readonly creatorNumbers = new Map<string, number>();

  put(row: IndexRow): void {
    const { ordinal, creatorId } = row;
    const block = blockOf(ordinal);
    if (block >= this.mostItems.length) this.reserve(Math.ceil((block + 1) * 1.25));
    this.blockCount = Math.max(this.blockCount, block + 1);
    const creator = this.creatorNumbers.get(creatorId) ?? this.creatorNumbers.size;
    this.creatorNumbers.set(creatorId, creator);

    const isNew = this.publishedAtMs[ordinal] === 0;
    if (isNew) (this.ordinalsOfCreators[creator] ??= []).push(ordinal);
    this.audiences[ordinal] = row.audience;
    this.creators[ordinal] = creator;
    this.publishedAtMs[ordinal] = row.publishedAtMs;
    this.engagements[ordinal] = engagementOf(row.reactions, row.views);
    this.ids.put(ordinal, row.id);
    this.putItems(ordinal, row.itemMask);

    this.newestAtMs[block] = Math.max(this.newestAtMs[block] ?? 0, row.publishedAtMs);
    // A video that changed may have been the block's best, and be so no longer.
    this.bestEngagements[block] = isNew
      ? Math.max(this.bestEngagements[block] ?? 0, this.engagements[ordinal] ?? 0)
      : Math.max(...this.engagements.subarray(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE));
  }

  private putItems(ordinal: number, mask: number): void {
    const itemIds = itemsOf(mask);
    const block = blockOf(ordinal);
    this.itemMasks.set(splitMask(mask), ordinal * MASK_PARTS);
    this.withItem.forEach((bitset, place) => setBit(bitset, ordinal, itemIds.includes(place + 1)));
    this.mostItems[block] = Math.max(this.mostItems[block] ?? 0, itemIds.length);
  }

  private reserve(blocks: number): void {
    this.withItem = this.withItem.map((bitset) => copiedInto(new Int32Array(blocks), bitset));
    this.newestAtMs = copiedInto(new Float64Array(blocks), this.newestAtMs);
    this.bestEngagements = copiedInto(new Float64Array(blocks), this.bestEngagements);
    this.mostItems = copiedInto(new Uint8Array(blocks), this.mostItems);
    const capacity = blocks * BLOCK_SIZE;
    this.audiences = copiedInto(new Uint8Array(capacity), this.audiences);
    this.creators = copiedInto(new Uint32Array(capacity), this.creators);
    this.itemMasks = copiedInto(new Uint16Array(capacity * MASK_PARTS), this.itemMasks);
    this.publishedAtMs = copiedInto(new Float64Array(capacity), this.publishedAtMs);
    this.engagements = copiedInto(new Float64Array(capacity), this.engagements);
    this.ids.reserve(capacity);
  }
}
