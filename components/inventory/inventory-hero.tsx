import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SettingsButton } from "@/components/navigation/settings-button";
import { IconButton } from "@/components/ui/icon-button";
import { Hero } from "@/components/ui/layout/hero";
import { t } from "@/domain/language/words";
import { NO_FILTER, type ToolCounts, type ToolFilter } from "@/domain/tool-search";
import { useCompanyView } from "@/hooks/use-company-view";

import type { FilterControl } from "./use-inventory-filter";

interface InventoryHeroProps extends FilterControl {
  counts: ToolCounts;
}

export function InventoryHero({ counts, filter, onChange }: InventoryHeroProps): ReactElement {
  const navigation = useNavigation();
  const companyName = useCompanyView((view) => view.company.name);
  const myId = useCompanyView((view) => view.me.id);
  const isKnown = useCompanyView((view) => view.isComplete || view.tools.length > 0);
  const figure = (count: number): number | string => (isKnown ? count : "–");
  const isMine = filter.holder?.id === myId;
  const isInService = filter.status === "in_service";

  /** Other filters are dropped, so that the grid shows as many tools as the count promised. */
  function showOnly(part: Partial<ToolFilter>): void {
    onChange({ ...NO_FILTER, ...part });
  }

  return (
    <Hero
      eyebrow={companyName}
      title={t("Inventory")}
      actions={
        <>
          <IconButton
            icon="add"
            label={t("Add tool")}
            variant="onHero"
            onPress={() => navigation.navigate("AddTool")}
          />
          <SettingsButton />
        </>
      }
      counts={[
        {
          label: counts.all === 1 ? t("Tool") : t("Tools"),
          value: figure(counts.all),
          onPress: () => showOnly({}),
        },
        {
          label: t("With me"),
          value: figure(counts.withMe),
          selected: isMine,
          onPress: () =>
            isMine
              ? onChange({ holder: null })
              : showOnly({ holder: { type: "member", id: myId } }),
        },
        {
          label: t("In repair"),
          value: figure(counts.inService),
          selected: isInService,
          onPress: () =>
            isInService ? onChange({ status: null }) : showOnly({ status: "in_service" }),
        },
      ]}
    />
  );
}
