import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { parseInput } from "@/domain/app-error";
import { describeDueBack } from "@/domain/due/due-words";
import { upcomingDayField } from "@/domain/due/return-dates";
import { t } from "@/domain/language/words";
import { loanOf, type Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-company-view";

import { DayChips } from "./day-chips";
import { type ToolUpdate, useReturnUpdate } from "./use-return-update";

interface ExtendLoanSheetProps {
  visible: boolean;
  tools: readonly Tool[];
  onClose: () => void;
}

function extensionsOf(tools: readonly Tool[], day: string): ToolUpdate[] {
  return tools.flatMap((tool): ToolUpdate[] => {
    const transferId = loanOf(tool)?.transferId;
    if (!transferId) return [];
    return [{ toolId: tool.id, update: { type: "loan_extended", transferId, day } }];
  });
}

export function ExtendLoanSheet({ visible, tools, onClose }: ExtendLoanSheetProps): ReactElement {
  const toast = useToast();
  const today = useToday();
  const saveUpdates = useReturnUpdate();
  const [picked, setPicked] = useState<string | null>(null);
  const extend = useAction(async () => {
    const day = parseInput(upcomingDayField(today), picked ?? "");
    await saveUpdates(extensionsOf(tools, day));
    onClose();
    toast(describeDueBack(day, today));
  });

  function pick(day: string | null): void {
    setPicked(day);
    extend.clearProblem();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t("Extend the loan")}
      confirmLabel={t("Save")}
      loading={extend.isRunning}
      error={extend.problem?.message}
      onConfirm={() => void extend.run()}
      onClose={onClose}
      onClosed={() => pick(null)}
    >
      <DayChips label={t("Back by")} value={picked} onChange={pick} />
    </ConfirmSheet>
  );
}
