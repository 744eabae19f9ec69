import { useRef, useState } from "react";

import { type Problem, problemOf } from "@/domain/app-error";
import { logUnexpected } from "@/sync/log";

export interface Action<Args extends unknown[]> {
  /** Never rejects. A tap while it is running is ignored. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
  /** Why the last run failed. */
  problem: Problem | null;
  clearProblem: () => void;
}

/** Something a button does that takes a moment and may fail. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const isTaken = useRef(false);
  const [isRunning, setRunning] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isTaken.current) return;
    isTaken.current = true;
    setRunning(true);
    setProblem(null);
    try {
      await work(...args);
    } catch (error) {
      logUnexpected(error);
      setProblem(problemOf(error));
    }
    isTaken.current = false;
    setRunning(false);
  }

  return { run, isRunning, problem, clearProblem: () => setProblem(null) };
}
