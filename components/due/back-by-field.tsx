import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { canBeDue } from "@/domain/due/due";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { HandOver, HandOverValues } from "@/domain/records/hand-over";
import type { Tool } from "@/domain/tools/tool";

import { DayChips } from "./day-chips";

interface BackByFieldProps {
  control: Control<HandOverValues, unknown, HandOver>;
  tools: readonly Tool[];
  to: Holder | null;
}

export function BackByField({ control, tools, to }: BackByFieldProps): ReactElement | null {
  const { field, fieldState } = useController({ control, name: "backBy" });
  const { ref: focusTarget, value, onChange } = field;
  const canBeLoan = to?.type !== "none" && tools.some(canBeDue);
  if (!canBeLoan && !fieldState.invalid) return null;

  return (
    <DayChips
      ref={focusTarget}
      label={t("Back by (optional)")}
      hint={value && tools.some(({ stock }) => stock) ? t("Leaves out counted items") : undefined}
      value={value ?? null}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
