import { useState } from "react";

import { useOnTransferSaved } from "@/components/transfer/use-on-transfer-saved";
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
  /** Its tools were transferred, and nothing is left to sort out. */
  isFinished: boolean;
  put: (row: TrayRow) => void;
  remove: (row: TrayRow) => void;
}

/** Tools stay until their transfer is saved, so backing out of the form loses no scans. */
export function useScanTray(): ScanTrayState {
  const known = { lookUp: useCodeLookup(), toolById: useCompanyView((view) => view.toolById) };
  const [scans, setScans] = useState<readonly Scan[]>([]);
  const [hasTransferred, setTransferred] = useState(false);

  useOnTransferSaved((toolIds) => {
    setScans((all) => withoutTools(all, toolIds, known));
    if (scans.length > 0) setTransferred(true);
  });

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
        tool ? withoutTools(all, [tool.id], known) : all.filter((scan) => scan.code !== code),
      );
    },
  };
}
