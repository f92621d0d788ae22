import type { Audience } from '../videos';
import { engagementOf } from './score';
import { MASK_PARTS, splitMask } from './taste';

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

const ID_BYTES = 16;
/** Ordinals are given out in order of time, so the videos of one block are about the same age. */
export const BLOCK_SIZE = 64;

function copiedInto<Column extends { set(values: Column): void }>(
  larger: Column,
  column: Column,
): Column {
  larger.set(column);
  return larger;
}

/** The whole catalogue as columns of numbers, about 50 bytes a video, each at its ordinal. */
export class VideoIndex {
  /** One past the highest ordinal in use. */
  size = 0;
  audiences = new Uint8Array();
  creators = new Uint32Array();
  itemMasks = new Uint16Array();
  publishedAtMs = new Float64Array();
  engagements = new Float64Array();
  /** No video of a block is newer or more engaging than this. */
  readonly blocks: { publishedAtMs: number; engagement: number }[] = [];
  /** By the creator's number. */
  readonly ordinalsOfCreators: number[][] = [];
  private ids = Buffer.alloc(0);
  /** Creators are numbered as they are met. */
  readonly creatorNumbers = new Map<string, number>();

  put(row: IndexRow): void {
    const { ordinal, creatorId } = row;
    if (ordinal >= this.audiences.length) this.reserve(Math.ceil((ordinal + 1) * 1.25));
    this.size = Math.max(this.size, ordinal + 1);
    const creator = this.creatorNumbers.get(creatorId) ?? this.creatorNumbers.size;
    this.creatorNumbers.set(creatorId, creator);

    const isNew = this.publishedAtMs[ordinal] === 0;
    if (isNew) (this.ordinalsOfCreators[creator] ??= []).push(ordinal);
    this.audiences[ordinal] = row.audience;
    this.creators[ordinal] = creator;
    this.itemMasks.set(splitMask(row.itemMask), ordinal * MASK_PARTS);
    this.publishedAtMs[ordinal] = row.publishedAtMs;
    this.engagements[ordinal] = engagementOf(row.reactions, row.views);
    this.ids.write(row.id.replaceAll('-', ''), ordinal * ID_BYTES, 'hex');
    this.summarizeBlock(ordinal, isNew);
  }

  idAt(ordinal: number): string {
    const hex = this.ids.toString('hex', ordinal * ID_BYTES, (ordinal + 1) * ID_BYTES);
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  compareIds = (ordinal: number, other: number): number => {
    const { ids } = this;
    for (let byte = 0; byte < ID_BYTES; byte++) {
      const difference =
        (ids[ordinal * ID_BYTES + byte] ?? 0) - (ids[other * ID_BYTES + byte] ?? 0);
      if (difference !== 0) return difference;
    }
    return 0;
  };

  private summarizeBlock(ordinal: number, isNew: boolean): void {
    const number = Math.floor(ordinal / BLOCK_SIZE);
    const block = (this.blocks[number] ??= { publishedAtMs: 0, engagement: 0 });
    block.publishedAtMs = Math.max(block.publishedAtMs, this.publishedAtMs[ordinal] ?? 0);
    // A video that changed may have been the block's best, and be so no longer.
    block.engagement = isNew
      ? Math.max(block.engagement, this.engagements[ordinal] ?? 0)
      : Math.max(...this.engagements.subarray(number * BLOCK_SIZE, (number + 1) * BLOCK_SIZE));
  }

  private reserve(capacity: number): void {
    this.audiences = copiedInto(new Uint8Array(capacity), this.audiences);
    this.creators = copiedInto(new Uint32Array(capacity), this.creators);
    this.itemMasks = copiedInto(new Uint16Array(capacity * MASK_PARTS), this.itemMasks);
    this.publishedAtMs = copiedInto(new Float64Array(capacity), this.publishedAtMs);
    this.engagements = copiedInto(new Float64Array(capacity), this.engagements);
    this.ids = copiedInto(Buffer.alloc(capacity * ID_BYTES), this.ids);
  }
}
