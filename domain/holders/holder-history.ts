import { survivingId } from "@/domain/named";
import type { EntryOf, HistoryEntry } from "@/domain/records/history";
import { oldestFirst } from "@/domain/records/ordering";
import { withSurvivors } from "@/domain/records/records";

import type { Directory } from "./holder";

/** A transfer or correction, as one holder's history shows it. */
export interface Movement {
  transfer: EntryOf<"transfer">;
  /** A tool stays at a place when it only changes hands there. */
  direction: "came" | "went" | "stayed";
}

/** Stored transfers keep the ids that they were made with, also those that were merged away since. */
export function idsInHistoryOf(holderId: string, known: Pick<Directory, "sameAs">): string[] {
  const merged = [...known.sameAs.keys()].filter((id) => survivingId(id, known) === holderId);
  return [holderId, ...merged];
}

function movementOf(transfer: EntryOf<"transfer">, holderId: string): Movement | null {
  const wasThere = transfer.fromId === holderId || transfer.fromAtId === holderId;
  const isThere = transfer.toId === holderId || transfer.atId === holderId;
  if (wasThere) return { transfer, direction: isThere ? "stayed" : "went" };
  return isThere ? { transfer, direction: "came" } : null;
}

/** What came to the holder and went from it, newest first. Of two copies, the later in the list wins. */
export function movementsOf(
  holderId: string,
  entries: readonly HistoryEntry[],
  directory: Directory,
): Movement[] {
  const moves = entries.filter(
    (entry): entry is EntryOf<"transfer"> =>
      entry.kind === "transfer" && (entry.state === "applied" || entry.state === "queued"),
  );
  return [...new Map(moves.map((move) => [move.id, move])).values()]
    .sort((a, b) => oldestFirst(b, a))
    .flatMap((move) => movementOf(withSurvivors(move, directory), holderId) ?? []);
}
