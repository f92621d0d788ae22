import type { IdColumn } from './id-column';

interface Entry {
  ordinal: number;
  score: number;
}

/** The best few of a stream of scored ordinals: a binary heap with the worst of them on top. */
export class Shortlist {
  private readonly heap: Entry[] = [];
  /** Anything that scores less has no chance. */
  floor = -Infinity;

  constructor(
    private readonly size: number,
    private readonly ids: IdColumn,
  ) {}

  offer(ordinal: number, score: number): void {
    const { heap, size } = this;
    const entry = { ordinal, score };
    if (heap.length < size) {
      // A list sorted worst first is a heap already.
      if (heap.push(entry) < size) return;
      heap.sort((a, b) => this.compare(b, a));
    } else if (heap[0] && this.compare(entry, heap[0]) < 0) {
      this.replaceWorst(entry);
    }
    this.floor = heap[0]?.score ?? -Infinity;
  }

  bestFirst(): number[] {
    return this.heap.toSorted((a, b) => this.compare(a, b)).map((entry) => entry.ordinal);
  }

  private compare(a: Entry, b: Entry): number {
    return b.score - a.score || this.ids.compare(a.ordinal, b.ordinal);
  }

  private replaceWorst(entry: Entry): void {
    const { heap } = this;
    let place = 0;
    for (;;) {
      const leftPlace = 2 * place + 1;
      const left = heap[leftPlace];
      const right = heap[leftPlace + 1];
      const worse = left && right && this.compare(right, left) > 0 ? right : left;
      if (!worse || this.compare(worse, entry) < 0) break;
      heap[place] = worse;
      place = worse === left ? leftPlace : leftPlace + 1;
    }
    heap[place] = entry;
  }
}
