import type { CodeLookup } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { normalizeCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";

import type { ScannedCode } from "./scanned-code";

export interface Scan {
  code: ScannedCode;
  /** Null while it is not known which tool was meant. */
  toolId: string | null;
}

export interface TrayRow {
  code: ScannedCode;
  tool: Tool | null;
}

export interface Tray {
  /** The tools to transfer, each once. */
  ready: (TrayRow & { tool: Tool })[];
  /** Codes that lead to no one tool, or to a retired one. */
  setAside: TrayRow[];
}

interface Known {
  toolById: (id: string) => Tool | undefined;
  lookUp: (text: string) => CodeLookup<Tool>;
}

export function soleMatchOf({ matches }: CodeLookup<Tool>): Tool | null {
  return matches.length === 1 ? (matches[0] ?? null) : null;
}

/** A code that was set aside finds its tool by itself once that is added or has loaded. */
function toolOf({ code, toolId }: Scan, { toolById, lookUp }: Known): Tool | null {
  return toolId === null ? soleMatchOf(lookUp(code.text)) : (toolById(toolId) ?? null);
}

/** Newest first. A repeat replaces its earlier scan, unless that was settled on another tool. */
export function withScan(scans: readonly Scan[], scan: Scan): Scan[] {
  const isRepeated = ({ code, toolId }: Scan): boolean =>
    normalizeCode(code.text) === normalizeCode(scan.code.text) &&
    (toolId === null || toolId === scan.toolId);
  return [scan, ...scans.filter((earlier) => !isRepeated(earlier))];
}

/** A tool leaves with every one of its labels that was scanned. */
export function withoutTools(scans: readonly Scan[], toolIds: string[], known: Known): Scan[] {
  return scans.filter((scan) => {
    const tool = toolOf(scan, known);
    return tool === null || !toolIds.includes(tool.id);
  });
}

export function trayOf(scans: readonly Scan[], known: Known): Tray {
  const tray: Tray = { ready: [], setAside: [] };
  const seen = new Set<Tool>();
  for (const scan of scans) {
    const tool = toolOf(scan, known);
    if (tool && seen.has(tool)) continue;
    if (tool) seen.add(tool);

    if (tool && tool.status !== "retired") tray.ready.push({ code: scan.code, tool });
    else tray.setAside.push({ code: scan.code, tool });
  }
  return tray;
}

/** What becomes of a scan that is put in this tray, in words. */
export function describeScan({ tool }: TrayRow, { ready }: Tray): string {
  if (!tool) return t("Code set aside for later");
  if (tool.status === "retired") return t("Retired, set aside: {{name}}", { name: tool.name });
  const isRepeat = ready.some((row) => row.tool.id === tool.id);
  return isRepeat
    ? t("Already scanned: {{name}}", { name: tool.name })
    : t("Added: {{name}}", { name: tool.name });
}
