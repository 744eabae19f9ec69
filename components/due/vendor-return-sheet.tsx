import type { ReactElement } from "react";

import { useChangeTools } from "@/components/tool-changes/use-change-tools";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useMe } from "@/hooks/use-company-view";

import { useReturnUpdate } from "./use-return-update";

interface VendorReturnSheetProps {
  visible: boolean;
  tool: Tool;
  onClose: () => void;
}

/** From an admin this retires the tool. From its holder it asks the office to. */
export function VendorReturnSheet({
  visible,
  tool,
  onClose,
}: VendorReturnSheetProps): ReactElement {
  const toast = useToast();
  const retires = isAdmin(useMe());
  const { changeTools } = useChangeTools();
  const saveUpdates = useReturnUpdate();
  const confirm = useAction(async () => {
    if (retires) await changeTools([tool], { type: "retire", reason: "returned" });
    else await saveUpdates([{ toolId: tool.id, update: { type: "returned_to_vendor" } }]);
    onClose();
    toast(retires ? t("Tool retired") : t("Saved for the office to confirm"));
  });

  return (
    <ConfirmSheet
      visible={visible}
      title={t("Is {{name}} back with its vendor?", { name: tool.name })}
      message={
        retires
          ? t("It leaves the inventory and keeps its history. You can restore it later.")
          : t("The office will be asked to take it off the inventory.")
      }
      confirmLabel={t("Yes, it went back")}
      loading={confirm.isRunning}
      error={confirm.problem?.message}
      onConfirm={() => void confirm.run()}
      onClose={onClose}
      onClosed={confirm.clearProblem}
    />
  );
}
