import type { ReactElement } from "react";

import { categoryOptions, memberOptions, projectOptions } from "@/components/tool/picker-options";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { t } from "@/domain/language/words";
import { STATUS_LABELS, toolStatusSchema } from "@/domain/tools/tool";
import { useCompanyView, useDirectory } from "@/hooks/use-company-view";

import { ChoiceChip } from "./choice-chip";
import type { FilterControl } from "./use-inventory-filter";

export function FilterChips({ filter, onChange }: FilterControl): ReactElement {
  const categories = useCompanyView((view) => view.categories);
  const { members, projects } = useDirectory();
  const { holder, lowStock, needsHolder, showRetired } = filter;

  /** Crew and Project share one filter, so "any" in one must not clear the other. */
  function chooseHolder(type: "member" | "project", id: string | null): void {
    if (id) onChange({ holder: { type, id } });
    else if (holder?.type === type) onChange({ holder: null });
  }

  return (
    <ChipRow>
      <ChoiceChip
        label={t("Category")}
        any={{ label: t("All categories") }}
        options={categoryOptions(categories.values())}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <ChoiceChip
        label={t("Crew")}
        any={{ label: t("Anyone"), icon: "groups", tone: "grey" }}
        options={memberOptions(members.values())}
        value={holder?.type === "member" ? holder.id : null}
        onChange={(id) => chooseHolder("member", id)}
      />
      <ChoiceChip
        label={t("Project")}
        any={{ label: t("Anywhere"), icon: "map", tone: "grey" }}
        options={projectOptions(projects.values())}
        value={holder?.type === "project" ? holder.id : null}
        onChange={(id) => chooseHolder("project", id)}
      />
      <ChoiceChip
        label={t("Status")}
        any={{ label: t("Any status") }}
        options={toolStatusSchema.options.map((value) => ({
          value,
          label: STATUS_LABELS[value](),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <Chip
        label={t("Low stock")}
        selected={lowStock}
        onPress={() => onChange({ lowStock: !lowStock })}
      />
      <Chip
        label={t("Needs a holder")}
        selected={needsHolder}
        onPress={() => onChange({ needsHolder: !needsHolder })}
      />
      <Chip
        label={t("Show retired")}
        selected={showRetired}
        onPress={() => onChange({ showRetired: !showRetired })}
      />
    </ChipRow>
  );
}
