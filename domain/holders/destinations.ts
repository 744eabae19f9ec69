import { compareText } from "@/domain/records/ordering";
import { fold } from "@/domain/tool-search/fold";
import { holderOf, holdersOf, type Tool } from "@/domain/tools/tool";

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
  toHolder,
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

/** Each name is folded once. On a phone, `localeCompare` is too slow for hundreds of names. */
function idsByName(holders: Iterable<{ id: string; name: string }>): string[] {
  return Array.from(holders, ({ id, name }) => ({ id, key: fold(name) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ id }) => id);
}

/** A remembered destination under its present id, or null if it can no longer take tools. */
export function stillOpen(holder: Holder, directory: Directory): Holder | null {
  if (holder.type === "none") return holder;
  const found = findHolder(holder.id, directory);
  return found && !isGone(found, directory) ? found : null;
}

/** The project to note as where `to` is working. Null if `to` is no person, or the project has closed. */
export function openWorkplaceId(
  to: Holder | null,
  projectId: string | null | undefined,
  directory: Directory,
): string | null {
  if (!to || !isPerson(to) || !projectId) return null;
  return stillOpen({ type: "project", id: projectId }, directory)?.id ?? null;
}

/**
 * Where a Return goes: to the company's yard, or to nobody if it has none. Of several yards it is the
 * one that this user last handed tools to, and else the first by name.
 */
export function returnDestination(directory: Directory, recent: readonly Holder[]): Holder {
  const yardIds = idsByName(
    [...directory.projects.values()].filter(
      ({ kind, status }) => kind === "yard" && status === "active",
    ),
  );
  const lastUsed = recent
    .flatMap((to) => stillOpen(to, directory) ?? [])
    .find(({ id }) => id !== null && yardIds.includes(id));
  return lastUsed ?? toHolder("project", yardIds[0] ?? null);
}

/** Null for tools that are on record at that yard already. It can still be found by its name. */
export function returnOffered(
  { tools, directory }: DestinationContext,
  recent: readonly Holder[],
): Holder | null {
  const to = returnDestination(directory, recent);
  return to.id !== null && holderOnRecord(tools)?.id === to.id ? null : to;
}

/** Where this device has all of the tools on record. Null if they are in different places. */
export function holderOnRecord(tools: readonly Tool[]): Holder | null {
  const inUse = tools.filter(({ status }) => status !== "retired");
  const [holder, another] = distinct(
    inUse.flatMap((tool) => (tool.stock ? holdersOf(tool) : holderOf(tool))),
  );
  return holder && !another ? holder : null;
}

/** Places, then people, each by name. It includes the holder on record, which may be out of date. */
export function allDestinations(directory: Directory): Holder[] {
  const holders = HOLDER_KINDS.flatMap((type) =>
    idsByName(holdersOfKind(type, directory).values()).map((id): Holder => ({ type, id })),
  );
  return holders
    .sort((a, b) => Number(isPerson(a)) - Number(isPerson(b)))
    .filter((to) => stillOpen(to, directory));
}

/**
 * The one-tap choices: me, then the latest used, topped up so that a new phone has some too.
 * The holder on record is among them only for tools that are back from repair, and then comes first.
 * `returnTo` has a row of its own.
 */
export function quickDestinations(
  { tools, directory, myId }: DestinationContext,
  recent: readonly Holder[],
  returnTo: Holder | null = null,
): Holder[] {
  const me: Holder = { type: "member", id: myId };
  const onRecord = holderOnRecord(tools);
  const isOnRecord = (to: Holder): boolean => onRecord !== null && isSameHolder(to, onRecord);
  const isAnother = (to: Holder): boolean => !isOnRecord(to) && to.id !== returnTo?.id;
  const areInRepair = tools.every(({ status }) => status === "in_service");
  const first = areInRepair && onRecord?.id ? stillOpen(onRecord, directory) : null;
  const familiar = [me, ...recent].flatMap((to) => stillOpen(to, directory) ?? []);

  const choices = distinct([...(first ? [first] : []), ...familiar.filter(isAnother)]);
  const others =
    choices.length < QUICK_DESTINATIONS ? allDestinations(directory).filter(isAnother) : [];
  return distinct([...choices, ...others.slice(0, QUICK_DESTINATIONS)]).slice(
    0,
    QUICK_DESTINATIONS,
  );
}

/** A return to nobody has a row of its own, so it takes no place among the recent. */
export function withLatest(recent: readonly Holder[], used: Holder): Holder[] {
  if (used.type === "none") return [...recent];
  return distinct([used, ...recent]).slice(0, RECENT_DESTINATIONS);
}
