import type { LinkStore } from "@/stores/connection-store";

const FAILURES_WHEN_STUCK = 3;

/** Counts how often each piece of work has failed, so that one that always fails holds up no other. */
export class Setbacks {
  private readonly failures = new Map<string, number>();

  constructor(private readonly link: LinkStore) {
    // The last failures before signal was lost were most likely the link's too.
    link.subscribe((now, before) => {
      if (now.connection !== before.connection) this.failures.clear();
    });
  }

  /** With no signal everything fails, which says nothing about the work. */
  note(key: string): void {
    if (this.link.getState().connection === "online") this.failures.set(key, this.countOf(key) + 1);
  }

  isStuck(key: string): boolean {
    return this.countOf(key) >= FAILURES_WHEN_STUCK;
  }

  /** Work that has failed equally often keeps its order. */
  leastFailedFirst<Work>(work: readonly Work[], keyOf: (work: Work) => string): Work[] {
    return work
      .map((piece) => ({ piece, failures: this.countOf(keyOf(piece)) }))
      .sort((a, b) => a.failures - b.failures)
      .map(({ piece }) => piece);
  }

  private countOf(key: string): number {
    return this.failures.get(key) ?? 0;
  }
}
