import { type ReactElement, useState } from "react";

import { t } from "@/domain/language/words";
import {
  SHOWN_STATUS_LABELS,
  type Standing,
  STANDINGS,
  standingsAmong,
} from "@/domain/tools/standing";
import { useReadView, useStandingFacts } from "@/hooks/use-company-view";

import { ChoiceChip } from "./choice-chip";

interface StandingChipProps {
  value: Standing | null;
  onChange: (standing: Standing | null) => void;
}

/** Offers only the standings that some tool has. That takes a pass over every tool, so it waits for a tap. */
export function StandingChip({ value, onChange }: StandingChipProps): ReactElement {
  const readView = useReadView();
  const facts = useStandingFacts();
  const [inUse, setInUse] = useState<readonly Standing[]>([]);
  const offered = STANDINGS.filter((standing) => standing === value || inUse.includes(standing));

  return (
    <ChoiceChip
      label={t("Status")}
      any={{ label: t("Any status") }}
      options={offered.map((standing) => ({
        value: standing,
        label: SHOWN_STATUS_LABELS[standing](),
      }))}
      value={value}
      onChange={onChange}
      onOpen={() => setInUse(standingsAmong(readView().tools, facts))}
    />
  );
}
