import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { type Problem, problemOf } from "@/domain/app-error";
import { useConnection } from "@/hooks/use-connection";
import { logUnexpected } from "@/sync/log";

export interface ServerAnswer<Value> {
  value: Value | undefined;
  problem: Problem | undefined;
  askAgain: () => void;
}

/**
 * Asks when the question changes, and when the screen or the signal comes back. Meanwhile the last
 * answer to the same question stays, unless the asking fails. It is kept only in memory, since it may hold costs.
 */
export function useServerAnswer<Value>(
  question: string,
  ask: () => Promise<Value>,
): ServerAnswer<Value> {
  const isFocused = useIsFocused();
  const isOffline = useConnection() === "offline";
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{ question: string; value: Value }>();
  const [failure, setFailure] = useState<Problem>();
  const askNow = useEffectEvent(ask);

  useEffect(() => {
    if (!isFocused || isOffline) return;
    let isWanted = true;
    askNow().then(
      (value) => isWanted && setAnswer({ question, value }),
      (error: unknown) => {
        logUnexpected(error);
        if (!isWanted) return;
        setAnswer(undefined);
        setFailure(problemOf(error));
      },
    );
    return () => {
      isWanted = false;
      setFailure(undefined);
    };
  }, [question, isFocused, isOffline, tries]);

  return {
    value: answer?.question === question ? answer.value : undefined,
    problem: failure,
    askAgain: () => setTries(tries + 1),
  };
}
