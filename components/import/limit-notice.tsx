import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { rowsPastLimit, toolsNeedingPlaces } from "@/domain/import/review-rows";
import { t } from "@/domain/language/words";
import { useCompany } from "@/hooks/use-company-view";

import type { Reviewing } from "./use-reviewing";

/** Tells a free company that its list does not fit, before any work goes into the review. */
export function LimitNotice({ reviewing }: { reviewing: Reviewing }): ReactElement | null {
  const navigation = useNavigation();
  const { toolLimit, activeToolCount } = useCompany();
  const { rows, tick } = reviewing;
  if (toolLimit === null) return null;
  const places = Math.max(toolLimit - activeToolCount, 0);
  const count = toolsNeedingPlaces(rows).length;
  if (count <= places) return null;

  return (
    <Banner
      tone="amber"
      icon="workspace-premium"
      title={t("The free plan holds {{limit}} tools", { limit: toolLimit })}
      text={t("This list adds {{count}} tools, which needs Pro.", {
        count,
        defaultValue_one: "This list adds {{count}} tool, which needs Pro.",
      })}
      actionLabel={places > 0 ? t("Try with {{places}}", { places }) : t("See Pro")}
      onPress={() =>
        places > 0
          ? tick(rowsPastLimit(rows, places), false)
          : navigation.navigate("Plan", { blocked: "import" })
      }
    />
  );
}
