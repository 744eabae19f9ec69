import { useEffect, useEffectEvent, useState } from "react";

import { type QueueItem, toolIdOf } from "@/domain/queue-item";
import {
  type Scan,
  type Tray,
  trayOf,
  type TrayRow,
  withoutTool,
  withScan,
} from "@/domain/scanning/tray";

import { useCodeLookup } from "./use-code-lookup";
import { useCompanyView } from "./use-company-view";
import { useWorkspace } from "./use-workspace";

export interface ScanTrayState extends Tray {
  isEmpty: boolean;
  /** Its tools were transferred, and nothing is left to sort out. */
  isFinished: boolean;
  put: (row: TrayRow) => void;
  remove: (row: TrayRow) => void;
}

function isTransfer(item: QueueItem): boolean {
  return item.type === "record" && item.record.kind === "transfer";
}

/** Tools stay until their transfer is saved, so backing out of the form loses no scans. */
export function useScanTray(): ScanTrayState {
  const queue = useWorkspace().outbox.store;
  const known = { lookUp: useCodeLookup(), toolById: useCompanyView((view) => view.toolById) };
  const [scans, setScans] = useState<readonly Scan[]>([]);
  const [hasTransferred, setTransferred] = useState(false);

  const dropTransferred = useEffectEvent((item: QueueItem) => {
    setScans((all) => withoutTool(all, toolIdOf(item), known));
    if (scans.length > 0) setTransferred(true);
  });
  useEffect(
    () =>
      queue.subscribe(({ items }, before) => {
        const earlier = new Set(before.items.map(({ id }) => id));
        for (const item of items) {
          if (isTransfer(item) && !earlier.has(item.id)) dropTransferred(item);
        }
      }),
    [queue],
  );

  return {
    ...trayOf(scans, known),
    isEmpty: scans.length === 0,
    isFinished: hasTransferred && scans.length === 0,
    put({ code, tool }) {
      setTransferred(false);
      setScans((all) => withScan(all, { code, toolId: tool?.id ?? null }));
    },
    remove({ code, tool }) {
      setTransferred(false);
      setScans((all) =>
        tool ? withoutTool(all, tool.id, known) : all.filter((scan) => scan.code !== code),
      );
    },
  };
}
