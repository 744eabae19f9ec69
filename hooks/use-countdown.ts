import { useState } from "react";

import { useNow } from "./use-now";

export interface Countdown {
  secondsLeft: number;
  restart: () => void;
}

/** Goes by the clock, so it keeps counting while the user is away in their mail app. */
export function useCountdown(seconds: number): Countdown {
  const now = useNow(1000);
  const [startedAt, setStartedAt] = useState(now);
  const secondsLeft = Math.max(0, seconds - Math.round((now - startedAt) / 1000));
  return { secondsLeft: Math.min(seconds, secondsLeft), restart: () => setStartedAt(Date.now()) };
}
