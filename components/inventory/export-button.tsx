import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useShareCsv } from "@/components/ui/use-share-csv";
import { inventoryCsv } from "@/domain/import/exports";
import type { Tool } from "@/domain/tools/tool";
import { useWorkspace } from "@/hooks/use-workspace";
import { loaded } from "@/stores/view-store";

export function ExportButton({ tools }: { tools: readonly Tool[] }): ReactElement {
  const { view } = useWorkspace();
  const share = useShareCsv("inventory", () => inventoryCsv(tools, loaded(view.getState())));

  return (
    <Button
      label="Export"
      variant="link"
      loading={share.isRunning}
      onPress={() => void share.run()}
    />
  );
}
