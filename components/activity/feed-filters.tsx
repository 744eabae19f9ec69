import { type ReactElement, useState } from "react";

import { ChoiceChip } from "@/components/inventory/choice-chip";
import { HolderChips } from "@/components/inventory/holder-chips";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { Text } from "@/components/ui/text";
import { type FeedFilter, KIND_GROUPS, kindGroupSchema } from "@/domain/activity/filter";
import { findHolder } from "@/domain/holders/holder";
import { dayOf, formatDay, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { useDirectory } from "@/hooks/use-company-view";

import { DateRangeSheet } from "./date-range-sheet";

const RECENT = [
  { value: "today", label: () => t("Today") },
  { value: "week", label: () => t("Last 7 days") },
] as const;

interface FeedFiltersProps {
  filter: FeedFilter;
  now: number;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilters({ filter, now, onChange }: FeedFiltersProps): ReactElement {
  const directory = useDirectory();
  const [isPicking, setPicking] = useState(false);
  const { kind, holder, from, to } = filter;
  const today = dayOf(now);
  const kinds = kindGroupSchema.options.map((value) => ({
    value,
    label: KIND_GROUPS[value].label(),
  }));
  const pickedHolder = (holder && findHolder(holder, directory)) || null;
  const pickedDays = [...new Set([from, to])].flatMap((day) =>
    day ? formatDay(startOf(day), now) : [],
  );

  return (
    <>
      <ChipRow>
        {RECENT.map(({ value, label }) => (
          <Chip
            key={value}
            label={label()}
            selected={filter.recent === value}
            onPress={() =>
              onChange(filter.recent === value ? { kind, holder } : { kind, holder, recent: value })
            }
          />
        ))}
        <Chip
          dropdown
          label={pickedDays.join(" – ") || t("Dates")}
          selected={pickedDays.length > 0}
          onPress={() => setPicking(true)}
        />
        <ChoiceChip
          label={t("Kind")}
          any={{ label: t("Every kind") }}
          options={kinds}
          value={kind ?? null}
          onChange={(picked) => onChange({ ...filter, kind: picked ?? undefined })}
        />
        <HolderChips
          value={pickedHolder}
          onChange={(picked) => onChange({ ...filter, holder: picked?.id ?? undefined })}
        />
      </ChipRow>
      {pickedHolder?.type === "project" && (
        <Text variant="label" tone="muted">
          {t("A place’s activity leaves out service, notes, edits and retirements.")}
        </Text>
      )}
      <DateRangeSheet
        visible={isPicking}
        range={{ from: from ?? today, to: to ?? today }}
        today={today}
        onPick={(range) => onChange({ kind, holder, ...range })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
