import type { ReactElement } from "react";

import { Pill } from "@/components/ui/pill";
import { describeTimeLeft } from "@/domain/due/due-words";
import { useToday } from "@/hooks/use-company-view";
import type { Tone } from "@/theme";

function toneOf(day: string, today: string): Tone {
  if (day === today) return "amber";
  return day < today ? "red" : "grey";
}

export function TimeLeftPill({ day }: { day: string }): ReactElement {
  const today = useToday();
  return <Pill label={describeTimeLeft(day, today)} tone={toneOf(day, today)} />;
}
