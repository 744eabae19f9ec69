import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { CheckResult } from "@/domain/records/kinds/check";
import { answerToHandOver, type HandedTool } from "@/domain/tools/receipt";
import { type Action, useAction } from "@/hooks/use-action";
import { useFieldWork } from "@/hooks/use-outbox";
import { useWorkspace } from "@/hooks/use-workspace";

export interface Answer {
  tool: HandedTool;
  result: CheckResult;
}

/** Saves what the receiver says of each tool, as one Save. */
export function useAnswer(): Action<[answers: readonly Answer[]]> {
  const fieldWork = useFieldWork();
  const { newId } = useWorkspace().services;
  const toast = useToast();
  return useAction(async (answers: readonly Answer[]) => {
    await fieldWork.saveRecords(
      answers.map(({ tool, result }) => answerToHandOver(newId(), tool, result)),
    );
    toast(
      answers.every(({ result }) => result === "here")
        ? t("Marked as received")
        : t("Answer saved"),
    );
  });
}
