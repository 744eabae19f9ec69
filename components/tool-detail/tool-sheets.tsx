import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useCorrectHolderAction } from "@/components/corrections/use-correct-holder-action";
import { CostSheet } from "@/components/costs/cost-sheet";
import { RentalSheet } from "@/components/due/rental-sheet";
import { ToolScheduleSheet } from "@/components/due/schedule-sheets";
import { PrintLabelsSheet } from "@/components/labels/print-labels-sheet";
import { RestoreSheet } from "@/components/tool-changes/restore-sheet";
import { RetireSheet } from "@/components/tool-changes/retire-sheet";
import { type MenuAction, MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { isAdmin, mayChange } from "@/domain/company/permissions";
import { canBeDue } from "@/domain/due/due";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useIsSynced, useMe } from "@/hooks/use-company-view";

import { DetailsSheet } from "./details-sheet";

export type ToolSheet =
  "menu" | "details" | "cost" | "label" | "schedule" | "rental" | "retire" | "restore";

interface ToolSheetsProps {
  tool: Tool;
  open: ToolSheet | null;
  onOpen: (sheet: ToolSheet | null) => void;
}

/** A tool's menu, and the sheets that it leads to. */
export function ToolSheets({ tool, open, onOpen }: ToolSheetsProps): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const isSynced = useIsSynced("tools", tool.id);
  const correctHolder = useCorrectHolderAction([tool]);
  const close = (): void => onOpen(null);

  const details: MenuAction = {
    label: t("Details"),
    icon: "info-outline",
    onPress: () => onOpen("details"),
  };
  const edit: MenuAction = {
    label: t("Edit"),
    icon: "edit",
    onPress: () => navigation.navigate("EditTool", { toolId: tool.id }),
  };
  const cost: MenuAction = {
    label: t("Cost and purchase"),
    icon: "receipt-long",
    onPress: () => onOpen("cost"),
  };
  const printLabel: MenuAction = {
    label: t("Print label"),
    icon: "qr-code-2",
    onPress: () => onOpen("label"),
  };
  const schedule: MenuAction = {
    label: t("Service schedule"),
    icon: "event-repeat",
    onPress: () => onOpen("schedule"),
  };
  const rental: MenuAction = {
    label: tool.rental ? t("Change rental") : t("Mark as rented"),
    icon: "storefront",
    onPress: () => onOpen("rental"),
  };
  const restore: MenuAction = {
    label: t("Restore"),
    icon: "unarchive",
    onPress: () => onOpen("restore"),
  };
  const retire: MenuAction = {
    label: t("Retire"),
    icon: "archive",
    destructive: true,
    disabled: !isSynced,
    subtitle: isSynced ? undefined : t("Once this tool has synced"),
    onPress: () => onOpen("retire"),
  };
  const actions = [details];
  if (mayChange(me, tool)) actions.push(edit);
  if (isAdmin(me) && isSynced) actions.push(cost, printLabel);
  if (canBeDue(tool) && isAdmin(me) && isSynced) actions.push(schedule);
  if (canBeDue(tool) && mayChange(me, tool)) actions.push(rental);
  if (correctHolder) actions.push(correctHolder);
  if (isAdmin(me)) actions.push(tool.retirement ? restore : retire);

  return (
    <>
      <MenuSheet visible={open === "menu"} title={tool.name} actions={actions} onClose={close} />
      <DetailsSheet visible={open === "details"} tool={tool} onClose={close} />
      <CostSheet visible={open === "cost"} tool={tool} onClose={close} />
      <PrintLabelsSheet visible={open === "label"} tools={[tool]} onClose={close} />
      <ToolScheduleSheet visible={open === "schedule"} tool={tool} onClose={close} />
      <RentalSheet visible={open === "rental"} tool={tool} onClose={close} />
      <RetireSheet visible={open === "retire"} tools={[tool]} onClose={close} />
      <RestoreSheet visible={open === "restore"} tools={[tool]} onClose={close} />
    </>
  );
}
