import { addDays } from "date-fns/addDays";

import { type NotSeenSpan, wasSeenSince } from "@/domain/counts/last-seen";
import type { Holder } from "@/domain/holders/holder";
import { startOf } from "@/domain/language/dates";
import { hasStanding, type Standing, type StandingFacts } from "@/domain/tools/standing";
import { coverKeyOf, hasNoTag, isWith, type Tool } from "@/domain/tools/tool";

/** Each part that is set narrows the list, except `showRetired`, which widens it. */
export interface ToolFilter {
  text: string;
  categoryId: string | null;
  /** A tool has one holder, so the crew chip, the project chip and "With me" share this. */
  holder: Holder | null;
  status: Standing | null;
  /** Tools that nobody has seen for this many days. */
  notSeenFor: NotSeenSpan | null;
  noTag: boolean;
  /** A borrowed photo counts as none. */
  noPhoto: boolean;
  showRetired: boolean;
}

export const NO_FILTER: ToolFilter = {
  text: "",
  categoryId: null,
  holder: null,
  status: null,
  notSeenFor: null,
  noTag: false,
  noPhoto: false,
  showRetired: false,
};

export function isNarrowed(filter: ToolFilter): boolean {
  return (
    filter.text.trim() !== "" ||
    filter.categoryId !== null ||
    filter.holder !== null ||
    filter.status !== null ||
    filter.notSeenFor !== null ||
    filter.noTag ||
    filter.noPhoto
  );
}

function notSeenCheck(span: NotSeenSpan, today: string): (tool: Tool) => boolean {
  const since = addDays(startOf(today), 1 - Number(span)).getTime();
  return (tool) => !wasSeenSince(tool, since);
}

/** Which of the rarer chips a company has a use for. One that tags nothing needs no "No tag". */
export function usefulChips(
  tools: readonly Tool[],
  today: string,
): Record<"notSeenFor" | "noTag" | "noPhoto", boolean> {
  const some = (check: (tool: Tool) => boolean): boolean =>
    tools.some((tool) => tool.status !== "retired" && check(tool));
  const noPhoto = some((tool) => coverKeyOf(tool) === null);
  const isTagging = noPhoto || some((tool) => !hasNoTag(tool));
  return {
    notSeenFor: some(notSeenCheck("30", today)),
    noTag: isTagging && some(hasNoTag),
    noPhoto,
  };
}

/** Applies the chips. The text is the job of `createToolSearch`. */
export function filterTools(
  tools: readonly Tool[],
  filter: Omit<ToolFilter, "text">,
  facts: StandingFacts,
): readonly Tool[] {
  const { categoryId, holder, status } = filter;
  let kept = tools;
  if (holder) {
    kept = kept.filter((tool) => isWith(tool, holder));
  }
  if (categoryId) kept = kept.filter((tool) => tool.categoryId === categoryId);
  if (filter.notSeenFor) kept = kept.filter(notSeenCheck(filter.notSeenFor, facts.today));
  if (filter.noTag) kept = kept.filter(hasNoTag);
  if (filter.noPhoto) kept = kept.filter((tool) => coverKeyOf(tool) === null);
  if (status) return kept.filter((tool) => hasStanding(tool, status, facts));
  return filter.showRetired ? kept : kept.filter((tool) => tool.status !== "retired");
}
