import type { Audience } from '../videos';
import { engagementOf } from './score';
import { MASK_PARTS, splitMask } from './taste';

/** All that the ranking needs to know of one video. */
export interface IndexRow {
  slot: number;
  id: string;
  creatorId: string;
  audience: Audience;
  itemMask: number;
  publishedAtMs: number;
  views: number;
  reactions: number;
}

const ID_BYTES = 16;
/** Slots are given out in order of time, so the videos of one block are about the same age. */
export const BLOCK_SLOTS = 64;

function copiedInto<Column extends { set(values: Column): void }>(
  larger: Column,
  column: Column,
): Column {
  larger.set(column);
  return larger;
}

/** The whole catalogue as columns of numbers, about 50 bytes a video, each at its slot. */
export class VideoIndex {
  /** One past the highest slot in use. */
  size = 0;
  audiences = new Uint8Array();
  creators = new Uint32Array();
  itemMasks = new Uint16Array();
  publishedAtMs = new Float64Array();
  engagements = new Float64Array();
  /** No video of a block is newer or more engaging than this. */
  readonly blocks: { publishedAtMs: number; engagement: number }[] = [];
  /** By the creator's number. */
  readonly slotsOfCreators: number[][] = [];
  private ids = Buffer.alloc(0);
  /** Creators are numbered as they are met. */
  readonly creatorNumbers = new Map<string, number>();

  put(row: IndexRow): void {
    const { slot, creatorId } = row;
    if (slot >= this.audiences.length) this.reserve(Math.ceil((slot + 1) * 1.25));
    this.size = Math.max(this.size, slot + 1);
    const creator = this.creatorNumbers.get(creatorId) ?? this.creatorNumbers.size;
    this.creatorNumbers.set(creatorId, creator);

    const isNew = this.publishedAtMs[slot] === 0;
    if (isNew) (this.slotsOfCreators[creator] ??= []).push(slot);
    this.audiences[slot] = row.audience;
    this.creators[slot] = creator;
    this.itemMasks.set(splitMask(row.itemMask), slot * MASK_PARTS);
    this.publishedAtMs[slot] = row.publishedAtMs;
    this.engagements[slot] = engagementOf(row.reactions, row.views);
    this.ids.write(row.id.replaceAll('-', ''), slot * ID_BYTES, 'hex');
    this.summarizeBlock(slot, isNew);
  }

  idAt(slot: number): string {
    const hex = this.ids.toString('hex', slot * ID_BYTES, (slot + 1) * ID_BYTES);
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  compareIds = (slot: number, other: number): number => {
    const { ids } = this;
    for (let byte = 0; byte < ID_BYTES; byte++) {
      const difference = (ids[slot * ID_BYTES + byte] ?? 0) - (ids[other * ID_BYTES + byte] ?? 0);
      if (difference !== 0) return difference;
    }
    return 0;
  };

  private summarizeBlock(slot: number, isNew: boolean): void {
    const number = Math.floor(slot / BLOCK_SLOTS);
    const block = (this.blocks[number] ??= { publishedAtMs: 0, engagement: 0 });
    block.publishedAtMs = Math.max(block.publishedAtMs, this.publishedAtMs[slot] ?? 0);
    // A video that changed may have been the block's best, and be so no longer.
    block.engagement = isNew
      ? Math.max(block.engagement, this.engagements[slot] ?? 0)
      : Math.max(...this.engagements.subarray(number * BLOCK_SLOTS, (number + 1) * BLOCK_SLOTS));
  }

  private reserve(slots: number): void {
    this.audiences = copiedInto(new Uint8Array(slots), this.audiences);
    this.creators = copiedInto(new Uint32Array(slots), this.creators);
    this.itemMasks = copiedInto(new Uint16Array(slots * MASK_PARTS), this.itemMasks);
    this.publishedAtMs = copiedInto(new Float64Array(slots), this.publishedAtMs);
    this.engagements = copiedInto(new Float64Array(slots), this.engagements);
    this.ids = copiedInto(Buffer.alloc(slots * ID_BYTES), this.ids);
  }
}
