import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { useShareCsv } from "@/components/ui/use-share-csv";
import { inventoryCsv } from "@/domain/import/exports";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { sortTools, type ToolSort } from "@/domain/tools/tool-sort";
import { useReadView } from "@/hooks/use-company-view";
import type { FoundTools } from "@/hooks/use-tool-search";

export interface ExportButtonProps extends Pick<FoundTools, "tools" | "withRetired"> {
  sort: ToolSort | null;
}

export function ExportButton({ tools, withRetired, sort }: ExportButtonProps): ReactElement {
  const readView = useReadView();
  const [isAsking, setAsking] = useState(false);
  const retiredCount = withRetired.length - tools.length;

  function csvOf(list: readonly Tool[]): string {
    const view = readView();
    return inventoryCsv(sort ? sortTools(list, sort, view) : list, view);
  }
  const shareShown = useShareCsv(t("inventory"), () => csvOf(tools));
  const shareAll = useShareCsv(t("inventory"), () => csvOf(withRetired));

  return (
    <>
      <Button
        label={t("Export")}
        variant="link"
        loading={shareShown.isRunning || shareAll.isRunning}
        onPress={() => (retiredCount > 0 ? setAsking(true) : void shareShown.run())}
      />
      <MenuSheet
        visible={isAsking}
        title={t("Export retired tools too?")}
        onClose={() => setAsking(false)}
        actions={[
          {
            label: t("Only the tools shown"),
            subtitle: t("{{count}} tools", {
              count: tools.length,
              defaultValue_one: "{{count}} tool",
            }),
            icon: "file-download",
            onPress: () => void shareShown.run(),
          },
          {
            label: t("Include {{count}} retired tools", {
              count: retiredCount,
              defaultValue_one: "Include {{count}} retired tool",
            }),
            subtitle: t("{{count}} tools", {
              count: withRetired.length,
              defaultValue_one: "{{count}} tool",
            }),
            icon: "archive",
            onPress: () => void shareAll.run(),
          },
        ]}
      />
    </>
  );
}
