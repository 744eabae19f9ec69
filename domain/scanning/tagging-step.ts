import { tidyCode } from "@/domain/code-lookup";
import { isToolLink } from "@/domain/labels/label-links";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";

import { type ScannedCode, whyTooLong } from "./scanned-code";

/** Where Tag and photograph is in its round: scan a sticker, pick the tool, shoot, next. */
export type TaggingStep =
  | { name: "scan"; message?: string }
  /** With no sticker, the tool gets only a photo. */
  | { name: "pick"; sticker: ScannedCode | null }
  | { name: "shoot"; tool: Tool };

export function canTakeFirstTag(tool: Tool): boolean {
  return tool.status !== "retired" && tool.tagCode === null;
}

export function canTakeFirstPhoto(tool: Tool): boolean {
  return tool.status !== "retired" && tool.photoKeys.length === 0;
}

function scanAgain(message: string): TaggingStep {
  return { name: "scan", message };
}

/** What follows once it is known which tool is meant. */
export function stepForTool(tool: Tool): TaggingStep {
  const { name, status } = tool;
  if (canTakeFirstPhoto(tool)) return { name: "shoot", tool };
  if (status === "retired") return scanAgain(t("{{name}} is retired.", { name }));
  return stepAfterPhoto(tool);
}

export function stepAfterPhoto({ name }: Tool): TaggingStep {
  return scanAgain(t("Done: {{name}}. Scan the next sticker.", { name }));
}

interface ScanFacts {
  /** The tools that have the code. */
  matches: readonly Tool[];
  /** False until every tool has loaded. */
  isComplete: boolean;
  webUrl: string;
}

export function stepAfterScan(
  code: ScannedCode,
  { matches, isComplete, webUrl }: ScanFacts,
): TaggingStep {
  const [match, another] = matches;
  if (another) return scanAgain(t("Several tools have this code. Scan another sticker."));
  if (match) return stepForTool(match);
  if (!isComplete) return scanAgain(t("Still loading your tools"));

  // A plate is no sticker, and a label that was printed for one tool can't go on another.
  const text = tidyCode(code.text);
  if (code.source === "plate" || text === "" || isToolLink(webUrl, text)) {
    return scanAgain(t("No tool has this code"));
  }
  const problem = whyTooLong(code);
  return problem ? scanAgain(problem) : { name: "pick", sticker: code };
}
