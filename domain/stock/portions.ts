import {
  type Directory,
  type Holder,
  isSameHolder,
  isStorage,
  survivorOf,
} from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { Portion } from "@/domain/records/kinds/transfer";
import { holderOf, type Tool } from "@/domain/tools/tool";

import { amountAt, amountsOf } from "./amounts";

// A portion is what one transfer moves of a counted item: how many, and from where.

/** By tool id. Single tools have none. */
export type Portions = Record<string, Portion>;

interface Trip {
  /** The holder whose list the tools were picked from, if any. */
  from: Holder | null;
  to: Holder | null;
  myId: string;
  directory: Directory;
}

/** A return starts with the user, if they have some. Anything else starts where the most is. */
function likelyOrigin(tool: Tool, { to, myId, directory }: Trip): Holder {
  const stocked = amountsOf(tool)
    .filter(({ holder, amount }) => amount > 0 && !(to && isSameHolder(holder, to)))
    .map(({ holder }) => holder);
  const isReturn = to !== null && isStorage(to, directory);
  const own = isReturn ? stocked.find(({ id }) => id === myId) : undefined;
  return own ?? stocked[0] ?? holderOf(tool);
}

function portionOf(tool: Tool, chosen: Partial<Portion>, trip: Trip): Portion {
  const from = survivorOf(chosen.from ?? trip.from ?? likelyOrigin(tool, trip), trip.directory);
  const suggested = trip.from ? Math.max(amountAt(tool, trip.from), 0) : 1;
  return { from, amount: chosen.amount ?? suggested };
}

/** What the user has chosen, with the rest filled in: all that is on a holder's list, or else one. */
export function portionsOf(
  tools: readonly Tool[],
  chosen: Record<string, Partial<Portion>>,
  trip: Trip,
): Portions {
  const counted = tools.filter(({ stock }) => stock);
  return Object.fromEntries(
    counted.map((tool) => [tool.id, portionOf(tool, chosen[tool.id] ?? {}, trip)]),
  );
}

/** An item that is set to 0 stays where it is. */
export function withoutEmptyPortions(tools: readonly Tool[], portions: Portions): Tool[] {
  return tools.filter(({ id }) => portions[id]?.amount !== 0);
}

/** Why these tools can't be moved as they are set, or null if they can. */
export function portionErrorOf(
  moving: readonly Tool[],
  portions: Portions,
  to: Holder,
): string | null {
  if (moving.length === 0) return t("Enter more than 0.");
  const unmoved = moving.find(({ id }) => portions[id] && isSameHolder(portions[id].from, to));
  if (!unmoved) return null;
  return t("{{name}} can't go to where it comes from. Change one of the two.", {
    name: unmoved.name,
  });
}
