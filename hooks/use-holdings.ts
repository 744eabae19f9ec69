import type { HolderKind } from "@/domain/holders/holder";
import { holdingsOf } from "@/domain/holders/holdings";
import type { Tool } from "@/domain/tools/tool";

import { useCompanyView } from "./use-company-view";

export function useHoldings(holderType: HolderKind): ReadonlyMap<string, readonly Tool[]> {
  const tools = useCompanyView((view) => view.tools);
  return holdingsOf(tools, holderType);
}
