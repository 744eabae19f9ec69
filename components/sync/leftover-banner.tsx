import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { formatCount } from "@/domain/language/numbers";

import { useLeftoverCount } from "./use-leftover-work";

export function LeftoverBanner(): ReactElement | null {
  const navigation = useNavigation();
  const count = useLeftoverCount();
  if (count === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-off"
      title={formatCount(count, "item was never sent", "items were never sent")}
      text="From a company that you were in."
      onPress={() => navigation.navigate("LeftoverWork")}
    />
  );
}
