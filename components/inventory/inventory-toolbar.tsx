import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { isNarrowed, NO_FILTER } from "@/domain/tool-search";
import { useCompanyView } from "@/hooks/use-company-view";

import { ExportButton, type ExportButtonProps } from "./export-button";
import { GridToolbar } from "./grid-toolbar";
import type { FilterControl } from "./use-inventory-filter";
import type { ToolSelection } from "./use-tool-selection";

interface InventoryToolbarProps extends FilterControl, ExportButtonProps {
  selection: ToolSelection;
}

export function InventoryToolbar({
  tools,
  withRetired,
  sort,
  selection,
  filter,
  onChange,
}: InventoryToolbarProps): ReactElement {
  // During the first load an export would silently leave tools out.
  const canExport = useCompanyView((view) => isAdmin(view.me) && view.isComplete);
  return (
    <GridToolbar
      summary={t("{{count}} tools", { count: tools.length, defaultValue_one: "{{count}} tool" })}
      tools={tools}
      selection={selection}
    >
      {isNarrowed(filter) && (
        <Button
          label={t("Clear")}
          aria-label={t("Clear filters")}
          variant="link"
          onPress={() => onChange(NO_FILTER)}
        />
      )}
      {canExport && <ExportButton tools={tools} withRetired={withRetired} sort={sort} />}
    </GridToolbar>
  );
}
