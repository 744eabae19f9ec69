import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import {
  RETIRE_REASON_LABELS,
  type RetireReason,
  retireReasonSchema,
  type Tool,
} from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { spacing } from "@/theme";

import { useRetirement } from "./use-retirement";

const REASON_ICONS: Record<RetireReason, IconName> = {
  worn_out: "construction",
  sold: "sell",
  lost: "location-off",
  stolen: "report",
  returned: "storefront",
};

interface RetireSheetProps {
  visible: boolean;
  tool: Tool;
  onClose: () => void;
}

export function RetireSheet({ visible, tool, onClose }: RetireSheetProps): ReactElement {
  const toast = useToast();
  const retirement = useRetirement(tool.id);
  const [reason, setReason] = useState<RetireReason | null>(null);
  const reasons = retireReasonSchema.options.filter((each) => each !== "returned" || tool.rental);
  const retire = useAction(async () => {
    if (!reason) throw new AppError("invalid", t("Pick a reason first."));
    await retirement.retire(reason);
    onClose();
    toast(t("Tool retired"));
  });

  function choose(choice: RetireReason | null): void {
    setReason(choice);
    retire.clearProblem();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t("Retire {{name}}?", { name: tool.name })}
      message={t("It leaves the inventory and keeps its history. You can restore it later.")}
      destructive
      confirmLabel={t("Retire tool")}
      loading={retire.isRunning}
      error={retire.problem?.message}
      onConfirm={() => void retire.run()}
      onClose={onClose}
      onClosed={() => choose(null)}
    >
      <View role="radiogroup" aria-label={t("Reason")} style={styles.reasons}>
        {reasons.map((option) => (
          <ListRow
            key={option}
            title={RETIRE_REASON_LABELS[option]()}
            icon={REASON_ICONS[option]}
            tone="grey"
            checked={option === reason}
            onPress={() => choose(option)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
