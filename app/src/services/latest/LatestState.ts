/** Gives the state as it should now be, or null for something that is gone. */
export type Change<State> = (state: State) => State | null;

interface Entry<State> {
  answer?: { state: State; askedAt: number };
  /** `at` is when the server was known to agree, and infinite while it is still being asked. */
  changes: { apply: Change<State>; at: number }[];
}

/** Far more than the screens hold at once. */
const ENTRIES_KEPT = 1000;

let ticks = 0;

/** Puts requests and changes in order, which a clock that can be set back would not. */
export const tick = (): number => (ticks += 1);

/**
 * The newest that the app knows of each thing of one kind: the server's latest answer, and the
 * changes that this answer cannot have included. A slow answer therefore never undoes a change.
 */
export class LatestState<State> {
  private readonly entries = new Map<string, Entry<State>>();
  private clearedAt = 0;

  constructor(private readonly onChange: () => void) {}

  /** `copy` is what the caller holds, and stands in when no answer is known. Null means gone. */
  read(id: string, copy: State): State | null {
    const { answer, changes = [] } = this.entries.get(id) ?? {};
    return changes.reduce<State | null>(
      (state, { apply }) => state && apply(state),
      answer?.state ?? copy,
    );
  }

  lastAnswer(id: string): State | undefined {
    return this.entries.get(id)?.answer?.state;
  }

  /** Takes in what the server said to a request that began at the tick `askedAt`. */
  learn(states: [id: string, state: State][], askedAt: number): void {
    for (const [id, state] of states) {
      const { answer, changes = [] } = this.entries.get(id) ?? {};
      if (askedAt < (answer?.askedAt ?? this.clearedAt)) continue;
      this.put(id, {
        answer: { state, askedAt },
        changes: changes.filter(({ at }) => at > askedAt),
      });
    }
    if (states.length > 0) this.onChange();
  }

  /** Shows a change that the server has made. */
  change(id: string, apply: Change<State>): void {
    this.editChanges(id, (changes) => [...changes, { apply, at: tick() }]);
  }

  drop(id: string): void {
    this.change(id, () => null);
  }

  /** Shows a change at once, and takes it back if `request` fails. An answer may hold it already. */
  attempt(id: string, apply: Change<State>, request: Promise<unknown>): void {
    const change = { apply, at: Infinity };
    this.editChanges(id, (changes) => [...changes, change]);
    request.then(
      () => (change.at = tick()),
      () => this.editChanges(id, (changes) => changes.filter((other) => other !== change)),
    );
  }

  /** Answers that are still on their way are then ignored too. */
  clear(): void {
    this.entries.clear();
    this.clearedAt = tick();
    this.onChange();
  }

  private editChanges(
    id: string,
    edit: (changes: Entry<State>['changes']) => Entry<State>['changes'],
  ): void {
    const entry = this.entries.get(id);
    this.put(id, { ...entry, changes: edit(entry?.changes ?? []) });
    this.onChange();
  }

  private put(id: string, entry: Entry<State>): void {
    this.entries.delete(id);
    this.entries.set(id, entry);
    const [oldest = id] = this.entries.keys();
    if (this.entries.size > ENTRIES_KEPT) this.entries.delete(oldest);
  }
}
