import {
  type CodeLookup,
  indexCodes,
  lookUpCode,
  matchCode,
  updateIndex,
} from "@/domain/code-lookup";
import { type Catalog, createToolSearch } from "@/domain/tool-search";
import type { Tool } from "@/domain/tools/tool";

/** Few enough to fit between two frames. */
const TOOLS_A_STEP = 200;

export interface SearchResult {
  /** Retired tools are included. */
  tools: readonly Tool[];
  /** The tools that Scan would open. They come first in `tools`. */
  codeMatches: readonly Tool[];
  /** What was searched for instead, when the query as typed finds nothing. */
  correctedQuery: string | null;
  /** What Scan would suggest, when the query as typed finds nothing. */
  suggestions: readonly Tool[];
}

const NOTHING: SearchResult = { tools: [], codeMatches: [], correctedQuery: null, suggestions: [] };

/** One company's search text and code index, shared by every screen. */
export interface Finder {
  search(catalog: Catalog, query: string): SearchResult;
  lookUp(tools: readonly Tool[], text: string): CodeLookup<Tool>;
  /** Spares the first keystroke and the first scan some work. False once there is no more to do. */
  prepareSome(catalog: Catalog): boolean;
}

export function createFinder(): Finder {
  const search = createToolSearch();
  const index = indexCodes<Tool>([]);
  let prepared = 0;

  return {
    search(catalog, query) {
      if (query.trim() === "") return { ...NOTHING, tools: catalog.tools };

      updateIndex(index, catalog.tools);
      const codeMatches = matchCode(index, query);
      const byWords = search.find(catalog, query);
      if (codeMatches.length > 0) {
        return { ...NOTHING, codeMatches, tools: [...new Set([...codeMatches, ...byWords])] };
      }
      if (byWords.length > 0) return { ...NOTHING, tools: byWords };

      const correctedQuery = search.correct(catalog, query);
      const mayBeCode = !search.isHolderName(catalog, correctedQuery ?? query);
      const suggestions = mayBeCode ? lookUpCode(index, query).suggestions : [];
      const tools = correctedQuery === null ? [] : search.find(catalog, correctedQuery);
      return { ...NOTHING, suggestions, ...(tools.length > 0 && { tools, correctedQuery }) };
    },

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
