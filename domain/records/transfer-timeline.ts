import type { EntryOf } from "./history";
import { crossedTransferIds } from "./kinds/transfer";
import { isSyncedLate } from "./late-sync";

/** It has a time of arrival once it is the server's copy. */
export type TransferEntry = EntryOf<"transfer"> & { createdAt?: number };

/** A transfer with what its neighbours in history say about it. */
export interface TimelineEntry {
  transfer: TransferEntry;
  /** The last one before it that moved the tool. */
  previous: TransferEntry | null;
  /** A transfer that this device has not heard of comes just before it. */
  followsGap: boolean;
  /** The other transfer, when the two were logged without knowing of each other. */
  crossed: { other: TransferEntry; otherWas: "earlier" | "later" } | null;
}

interface Circumstances {
  queuedAreRequests: boolean;
  /** The history is this device's own copy, which may have missed other people's transfers. */
  mayHaveGaps: boolean;
}

function cross(a: TransferEntry, b: TransferEntry): boolean {
  return crossedTransferIds([a, b]).size > 0;
}

/** It seems to cross that move, yet its author knew of something after that move. */
function skipsAMove(transfer: TransferEntry, move: TransferEntry): boolean {
  const knewOfMore = transfer.followsAt !== null && transfer.followsAt > move.orderedAt;
  return knewOfMore && cross(move, transfer);
}

/** Links a history, newest first. A request moves nothing until it is confirmed. */
export function timelineOf(
  transfers: readonly TransferEntry[],
  { queuedAreRequests, mayHaveGaps }: Circumstances,
): TimelineEntry[] {
  const handOvers: TimelineEntry[] = [];
  let lastMove: TimelineEntry | undefined;
  for (const transfer of [...transfers].reverse()) {
    const followsGap = mayHaveGaps && !!lastMove && skipsAMove(transfer, lastMove.transfer);
    if (followsGap) lastMove = undefined;
    const handOver: TimelineEntry = {
      transfer,
      previous: lastMove?.transfer ?? null,
      followsGap,
      crossed: null,
    };
    handOvers.push(handOver);
    const isMove = transfer.state === "queued" ? !queuedAreRequests : transfer.state === "applied";
    if (!isMove) continue;

    if (lastMove && cross(lastMove.transfer, transfer)) {
      handOver.crossed = { other: lastMove.transfer, otherWas: "earlier" };
      lastMove.crossed = { other: transfer, otherWas: "later" };
    }
    lastMove = handOver;
  }
  return handOvers.reverse();
}

/** The very first hand-over is compared with the tool's own photos, if it has any. */
export function comparableHandOvers(
  handOvers: readonly TimelineEntry[],
  { hasOwnPhotos, hasOlder }: { hasOwnPhotos: boolean; hasOlder: boolean },
): TimelineEntry[] {
  return handOvers.filter(
    ({ previous, followsGap }) => previous !== null || (hasOwnPhotos && !hasOlder && !followsGap),
  );
}

/** When the transfer reached the server, if that was well after it was made. */
export function lateArrivalOf({ orderedAt, createdAt }: TransferEntry): number | null {
  return createdAt !== undefined && isSyncedLate(orderedAt, createdAt) ? createdAt : null;
}
