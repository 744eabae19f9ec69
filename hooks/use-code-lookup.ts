import type { CodeLookup } from "@/domain/code-lookup";
import type { Tool } from "@/domain/tools/tool";

import { useCompanyView } from "./use-company-view";
import { useFinder } from "./use-finder";

/** Looks a code up among the tools on this device, queued and retired ones included. */
export function useCodeLookup(): (text: string) => CodeLookup<Tool> {
  const finder = useFinder();
  const tools = useCompanyView((view) => view.tools);
  return (text) => finder.lookUp(tools, text);
}
