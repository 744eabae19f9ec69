import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { Hero } from "@/components/ui/layout/hero";
import { dayOf, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { FilterAddress } from "@/domain/tool-search";
import { lastHandOverOf } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { useToolCounts } from "@/hooks/use-tool-counts";

export function ActivityHero({ now, actions }: { now: number; actions?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const companyName = useCompanyView((view) => view.company.name);
  const tools = useCompanyView((view) => view.tools);
  const { all, inService, lowStock } = useToolCounts();
  const midnight = startOf(dayOf(now));
  const movedToday = tools.filter((tool) => (lastHandOverOf(tool)?.at ?? 0) >= midnight);

  const openInventory = (params: FilterAddress): void =>
    navigation.navigate("Tabs", { screen: "Inventory", params });

  return (
    <Hero
      eyebrow={companyName}
      title={t("Activity")}
      actions={actions}
      counts={[
        ...(isTablet ? [{ label: all === 1 ? t("Tool") : t("Tools"), value: all }] : []),
        { label: t("Moved today"), value: movedToday.length },
        {
          label: t("In repair"),
          value: inService,
          onPress: () => openInventory({ status: "in_service" }),
        },
        {
          label: t("Low stock"),
          value: lowStock,
          onPress: () => openInventory({ lowStock: "yes" }),
        },
      ]}
    />
  );
}
