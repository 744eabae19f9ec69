import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useEffectEvent, useState } from "react";

import { problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { soleMatchOf } from "@/domain/scanning/tray";
import { toolTitleOf } from "@/domain/to-do/kinds/row-kind";
import { missingReportOf } from "@/domain/tools/problems";
import { isWith, type Tool } from "@/domain/tools/tool";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { logUnexpected } from "@/sync/log";

import { type CountState, useCountWork } from "./use-count";

const { Success, Warning, Error: Failure } = NotificationFeedbackType;

/** What became of the last scan or tap. */
export interface Outcome {
  text: string;
  tone: "green" | "amber";
}

/** What a sheet is asking. */
type Question =
  { about: "code" | "attaching"; code: ScannedCode } | { about: "amount"; tool: Tool };

export interface Ticking {
  outcome: Outcome | null;
  /** Why the last step could not be kept. */
  error: string | null;
  question: Question | null;
  ask: (question: Question | null) => void;
  readCode: (code: ScannedCode) => void;
  matchCode: (code: ScannedCode, tool: Tool) => void;
  forgetCode: (code: ScannedCode) => void;
  tick: (tool: Tool, counted?: number) => void;
  untick: (tool: Tool) => void;
}

function outcomeOf(tool: Tool, { holder, ticks }: CountState): Outcome {
  const name = toolTitleOf(tool);
  if (tool.stock) return { text: name, tone: "green" };
  if (ticks.has(tool.id)) return { text: t("Already seen: {{name}}", { name }), tone: "green" };
  if (missingReportOf(tool)) return { text: t("Found: {{name}}", { name }), tone: "green" };
  if (!isWith(tool, holder)) return { text: t("Extra: {{name}}", { name }), tone: "amber" };
  return { text: name, tone: "green" };
}

/** Takes scans and taps. None waits for the one before, since a scanner can give several a second. */
export function useTicking(count: CountState): Ticking {
  const { holder, unknownCodes } = count;
  const work = useCountWork();
  const lookUp = useCodeLookup();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [question, ask] = useState<Question | null>(null);

  /** The haptic comes only once the step is on disk. */
  function report(step: Promise<void>, result: Outcome | null): void {
    step.then(
      () => {
        if (result) void notificationAsync(result.tone === "green" ? Success : Warning);
        setOutcome(result);
        setError(null);
      },
      (failure: unknown) => {
        logUnexpected(failure);
        void notificationAsync(Failure);
        setOutcome(null);
        setError(problemOf(failure).message);
      },
    );
  }

  function tick(tool: Tool, counted?: number): void {
    report(work.tick(holder, tool, counted), outcomeOf(tool, count));
  }

  function take(tool: Tool): void {
    if (tool.status === "retired") {
      void notificationAsync(Warning);
      setOutcome({ text: t("{{name}} is retired.", { name: tool.name }), tone: "amber" });
    } else if (tool.stock) {
      void notificationAsync(Success);
      ask({ about: "amount", tool });
    } else {
      tick(tool);
    }
  }

  function readCode(code: ScannedCode): void {
    const tool = soleMatchOf(lookUp(code.text));
    if (tool) return take(tool);
    report(work.setCodeAside(holder, code), { text: t("Code set aside for later"), tone: "amber" });
  }

  function forgetCode(code: ScannedCode): void {
    report(work.forgetCode(holder, code), null);
  }

  function matchCode(code: ScannedCode, tool: Tool): void {
    ask(null);
    if (isTickedByScan(tool))
      return report(work.matchCode(holder, code, tool), outcomeOf(tool, count));
    forgetCode(code);
    take(tool);
  }

  // A code that was set aside finds its tool by itself, once that is added or has loaded.
  const onToolKnown = useEffectEvent((code: ScannedCode, tool: Tool) => {
    work.matchCode(holder, code, tool).catch(logUnexpected);
  });
  useEffect(() => {
    for (const { code } of unknownCodes) {
      const tool = soleMatchOf(lookUp(code.text));
      if (tool && isTickedByScan(tool)) onToolKnown(code, tool);
    }
  }, [unknownCodes, lookUp]);

  const untick = (tool: Tool): void => report(work.untick(holder, tool.id), null);
  return { outcome, error, question, ask, readCode, matchCode, forgetCode, tick, untick };
}

function isTickedByScan({ status, stock }: Tool): boolean {
  return status !== "retired" && !stock;
}
