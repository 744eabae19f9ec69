import { type ReactElement, useState } from "react";

import { PrintLabelsSheet } from "@/components/labels/print-labels-sheet";
import { useLossReportAction } from "@/components/reports/use-loss-report-action";
import { RestoreSheet } from "@/components/tool-changes/restore-sheet";
import { RetireSheet } from "@/components/tool-changes/retire-sheet";
import { SetFieldSheet } from "@/components/tool-changes/set-field-sheet";
import type { MenuAction } from "@/components/ui/sheets/menu-sheet";
import { isAdmin } from "@/domain/company/permissions";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_CHANGE } from "@/domain/limits";
import type { Tool } from "@/domain/tools/tool";
import { useMe } from "@/hooks/use-company-view";

import { useExportTools } from "./use-export-tools";

type OfficeSheet = "setField" | "labels" | "retire" | "restore";

interface OfficeActions {
  /** An action that does not apply is `false`. */
  actions: (MenuAction | false)[];
  /** The sheets that the actions open. */
  sheets: ReactElement;
}

/** What only an admin can do to the picked tools. */
export function useOfficeActions(
  picked: readonly Tool[],
  holder: Holder | null,
  onDone: () => void,
): OfficeActions {
  const isOffered = isAdmin(useMe()) && picked.length > 0;
  const exportTools = useExportTools(picked, null);
  const lossReport = useLossReportAction(picked, holder);
  const [open, setOpen] = useState<OfficeSheet | null>(null);
  // As they were when the sheet opened, so that its counts hold still while they change.
  const [tools, setTools] = useState<readonly Tool[]>([]);
  const retired = picked.filter((tool) => tool.retirement);

  function opening(sheet: OfficeSheet, some: readonly Tool[]): Omit<MenuAction, "label" | "icon"> {
    const disabled = some.length > MAX_TOOLS_A_CHANGE;
    return {
      disabled,
      subtitle: disabled
        ? t("At most {{limit}} tools at once", { limit: MAX_TOOLS_A_CHANGE })
        : undefined,
      onPress: () => {
        setTools(some);
        setOpen(sheet);
      },
    };
  }

  const actions: OfficeActions["actions"] = [
    { label: t("Set category, brand or model"), icon: "edit", ...opening("setField", picked) },
    { label: t("Print labels"), icon: "qr-code-2", ...opening("labels", picked) },
    { label: t("Export"), icon: "file-download", onPress: () => void exportTools.run() },
    lossReport,
    retired.length > 0 && {
      label: t("Restore"),
      icon: "unarchive",
      ...opening("restore", retired),
    },
    retired.length < picked.length && {
      label: t("Retire"),
      icon: "archive",
      destructive: true,
      ...opening("retire", picked),
    },
  ];
  const shared = { tools, onDone, onClose: () => setOpen(null) };

  return {
    actions: isOffered ? actions : [],
    sheets: (
      <>
        <SetFieldSheet {...shared} visible={open === "setField"} />
        <PrintLabelsSheet visible={open === "labels"} tools={tools} onClose={shared.onClose} />
        <RetireSheet {...shared} visible={open === "retire"} />
        <RestoreSheet {...shared} visible={open === "restore"} />
      </>
    ),
  };
}
