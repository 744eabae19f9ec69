import type { Tool } from "./tool";

/** The ids of the picked tools. Null while the user is only browsing. */
export type Selection = ReadonlySet<string> | null;

export type SelectionChange =
  | { type: "start" }
  | { type: "toggle"; tool: Tool }
  | { type: "addAll"; tools: readonly Tool[] }
  | { type: "stop" };

function including(selection: Selection, tools: readonly Tool[]): Selection {
  return new Set([...(selection ?? []), ...tools.map(({ id }) => id)]);
}

/** Picks outlast a change of filter, so that one load can be gathered from several searches. */
export function changeSelection(selection: Selection, change: SelectionChange): Selection {
  switch (change.type) {
    case "start":
      return new Set();
    case "toggle":
      if (!selection?.has(change.tool.id)) return including(selection, [change.tool]);
      return new Set([...selection].filter((id) => id !== change.tool.id));
    case "addAll":
      return including(selection, change.tools);
    case "stop":
      return null;
  }
}

export function hasAll(selection: ReadonlySet<string>, tools: readonly Tool[]): boolean {
  return tools.every((tool) => selection.has(tool.id));
}
