/** Most deserving first: the card on screen, those beside it, one under another screen. */
const NEEDS = ['showing', 'neighbour', 'covered'] as const;
export type Need = (typeof NEEDS)[number];

/**
 * Decides which cards, across all screens, may have a player. A player serves one video and is
 * then released, so it can never show a frame of another.
 */
export class PlayerPool {
  private readonly claims = new Map<string, Need>();
  private readonly holders = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly size: number) {}

  /** Asks for a player until the returned function is called. */
  claim(cardId: string, need: Need): () => void {
    this.change(() => this.claims.set(cardId, need));
    return () => this.change(() => this.claims.delete(cardId));
  }

  /** Says that the card's player exists, until the returned function is called. */
  hold(cardId: string): () => void {
    this.change(() => this.holders.add(cardId));
    return () => this.change(() => this.holders.delete(cardId));
  }

  /** A newcomer waits until those who lost their turn have let go. */
  allows(cardId: string): boolean {
    const chosen = this.chosen();
    if (!chosen.includes(cardId)) return false;
    return this.holders.has(cardId) || [...this.holders].every((id) => chosen.includes(id));
  }

  /** Resolves once no player exists. */
  emptied(): Promise<void> {
    return new Promise((resolve) => {
      const check = (): void => {
        if (this.holders.size > 0) return;
        stop();
        resolve();
      };
      const stop = this.subscribe(check);
      check();
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Among equal needs the latest claim wins. */
  private chosen(): string[] {
    return [...this.claims]
      .reverse()
      .sort(([, first], [, second]) => NEEDS.indexOf(first) - NEEDS.indexOf(second))
      .slice(0, this.size)
      .map(([cardId]) => cardId);
  }

  private change(apply: () => void): void {
    apply();
    for (const listener of [...this.listeners]) listener();
  }
}
