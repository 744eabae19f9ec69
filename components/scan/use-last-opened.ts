import { useEffect, useRef } from "react";

import { OUT_OF_VIEW_MS } from "@/domain/scanning/scan-gate";
import type { TrayRow } from "@/domain/scanning/tray";

const CAMERA_START_MS = 2000;
export const STILL_IN_VIEW_MS = CAMERA_START_MS + OUT_OF_VIEW_MS;

interface LastOpened {
  /** Call as a scan opens another screen. */
  remember: (scan: TrayRow) => void;
  /** True for that code, or any label of that tool, if the camera sees it as soon as it is back. */
  isStillInView: (scan: TrayRow) => boolean;
}

/** After Back, the phone usually still points at the tool that it has just opened. */
export function useLastOpened(isInFront: boolean): LastOpened {
  const last = useRef<{ scan: TrayRow; backAt?: number } | null>(null);

  useEffect(() => {
    if (isInFront && last.current) last.current = { backAt: Date.now(), ...last.current };
  }, [isInFront]);

  return {
    remember(scan) {
      last.current = { scan };
    },
    isStillInView({ code, tool }) {
      if (!last.current || code.source !== "barcode") return false;
      const { scan, backAt = Date.now() } = last.current;
      const isSame = code.text === scan.code.text || (tool !== null && tool.id === scan.tool?.id);
      return isSame && Date.now() - backAt <= STILL_IN_VIEW_MS;
    },
  };
}
