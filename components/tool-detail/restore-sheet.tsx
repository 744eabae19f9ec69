import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";

import { useRetirement } from "./use-retirement";

interface RestoreSheetProps {
  visible: boolean;
  tool: Tool;
  onClose: () => void;
}

export function RestoreSheet({ visible, tool, onClose }: RestoreSheetProps): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const retirement = useRetirement(tool.id);
  const restore = useAction(async () => {
    await retirement.restore();
    onClose();
    toast(t("Tool restored"));
  });
  const isAtLimit = restore.problem?.code === "tool-limit";

  function afterClosing(): void {
    restore.clearProblem();
    if (!isAtLimit) return;
    onClose();
    navigation.navigate("Plan", { blocked: "restore" });
  }

  return (
    <ConfirmSheet
      visible={visible && !isAtLimit}
      title={t("Restore {{name}}?", { name: tool.name })}
      message={t("It goes back into the inventory, with whoever had it last.")}
      confirmLabel={t("Restore tool")}
      loading={restore.isRunning}
      error={restore.problem?.message}
      onConfirm={() => void restore.run()}
      onClose={onClose}
      onClosed={afterClosing}
    />
  );
}
