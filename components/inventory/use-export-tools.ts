import { useShareFile } from "@/components/ui/use-share-file";
import { inventoryCsv } from "@/domain/import/exports";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { sortTools, type ToolSort } from "@/domain/tools/tool-sort";
import type { Action } from "@/hooks/use-action";
import { useReadView } from "@/hooks/use-company-view";

export function useExportTools(tools: readonly Tool[], sort: ToolSort | null): Action<[]> {
  const readView = useReadView();
  return useShareFile("csv", t("inventory"), () => {
    const view = readView();
    return inventoryCsv(sort ? sortTools(tools, sort, view) : tools, view);
  });
}
