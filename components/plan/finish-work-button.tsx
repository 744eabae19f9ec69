import { CommonActions, type NavigationAction, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import type { BlockedWork } from "@/domain/company/company";
import { t } from "@/domain/language/words";
import type { FilterAddress } from "@/domain/tool-search";

import type { BlockedWorkProps } from "./blocked-banner";

function openInventory(params: FilterAddress, ...above: { name: string }[]): NavigationAction {
  const inventory = { name: "Tabs", state: { routes: [{ name: "Inventory", params }] } };
  return CommonActions.reset({ routes: [inventory, ...above] });
}

const OPEN_AGAIN: Record<BlockedWork, NavigationAction> = {
  tool: openInventory({}, { name: "AddTool" }),
  import: openInventory({}, { name: "Import" }),
  restore: openInventory({ status: "retired" }),
};

/** Leads to the work that the free plan's limit had stopped. */
export function FinishWorkButton({ work, isStillOpen }: BlockedWorkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={t("Go back and finish")}
      icon="arrow-back"
      onPress={() => (isStillOpen ? navigation.goBack() : navigation.dispatch(OPEN_AGAIN[work]))}
    />
  );
}
