import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { t } from "@/domain/language/words";
import type { ToolSort } from "@/domain/tools/tool-sort";
import type { FoundTools } from "@/hooks/use-tool-search";

import { useExportTools } from "./use-export-tools";

export interface ExportButtonProps extends Pick<FoundTools, "tools" | "withRetired"> {
  sort: ToolSort | null;
}

export function ExportButton({ tools, withRetired, sort }: ExportButtonProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const retiredCount = withRetired.length - tools.length;

  const shareShown = useExportTools(tools, sort);
  const shareAll = useExportTools(withRetired, sort);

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
