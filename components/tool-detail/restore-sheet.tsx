import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import type { Tool } from "@/domain/tool";
import { useAction } from "@/hooks/use-action";
import { useRetirement } from "@/hooks/use-retirement";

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
    await retirement.restore().catch((error: unknown) => {
      if (problemOf(error).code === "tool-limit") onClose();
      throw error;
    });
    onClose();
    toast("Tool restored");
  });

  function afterClosing(): void {
    if (restore.problem?.code === "tool-limit") navigation.navigate("Plan", { blocked: "restore" });
    restore.clearProblem();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={`Restore ${tool.name}?`}
      message="It goes back into the inventory, with whoever had it last."
      confirmLabel="Restore tool"
      loading={restore.isRunning}
      error={restore.problem?.message}
      onConfirm={() => void restore.run()}
      onClose={onClose}
      onClosed={afterClosing}
    />
  );
}
