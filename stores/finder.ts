import { type CodeLookup, indexCodes, lookUpCode, updateIndex } from "@/domain/code-lookup";
import { type Catalog, createToolSearch, type ToolSearch } from "@/domain/tool-search";
import type { Tool } from "@/domain/tools/tool";

/** Few enough to fit between two frames. */
const TOOLS_A_STEP = 200;

/** One company's search text and code index, shared by every screen. */
export interface Finder {
  search: ToolSearch["find"];
  lookUp(tools: readonly Tool[], text: string): CodeLookup<Tool>;
  /** Spares the first keystroke and the first scan some work. False once there is no more to do. */
  prepareSome(catalog: Catalog): boolean;
}

export function createFinder(): Finder {
  const search = createToolSearch();
  const index = indexCodes<Tool>([]);
  let prepared = 0;

  return {
    search: search.find,

    lookUp(tools, text) {
      updateIndex(index, tools);
      return lookUpCode(index, text);
    },

    prepareSome(catalog) {
      if (prepared >= catalog.tools.length) return false;

      const end = prepared + TOOLS_A_STEP;
      search.prepare({ ...catalog, tools: catalog.tools.slice(prepared, end) });
      if (index.tools.length < end) updateIndex(index, catalog.tools.slice(0, end));
      prepared = end;
      return true;
    },
  };
}
