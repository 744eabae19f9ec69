import { useState } from "react";

import { useOnToolsHandled } from "@/components/tool/use-on-tools-handled";
import {
  type Scan,
  type Tray,
  trayOf,
  type TrayRow,
  withoutTools,
  withScan,
} from "@/domain/scanning/tray";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { useCompanyView } from "@/hooks/use-company-view";

export interface ScanTrayState extends Tray {
  isEmpty: boolean;
  /** Its tools were transferred or inspected, and nothing is left to sort out. */
  isFinished: boolean;
  put: (row: TrayRow) => void;
  remove: (row: TrayRow) => void;
}

/** Tools stay until their form is saved, so backing out of the form loses no scans. */
export function useScanTray(): ScanTrayState {
  const known = { lookUp: useCodeLookup(), toolById: useCompanyView((view) => view.toolById) };
  const [scans, setScans] = useState<readonly Scan[]>([]);
  const [hasSaved, setSaved] = useState(false);

  useOnToolsHandled((toolIds) => {
    setScans((all) => withoutTools(all, toolIds, known));
    if (scans.length > 0) setSaved(true);
  });

  return {
    ...trayOf(scans, known),
    isEmpty: scans.length === 0,
    isFinished: hasSaved && scans.length === 0,
    put({ code, tool }) {
      setSaved(false);
      setScans((all) => withScan(all, { code, toolId: tool?.id ?? null }));
    },
    remove({ code, tool }) {
      setSaved(false);
      setScans((all) =>
        tool ? withoutTools(all, [tool.id], known) : all.filter((scan) => scan.code !== code),
      );
    },
  };
}
