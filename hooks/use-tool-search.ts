import { filterTools, type ToolFilter } from "@/domain/tool-search";
import type { Tool } from "@/domain/tools/tool";

import { useCompanyView, useDirectory, useStandingFacts } from "./use-company-view";
import { useFinder } from "./use-finder";

export interface FoundTools {
  /** The tools that pass the filter. */
  tools: readonly Tool[];
  /** The same tools, and the retired ones that Show retired would add. */
  withRetired: readonly Tool[];
  correctedQuery: string | null;
  /** Tools that may be meant but are not in the list: retired, hidden by a chip, or a near miss. */
  offered: readonly Tool[];
}

/** Searches the tools on this device. */
export function useToolSearch(filter: ToolFilter): FoundTools {
  const finder = useFinder();
  const allTools = useCompanyView((view) => view.tools);
  const categories = useCompanyView((view) => view.categories);
  const directory = useDirectory();
  const facts = useStandingFacts();

  const found = finder.search({ tools: allTools, categories, ...directory }, filter.text);
  const tools = filterTools(found.tools, filter, facts);
  const withRetired = filterTools(found.tools, { ...filter, showRetired: true }, facts);
  const retired = tools.length === 0 ? withRetired : [];
  const offered = [...new Set([...found.codeMatches, ...retired, ...found.suggestions])].filter(
    (tool) => !tools.includes(tool),
  );
  return { tools, withRetired, correctedQuery: found.correctedQuery, offered };
}
