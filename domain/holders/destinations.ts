import { holderOf, type Tool } from "@/domain/tools/tool";

import {
  type Directory,
  findHolder,
  type Holder,
  HOLDER_KINDS,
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

export function holderKey({ type, id }: Holder): string {
  return `${type}/${id}`;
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

/** A tool back from repair can be returned even if nobody held it, since that makes it available. */
export function isAlreadyAt(tool: Tool, to: Holder): boolean {
  return to.type === "none" ? tool.status === "available" : isSameHolder(holderOf(tool), to);
}

export function wouldMoveAny(tools: readonly Tool[], to: Holder): boolean {
  return tools.some((tool) => tool.status !== "retired" && !isAlreadyAt(tool, to));
}

/** Places, then people, each by name. Whoever has all the tools already is left out. */
export function allDestinations({ tools, directory }: DestinationContext): Holder[] {
  const holders = HOLDER_KINDS.flatMap((type) =>
    [...holdersOfKind(type, directory).values()]
      .sort(byName)
      .map(({ id }): Holder => ({ type, id })),
  );
  return holders
    .sort((a, b) => Number(isPerson(a)) - Number(isPerson(b)))
    .filter((to) => stillOpen(to, directory) && wouldMoveAny(tools, to));
}

/** The one-tap choices: me, then the latest used, topped up so that a new phone has some too. */
export function quickDestinations(
  context: DestinationContext,
  recent: readonly Holder[],
): Holder[] {
  const me: Holder = { type: "member", id: context.myId };
  const familiar = [me, ...recent]
    .flatMap((to) => stillOpen(to, context.directory) ?? [])
    .filter((to) => wouldMoveAny(context.tools, to));
  return distinct([...familiar, ...allDestinations(context)]).slice(0, QUICK_DESTINATIONS);
}

/** A return has a row of its own, so it takes no place among the recent. */
export function withLatest(recent: readonly Holder[], used: Holder): Holder[] {
  if (used.type === "none") return [...recent];
  return distinct([used, ...recent]).slice(0, RECENT_DESTINATIONS);
}
