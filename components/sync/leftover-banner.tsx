import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";

import { useLeftoverCount } from "./use-leftover-work";

export function LeftoverBanner(): ReactElement | null {
  const navigation = useNavigation();
  const count = useLeftoverCount();
  if (count === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-off"
      title={t("{{count}} items were never sent", {
        count,
        defaultValue_one: "{{count}} item was never sent",
      })}
      text={t("From a company that you were in.")}
      onPress={() => navigation.navigate("LeftoverWork")}
    />
  );
}
