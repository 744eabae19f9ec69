import { type Problem, problemOf } from "@/domain/app-error";

import { logUnexpected } from "./log";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface Worker {
  wake: () => void;
  /** Like `wake`, and resolves when there is nothing more to do or a step has failed. */
  run: () => Promise<void>;
  stop: () => void;
}

/** Does one piece of work, and says whether there may be more. */
export type Step = () => Promise<"more" | "idle">;

export function retryDelayMs(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
}

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Takes steps, one at a time, until there is nothing to do. After a fault it waits, and never gives up. */
export function createWorker(step: Step, onFault?: (problem: Problem | null) => void): Worker {
  let lastRun = Promise.resolve();
  let isRunning = false;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function takeStep(): Promise<void> {
    try {
      if ((await step()) === "more") isWanted = true;
      if (failures > 0) onFault?.(null);
      failures = 0;
    } catch (error) {
      if (isStopped) return;
      logUnexpected(error);
      failures += 1;
      retry = setTimeout(wake, retryDelayMs(failures));
      onFault?.(problemOf(error));
    }
  }

  async function takeSteps(): Promise<void> {
    while (isWanted && !isStopped) {
      isWanted = false;
      clearTimeout(retry);
      await takeStep();
    }
    isRunning = false;
  }

  function run(): Promise<void> {
    isWanted = true;
    if (!isRunning) {
      isRunning = true;
      lastRun = takeSteps();
    }
    return lastRun;
  }

  function wake(): void {
    void run();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retry);
  }

  return { wake, run, stop };
}
