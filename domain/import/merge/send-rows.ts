import { ROWS_A_CALL } from "@/domain/import/import-run";
import { placesNeededFor } from "@/domain/import/imported-tool";
import type { InputOf, OutputOf } from "@/domain/operations";

import type { ImportPlan } from "./plan";

type Call = InputOf<"importRows">;
type Reply = OutputOf<"importRows">;

/** Sends the New and Changed rows of a plan, one call after another. Null if it has none. */
export async function sendRows(
  plan: ImportPlan,
  { runId, fileName }: Pick<Call, "runId" | "fileName">,
  send: (call: Call) => Promise<Reply>,
): Promise<Reply | null> {
  const left = plan.rows.filter(({ mark }) => mark !== "same");
  const skipped = [...plan.errors];
  let run: Reply["run"] | null = null;
  let { lastImportAt } = plan;
  while (left.length > 0) {
    const rows = left.splice(0, ROWS_A_CALL).map(({ tool, toolId }) => ({ tool, toolId }));
    const newLater = left.filter(({ mark }) => mark === "new").map(({ tool }) => tool);
    const placesNeededLater = placesNeededFor(newLater);
    const reply = await send({ runId, fileName, lastImportAt, rows, placesNeededLater });
    run = reply.run;
    skipped.push(...reply.skipped);
    lastImportAt = Math.max(lastImportAt, run.at);
  }
  return run && { run, skipped };
}
