import type { ImportedTool } from "@/domain/import/imported-tool";
import { compareText } from "@/domain/records/ordering";
import { claimOf, CODE_FIELDS, codesOf, normalizeCode } from "@/domain/tools/codes";
import { NO_COST, type ToolCost } from "@/domain/tools/cost";
import { IDENTITY_FIELDS } from "@/domain/tools/identity";
import type { Tool } from "@/domain/tools/tool";

import { applyCost, changesNothing, type ImportContext, isTrackedByCrew } from "./apply-row";

export interface Inventory {
  tools: readonly Tool[];
  /** By tool id. */
  costs: ReadonlyMap<string, ToolCost>;
}

/** What a row and a tool are compared by when they share no id or code. */
type Trait = "name" | "make" | "holder" | "details";

interface Candidate<Thing> {
  thing: Thing;
  traits: Record<Trait, string>;
}

/**
 * Namesakes are paired off in rounds, the surest pairs first, so that sorting a sheet or adding a row
 * to it does not make them swap places.
 */
const ROUNDS: { by: Trait[]; onlyUnchanged?: true }[] = [
  { by: ["name", "make", "holder", "details"], onlyUnchanged: true },
  { by: ["name", "make", "holder"], onlyUnchanged: true },
  { by: ["name", "make"], onlyUnchanged: true },
  { by: ["name", "make", "holder", "details"] },
  { by: ["name", "make", "details"] },
  { by: ["name", "make", "holder"] },
  { by: ["name", "make"] },
  { by: ["name"] },
];

/** Trying each of 2,000 shovels against every other would freeze the screen. */
const MOST_NAMESAKES_TRIED = 20;

function plain(text: string | null): string {
  return normalizeCode(text ?? "").replace(/\s+/g, " ");
}

function traitsOf(
  { name, brand, model, description }: Tool | ImportedTool,
  holderId: string | null,
  { purchasedOn }: ToolCost,
): Record<Trait, string> {
  return {
    name: plain(name),
    make: `${plain(brand)}\n${plain(model)}`,
    holder: holderId ?? "",
    details: `${purchasedOn}\n${description}`,
  };
}

function differ(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && plain(a) !== plain(b);
}

/** One shared code is not enough if the name and another code both say otherwise. */
function isAnotherTool(row: ImportedTool, tool: Tool): boolean {
  return (
    differ(row.name, tool.name) && CODE_FIELDS.some((field) => differ(row[field], tool[field]))
  );
}

function couldBeNamesake(row: ImportedTool, tool: Tool): boolean {
  return !IDENTITY_FIELDS.some((field) => differ(row[field], tool[field]));
}

/** The tool as it is, and as it was before each edit, which is how a sheet may still have it. */
function versionsOf(tool: Tool): Tool[] {
  return [tool, ...(tool.formerly ?? []).map((identity) => ({ ...tool, ...identity }))];
}

/** An imported tool's id ends in its row's number. */
function inOrderAdded(a: Tool, b: Tool): number {
  return a.createdAt - b.createdAt || a.id.length - b.id.length || compareText(a.id, b.id);
}

function groupedBy(by: Trait[], candidates: readonly Candidate<Tool>[]): Map<string, Tool[]> {
  const groups = new Map<string, Tool[]>();
  for (const candidate of candidates) {
    const group = groups.get(keyOf(by, candidate)) ?? [];
    group.push(candidate.thing);
    groups.set(keyOf(by, candidate), group);
  }
  return groups;
}

function keyOf(by: Trait[], { traits }: Candidate<unknown>): string {
  return by.map((trait) => traits[trait]).join("\n");
}

/** The tool that each row stands for: by its id, then its codes, then its name, brand and model. */
export function matchRows(
  rows: readonly ImportedTool[],
  { tools, costs }: Inventory,
  context: ImportContext,
): Map<ImportedTool, Tool> {
  const matches = new Map<ImportedTool, Tool>();
  if (tools.length === 0) return matches;
  const free = new Map(tools.map((tool) => [tool.id, tool]));
  const costOf = ({ id }: Tool): ToolCost => costs.get(id) ?? NO_COST;
  const unmatched = (): ImportedTool[] => rows.filter((row) => !matches.has(row));
  const isUnchanged = (row: ImportedTool, tool: Tool): boolean =>
    applyCost(costOf(tool), row) === costOf(tool) && changesNothing(tool, row, context);

  function pair(row: ImportedTool, id: string | null | undefined): void {
    const tool = free.get(id ?? "");
    if (!tool) return;
    free.delete(tool.id);
    matches.set(row, tool);
  }

  for (const row of rows) pair(row, row.id);

  const owners = codeOwnersAmong(tools);
  for (const row of unmatched()) {
    const sharingCode = codesOf(row).flatMap((code) => owners.get(claimOf(code)) ?? []);
    pair(
      row,
      sharingCode.find((tool) => versionsOf(tool).some((each) => !isAnotherTool(row, each)))?.id,
    );
  }

  const rowsLeft = unmatched()
    .filter((row) => !codesOf(row).some((code) => owners.has(claimOf(code))))
    .map((row) => ({
      thing: row,
      traits: traitsOf(row, context.names.holderFor(row.holder).id, row.cost),
    }));
  const namesLeft = new Set(rowsLeft.map(({ traits }) => traits.name));
  const toolsLeft = [...free.values()]
    .flatMap(versionsOf)
    .filter(({ name }) => namesLeft.has(plain(name)))
    .sort(inOrderAdded)
    // Where the crew has taken a tool says nothing about which row it came from.
    .map((tool) => ({
      thing: tool,
      traits: traitsOf(tool, isTrackedByCrew(tool) ? null : tool.holderId, costOf(tool)),
    }));

  for (const { by, onlyUnchanged } of ROUNDS) {
    const groups = groupedBy(
      by,
      toolsLeft.filter(({ thing }) => free.has(thing.id)),
    );
    for (const candidate of rowsLeft.filter(({ thing }) => !matches.has(thing))) {
      const row = candidate.thing;
      const group = groups.get(keyOf(by, candidate)) ?? [];
      const fits = (tool: Tool): boolean => free.has(tool.id) && couldBeNamesake(row, tool);
      const position = onlyUnchanged
        ? group
            .slice(0, MOST_NAMESAKES_TRIED)
            .findIndex((tool) => fits(tool) && isUnchanged(row, tool))
        : group.findIndex(fits);
      if (position !== -1) pair(row, group.splice(position, 1)[0]?.id);
    }
  }
  return matches;
}

/** By the `claimOf` of each code. */
export function codeOwnersAmong(tools: readonly Tool[]): Map<string, Tool> {
  return new Map(
    tools.flatMap((tool) => codesOf(tool).map((code) => [claimOf(code), tool] as const)),
  );
}
