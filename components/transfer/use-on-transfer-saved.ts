import { useEffect, useEffectEvent } from "react";

import { toolIdOf } from "@/domain/queue/queue-item";
import { useWorkspace } from "@/hooks/use-workspace";

/** Tells a screen under the Transfer form which tools were just handed over. */
export function useOnTransferSaved(onSaved: (toolIds: string[]) => void): void {
  const queue = useWorkspace().outbox.store;
  const report = useEffectEvent(onSaved);

  useEffect(
    () =>
      queue.subscribe(({ items }, before) => {
        const earlier = new Set(before.items.map(({ id }) => id));
        const toolIds = items
          .filter(({ id }) => !earlier.has(id))
          .filter((item) => item.type === "record" && item.record.kind === "transfer")
          .flatMap((item) => toolIdOf(item) ?? []);
        if (toolIds.length > 0) report(toolIds);
      }),
    [queue],
  );
}
