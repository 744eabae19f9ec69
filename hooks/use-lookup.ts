import { useEffect, useEffectEvent, useState } from "react";

import type { Problem } from "@/domain/app-error";

import { useAction } from "./use-action";

export interface Lookup<Answer> {
  /** The latest answer, if there has been one. */
  answer: Answer | null;
  problem: Problem | null;
  /** Nothing is known yet: the first try has neither been answered nor failed. */
  isFirstAsk: boolean;
  isAsking: boolean;
  askAgain: () => void;
}

/** Asks the server one question when a screen opens. */
export function useLookup<Answer>(ask: () => Promise<Answer>): Lookup<Answer> {
  const [answer, setAnswer] = useState<Answer | null>(null);
  const [isFirstAsk, setFirstAsk] = useState(true);
  const { run, isRunning, problem } = useAction(async () => setAnswer(await ask()));

  const askFirst = useEffectEvent(() => run().then(() => setFirstAsk(false)));
  useEffect(() => void askFirst(), []);

  return { answer, problem, isFirstAsk, isAsking: isRunning, askAgain: () => void run() };
}
