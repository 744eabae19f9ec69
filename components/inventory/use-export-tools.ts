import { useToast } from "@/components/ui/toast";
import { useShareFile } from "@/components/ui/use-share-file";
import { isAdmin } from "@/domain/company/permissions";
import { inventoryCsv } from "@/domain/import/exports";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { sortTools, type ToolSort } from "@/domain/tools/tool-sort";
import type { Action } from "@/hooks/use-action";
import { useReadView } from "@/hooks/use-company-view";
import { useWorkspace } from "@/hooks/use-workspace";
import { fetchToolCosts } from "@/services/costs.service";

/** An admin's export has costs, if there is a signal to read them with. */
export function useExportTools(tools: readonly Tool[], sort: ToolSort | null): Action<[]> {
  const { server } = useWorkspace();
  const readView = useReadView();
  const toast = useToast();

  function doWithoutCosts(): undefined {
    toast(t("Costs couldn't be loaded, so this export has none."), "error");
  }

  return useShareFile("csv", t("inventory"), async () => {
    const view = readView();
    const costs = isAdmin(view.me) ? await fetchToolCosts(server).catch(doWithoutCosts) : undefined;
    return inventoryCsv(sort ? sortTools(tools, sort, view) : tools, view, costs);
  });
}
