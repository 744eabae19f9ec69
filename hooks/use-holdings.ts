import { holdingsOf } from "@/domain/holders/holdings";
import type { Tool } from "@/domain/tools/tool";

import { useCompanyView } from "./use-company-view";

export function useHoldings(
  holderType: "member" | "project",
): ReadonlyMap<string, readonly Tool[]> {
  const tools = useCompanyView((view) => view.tools);
  return holdingsOf(tools, holderType);
}
