import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { STATUS_LABELS, type Tool } from "@/domain/tool";
import { isNarrowed, NO_FILTER, type ToolFilter } from "@/domain/tool-search";
import { formatCount } from "@/domain/wording";
import type { FilterControl } from "@/hooks/use-inventory-filter";
import type { ToolSelection } from "@/hooks/use-tool-selection";

import { GridToolbar } from "./grid-toolbar";

interface InventoryToolbarProps extends FilterControl {
  tools: readonly Tool[];
  selection: ToolSelection;
}

/** Names the filters whose chips lie past the edge of a phone. */
function summaryOf(count: number, { status, lowStock, needsHolder }: ToolFilter): string {
  const parts = [
    formatCount(count, "tool"),
    status && STATUS_LABELS[status],
    lowStock && "Low stock",
    needsHolder && "Needs a holder",
  ];
  return parts.filter(Boolean).join(" · ");
}

export function InventoryToolbar({
  tools,
  selection,
  filter,
  onChange,
}: InventoryToolbarProps): ReactElement {
  return (
    <GridToolbar summary={summaryOf(tools.length, filter)} tools={tools} selection={selection}>
      {isNarrowed(filter) && (
        <Button
          label="Clear"
          aria-label="Clear filters"
          variant="link"
          onPress={() => onChange(NO_FILTER)}
        />
      )}
    </GridToolbar>
  );
}
