import { randomUUID } from "expo-crypto";

import type { ReturnUpdate } from "@/domain/records/kinds/return-update";
import { useFieldWork } from "@/hooks/use-outbox";

export interface ToolUpdate {
  toolId: string;
  update: ReturnUpdate;
}

/** Saves news of loans and rentals. Like all field work, it needs no signal. */
export function useReturnUpdate(): (updates: readonly ToolUpdate[]) => Promise<void> {
  const fieldWork = useFieldWork();
  return (updates) =>
    fieldWork.saveRecords(
      updates.map((each) => ({ ...each, kind: "returnUpdate", id: randomUUID() })),
    );
}
