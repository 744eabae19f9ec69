import type { ReactElement } from "react";

import { categoryOptions } from "@/components/tool/picker-options";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { notSeenSpanSchema } from "@/domain/counts/last-seen";
import { t } from "@/domain/language/words";
import { usefulChips } from "@/domain/tool-search";
import { useCompanyView, useToday } from "@/hooks/use-company-view";

import { ChoiceChip } from "./choice-chip";
import { HolderChips } from "./holder-chips";
import { StandingChip } from "./standing-chip";
import type { FilterControl } from "./use-inventory-filter";

export function FilterChips({ filter, onChange }: FilterControl): ReactElement {
  const categories = useCompanyView((view) => view.categories);
  const tools = useCompanyView((view) => view.tools);
  const useful = usefulChips(tools, useToday());
  const { notSeenFor, noTag, noPhoto, showRetired } = filter;

  return (
    <ChipRow>
      <ChoiceChip
        label={t("Category")}
        any={{ label: t("All categories") }}
        options={categoryOptions(categories.values())}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <HolderChips value={filter.holder} onChange={(holder) => onChange({ holder })} />
      <StandingChip value={filter.status} onChange={(status) => onChange({ status })} />
      {(useful.notSeenFor || notSeenFor !== null) && (
        <ChoiceChip
          label={t("Last seen")}
          any={{ label: t("Any time") }}
          options={notSeenSpanSchema.options.map((days) => ({
            value: days,
            label: t("Not seen for {{days}} days", { days }),
          }))}
          value={notSeenFor}
          onChange={(days) => onChange({ notSeenFor: days })}
        />
      )}
      {(useful.noTag || noTag) && (
        <Chip label={t("No tag")} selected={noTag} onPress={() => onChange({ noTag: !noTag })} />
      )}
      {(useful.noPhoto || noPhoto) && (
        <Chip
          label={t("No photo")}
          selected={noPhoto}
          onPress={() => onChange({ noPhoto: !noPhoto })}
        />
      )}
      <Chip
        label={t("Show retired")}
        selected={showRetired}
        onPress={() => onChange({ showRetired: !showRetired })}
      />
    </ChipRow>
  );
}
