import type { ConnectionStore } from "@/stores/connection-store";

const FAILURES_WHEN_STUCK = 3;

/** Counts how often each piece of work has failed, so that one that always fails can go to the back. */
export class FailureCounts {
  private readonly counts = new Map<string, number>();

  constructor(private readonly connection: ConnectionStore) {
    // The last failures before signal was lost were most likely the connection's fault too.
    connection.subscribe((now, before) => {
      if (now.status !== before.status) this.counts.clear();
    });
  }

  /** With no signal everything fails, so that is not counted. */
  add(key: string): void {
    if (this.connection.getState().status === "online") this.counts.set(key, this.countOf(key) + 1);
  }

  isStuck(key: string): boolean {
    return this.countOf(key) >= FAILURES_WHEN_STUCK;
  }

  /** The work that has failed least often, in the order given. */
  leastFailed<Work>(work: readonly Work[], keyOf: (work: Work) => string): Work[] {
    const counts = work.map((piece) => this.countOf(keyOf(piece)));
    const fewest = counts.reduce((a, b) => Math.min(a, b), Infinity);
    return work.filter((_, index) => counts[index] === fewest);
  }

  private countOf(key: string): number {
    return this.counts.get(key) ?? 0;
  }
}
