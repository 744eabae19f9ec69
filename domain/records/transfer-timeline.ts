import { type Directory, type Holder, holderName, isSameHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { photosBefore } from "@/domain/tools/tool-photos";

import type { EntryOf } from "./history";
import { crossedTransferIds, destinationOf, originOf } from "./kinds/transfer";
import { isSyncedLate } from "./late-sync";

/** It has a time of arrival once it is the server's copy. */
export type TransferEntry = EntryOf<"transfer"> & { createdAt?: number };

/** A transfer with what its neighbours in history say about it. */
export interface TimelineEntry {
  transfer: TransferEntry;
  /** Where it starts. After a request by the same person, that is where that request ends. */
  from: Holder;
  /** The last hand-over before it that moved the tool. A correction is none. */
  previous: TimelineEntry | null;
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

export function wasRequested({ state, decidedBy }: TransferEntry): boolean {
  return state === "pending" || decidedBy !== null;
}

/** Whoever made a request knew of it, even though it had not yet moved the tool on their phone. */
function startsElsewhere(earlier: TransferEntry, later: TransferEntry): boolean {
  if (wasRequested(earlier) && earlier.byMemberId === later.byMemberId) return false;
  return !isSameHolder(destinationOf(earlier), originOf(later));
}

function cross(earlier: TransferEntry, later: TransferEntry): boolean {
  return startsElsewhere(earlier, later) && crossedTransferIds([earlier, later]).size > 0;
}

/** It does not start where that move ended, yet its author knew of something after that move. */
function skipsAMove(transfer: TransferEntry, move: TransferEntry): boolean {
  const knewOfMore = transfer.followsAt !== null && transfer.followsAt > move.orderedAt;
  return knewOfMore && startsElsewhere(move, transfer);
}

/** Links a history, newest first. A request moves nothing until it is confirmed. */
export function timelineOf(
  transfers: readonly TransferEntry[],
  { queuedAreRequests, mayHaveGaps }: Circumstances,
): TimelineEntry[] {
  const handOvers: TimelineEntry[] = [];
  let lastMove: TimelineEntry | undefined;
  /** By member id: the destination of their latest request, until another transfer moves the tool. */
  const requested = new Map<string, Holder>();
  for (const transfer of [...transfers].reverse()) {
    const followsGap = mayHaveGaps && !!lastMove && skipsAMove(transfer, lastMove.transfer);
    if (followsGap) {
      lastMove = undefined;
      requested.clear();
    }
    const handOver: TimelineEntry = {
      transfer,
      from: requested.get(transfer.byMemberId) ?? originOf(transfer),
      previous: (lastMove?.transfer.isCorrection ? lastMove.previous : lastMove) ?? null,
      followsGap,
      crossed: null,
    };
    handOvers.push(handOver);
    if (transfer.state === "declined" || transfer.state === "withdrawn") continue;

    const isQueued = transfer.state === "queued";
    const isRequest = isQueued ? queuedAreRequests : wasRequested(transfer);
    const isMove = isQueued ? !queuedAreRequests : transfer.state === "applied";
    if (isMove) requested.clear();
    // A request for an amount names its own origin, so it is no step of a chain.
    if (isRequest && transfer.amount === null)
      requested.set(transfer.byMemberId, destinationOf(transfer));
    if (!isMove) continue;

    if (lastMove && cross(lastMove.transfer, transfer)) {
      handOver.crossed = { other: lastMove.transfer, otherWas: "earlier" };
      lastMove.crossed = { other: transfer, otherWas: "later" };
    }
    lastMove = handOver;
  }
  return handOvers.reverse();
}

/** The very first hand-over is compared with those of the tool's own photos that are older. */
export function comparableHandOvers(
  handOvers: readonly TimelineEntry[],
  { tool, hasOlder }: { tool: Tool; hasOlder: boolean },
): TimelineEntry[] {
  return handOvers.filter(({ transfer, previous, followsGap }) => {
    if (transfer.isCorrection) return false;
    if (previous) return true;
    return !hasOlder && !followsGap && photosBefore(tool, transfer.orderedAt).length > 0;
  });
}

/** "Mill Street → You". A transfer to the holder on record does not know where the tool came from. */
export function describeRoute(
  { from, to, isCorrection }: { from: Holder; to: Holder; isCorrection?: boolean },
  directory: Directory,
  viewerId: string,
): string {
  const isReturn = to.type === "none" && !isCorrection;
  const destination = isReturn ? t("Returned") : holderName(to, directory, viewerId);
  if (!isSameHolder(from, to)) return `${holderName(from, directory, viewerId)} → ${destination}`;
  if (to.type === "none") return destination;
  return to.id === viewerId ? t("To you") : t("To {{destination}}", { destination });
}

/** When the transfer reached the server, if that was well after it was made. */
export function lateArrivalOf({ orderedAt, createdAt }: TransferEntry): number | null {
  return createdAt !== undefined && isSyncedLate(orderedAt, createdAt) ? createdAt : null;
}
