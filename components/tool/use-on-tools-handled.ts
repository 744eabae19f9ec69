import { useEffect, useEffectEvent } from "react";

import { toolIdOf } from "@/domain/queue/queue-item";
import type { RecordKind } from "@/domain/records/records";
import { useWorkspace } from "@/hooks/use-workspace";

const HANDLING_KINDS: RecordKind[] = ["transfer", "service"];

/** Tells a screen under a form which tools were just handed over or inspected. */
export function useOnToolsHandled(onSaved: (toolIds: string[]) => void): void {
  const queue = useWorkspace().outbox.store;
  const report = useEffectEvent(onSaved);

  useEffect(
    () =>
      queue.subscribe(({ items }, before) => {
        const earlier = new Set(before.items.map(({ id }) => id));
        const toolIds = items
          .filter(({ id }) => !earlier.has(id))
          .filter((item) => item.type === "record" && HANDLING_KINDS.includes(item.record.kind))
          .flatMap((item) => toolIdOf(item) ?? []);
        if (toolIds.length > 0) report(toolIds);
      }),
    [queue],
  );
}
