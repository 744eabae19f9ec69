import { countTools, type ToolCounts } from "@/domain/tool-search";

import { useCompanyView, useDirectory } from "./use-company-view";

export function useToolCounts(): ToolCounts {
  const tools = useCompanyView((view) => view.tools);
  const myId = useCompanyView((view) => view.me.id);
  const directory = useDirectory();
  return countTools(tools, directory, myId);
}
