import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { problemOf } from "@/domain/app-error";
import type { Choices } from "@/domain/import/choices";
import type { ImportRun } from "@/domain/import/import-run";
import type { ImportedTool } from "@/domain/import/imported-tool";
import { type ImportPlan, planImport } from "@/domain/import/merge/plan";
import { sendRows } from "@/domain/import/merge/send-rows";
import type { RowError } from "@/domain/import/sheet";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useCompanyView } from "@/hooks/use-company-view";
import { useNewId } from "@/hooks/use-new-id";

import { useToolCosts } from "@/components/costs/use-tool-cost";
import { IMPORT_CALL } from "./use-import-file";

export interface Import {
  /** Null until the device has the company's tools and costs to match the rows with. */
  plan: ImportPlan | null;
  /** How many rows the server has taken since the last tap. */
  sentCount: number;
  /** Set once every row has been taken. `skipped` has those of the plan and those of the server. */
  result: { run: ImportRun; skipped: RowError[] } | null;
  start: Action<[]>;
}

/** It follows the mirror, so after an import is cut off, the rows that went in turn Same. */
function useLivePlan(rows: readonly ImportedTool[] | null, choices: Choices): ImportPlan | null {
  const mirror = useCompanyView((view) => view.mirror);
  const today = useCompanyView((view) => view.today);
  const costs = useToolCosts();
  if (!rows || !costs || !mirror.isComplete) return null;
  return planImport(rows, { ...mirror, costs }, today, choices);
}

export function useImport(
  fileName: string,
  rows: readonly ImportedTool[],
  choices: Choices,
): Import {
  const navigation = useNavigation();
  const call = useCall();
  const runId = useNewId();
  const [startedPlan, setStartedPlan] = useState<ImportPlan | null>(null);
  const [sentCount, setSentCount] = useState(0);
  const [result, setResult] = useState<Import["result"]>(null);
  const livePlan = useLivePlan(startedPlan ? null : rows, choices);

  async function send(plan: ImportPlan): Promise<void> {
    const outcome = await sendRows(plan, { runId, fileName }, async (part) => {
      const reply = await call("importRows", part, IMPORT_CALL);
      setSentCount((count) => count + part.rows.length);
      return reply;
    });
    setResult(outcome);
  }

  const start = useAction(async () => {
    if (!livePlan) return;
    setSentCount(0);
    setStartedPlan(livePlan);
    await send(livePlan).catch((error: unknown) => {
      setStartedPlan(null);
      if (problemOf(error).code !== "tool-limit") throw error;
      navigation.navigate("Plan", { blocked: "import" });
    });
  });

  return { plan: startedPlan ?? livePlan, sentCount, result, start };
}
