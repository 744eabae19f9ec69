import { useState } from "react";

import { NO_FILTER, type ToolFilter } from "@/domain/tool-search";
import { syncedId } from "@/domain/unsynced";

import { useCompanyView } from "./use-company-view";

/** The lists that another screen, or an address, can ask Inventory for. */
const SHORTCUTS = {
  lowStock: { lowStock: true },
  needsHolder: { needsHolder: true },
  inService: { status: "in_service" },
} as const satisfies Record<string, Partial<ToolFilter>>;

export interface FilterControl {
  filter: ToolFilter;
  onChange: (change: Partial<ToolFilter>) => void;
}

export function useInventoryFilter(
  show: keyof typeof SHORTCUTS | undefined,
  forgetShow: () => void,
): FilterControl {
  const categories = useCompanyView((view) => view.categories);
  const projects = useCompanyView((view) => view.projects);
  const [filter, setFilter] = useState(NO_FILTER);
  const [lastShow, setLastShow] = useState<typeof show>();
  if (show !== lastShow) {
    setLastShow(show);
    if (show) setFilter({ ...NO_FILTER, ...SHORTCUTS[show] });
  }

  // A category or project that was made offline gets another id when it syncs.
  const { categoryId, holder } = filter;
  return {
    filter: {
      ...filter,
      categoryId: categoryId && syncedId(categoryId, categories),
      holder:
        holder?.type === "project" ? { ...holder, id: syncedId(holder.id, projects) } : holder,
    },
    onChange(change) {
      setFilter((current) => ({ ...current, ...change }));
      if (show) forgetShow();
    },
  };
}
