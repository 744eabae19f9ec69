import { filterTools, type ToolFilter } from "@/domain/tool-search";
import type { Tool } from "@/domain/tools/tool";

import { useCompanyView, useDirectory } from "./use-company-view";
import { useFinder } from "./use-finder";

/** The tools that pass the filter, found on this device. */
export function useToolSearch(filter: ToolFilter): readonly Tool[] {
  const finder = useFinder();
  const tools = useCompanyView((view) => view.tools);
  const categories = useCompanyView((view) => view.categories);
  const directory = useDirectory();

  const found = finder.search({ tools, categories, ...directory }, filter.text);
  return filterTools(found, filter, directory);
}
