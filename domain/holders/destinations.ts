import { holderOf, type Tool } from "@/domain/tools/tool";

import {
  type Directory,
  findHolder,
  type Holder,
  HOLDER_KINDS,
  holderKey,
  holdersOfKind,
  isGone,
  isPerson,
  isSameHolder,
} from "./holder";

const RECENT_DESTINATIONS = 8;
const QUICK_DESTINATIONS = 3;

export interface DestinationContext {
  tools: readonly Tool[];
  directory: Directory;
  myId: string;
}

function distinct(holders: readonly Holder[]): Holder[] {
  return [...new Map(holders.map((holder) => [holderKey(holder), holder])).values()];
}

function byName(a: { name: string }, b: { name: string }): number {
  return a.name.localeCompare(b.name);
}

/** A remembered destination under its present id, or null if it can no longer take tools. */
export function stillOpen(holder: Holder, directory: Directory): Holder | null {
  if (holder.type === "none") return holder;
  const found = findHolder(holder.id, directory);
  return found && !isGone(found, directory) ? found : null;
}

/** Where this device has all of the tools on record. Null if they are in different places. */
export function holderOnRecord(tools: readonly Tool[]): Holder | null {
  const inUse = tools.filter(({ status }) => status !== "retired");
  const [holder, another] = distinct(inUse.map(holderOf));
  return holder && !another ? holder : null;
}

/** Places, then people, each by name. It includes the holder on record, which may be out of date. */
export function allDestinations(directory: Directory): Holder[] {
  const holders = HOLDER_KINDS.flatMap((type) =>
    [...holdersOfKind(type, directory).values()]
      .sort(byName)
      .map(({ id }): Holder => ({ type, id })),
  );
  return holders
    .sort((a, b) => Number(isPerson(a)) - Number(isPerson(b)))
    .filter((to) => stillOpen(to, directory));
}

/**
 * The one-tap choices: me, then the latest used, topped up so that a new phone has some too.
 * The holder on record is among them only for tools that are back from repair, and then comes first.
 */
export function quickDestinations(
  { tools, directory, myId }: DestinationContext,
  recent: readonly Holder[],
): Holder[] {
  const me: Holder = { type: "member", id: myId };
  const onRecord = holderOnRecord(tools);
  const isOnRecord = (to: Holder): boolean => onRecord !== null && isSameHolder(to, onRecord);
  const familiar = [me, ...recent].flatMap((to) => stillOpen(to, directory) ?? []);
  const choices = distinct([...familiar, ...allDestinations(directory)]);

  const areInRepair = tools.every(({ status }) => status === "in_service");
  const first = areInRepair ? choices.filter(isOnRecord) : [];
  return [...first, ...choices.filter((to) => !isOnRecord(to))].slice(0, QUICK_DESTINATIONS);
}

/** A return has a row of its own, so it takes no place among the recent. */
export function withLatest(recent: readonly Holder[], used: Holder): Holder[] {
  if (used.type === "none") return [...recent];
  return distinct([used, ...recent]).slice(0, RECENT_DESTINATIONS);
}
