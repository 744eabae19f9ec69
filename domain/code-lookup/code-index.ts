import { codesOf, type ToolCodes } from "@/domain/tools/codes";

import { storedShapesOf } from "./guesses";
import { readLabel } from "./label";
import { keysOf } from "./matching";
import { createShapeList, type Line, type ShapeList } from "./shape-list";

export interface Coded extends ToolCodes {
  id: string;
}

/** Stands for one tool with one set of codes. It is emptied when either goes. */
export interface Slot<Item> {
  tool: Item | null;
}

export interface CodeIndex<Item extends Coded> {
  tools: readonly Item[];
  slotsById: Map<string, Slot<Item>>;
  slotsByKey: Map<string, readonly Slot<Item>[]>;
  shapes: ShapeList<Slot<Item>>;
}

function hasSameCodes(a: Coded, b: Coded): boolean {
  return (
    a.serialNumber === b.serialNumber &&
    a.internalNumber === b.internalNumber &&
    a.tagCode === b.tagCode
  );
}

function remove<Item extends Coded>({ slotsById }: CodeIndex<Item>, id: string): void {
  const slot = slotsById.get(id);
  if (slot) slot.tool = null;
  slotsById.delete(id);
}

function add<Item extends Coded>(index: CodeIndex<Item>, tools: Item[]): void {
  const lines: Line<Slot<Item>>[] = [];
  for (const tool of tools) {
    const slot = { tool };
    // Nearly every key leads to one tool, and sharing this list saves a large company megabytes.
    const alone = [slot];
    index.slotsById.set(tool.id, slot);
    for (const { code } of codesOf(tool)) {
      const label = readLabel(code);
      for (const key of keysOf(label)) {
        index.slotsByKey.set(key, index.slotsByKey.get(key)?.concat(slot) ?? alone);
      }
      for (const shape of storedShapesOf(label)) lines.push({ shape, item: slot });
    }
  }
  index.shapes.add(lines);
}

/** What is left of two lists without the beginning and the end that they share. */
function differingParts<Item>(a: readonly Item[], b: readonly Item[]): [Item[], Item[]] {
  const shortest = Math.min(a.length, b.length);
  let head = 0;
  while (head < shortest && a[head] === b[head]) head++;
  let tail = 0;
  while (head + tail < shortest && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  return [a.slice(head, a.length - tail), b.slice(head, b.length - tail)];
}

/** Brings an index up to date in place, reading only the codes that changed. */
export function updateIndex<Item extends Coded>(
  index: CodeIndex<Item>,
  tools: readonly Item[],
): void {
  if (tools === index.tools) return;

  const [before, after] = differingParts(index.tools, tools);
  const staleIds = new Set(before.map(({ id }) => id));
  const unread: Item[] = [];
  for (const tool of after) {
    const slot = index.slotsById.get(tool.id);
    if (slot?.tool && hasSameCodes(slot.tool, tool)) {
      slot.tool = tool;
      staleIds.delete(tool.id);
    } else {
      unread.push(tool);
    }
  }
  for (const id of staleIds) remove(index, id);
  add(index, unread);
  index.tools = tools;
}

export function indexCodes<Item extends Coded>(tools: readonly Item[]): CodeIndex<Item> {
  const index: CodeIndex<Item> = {
    tools: [],
    slotsById: new Map(),
    slotsByKey: new Map(),
    shapes: createShapeList(),
  };
  updateIndex(index, tools);
  return index;
}
