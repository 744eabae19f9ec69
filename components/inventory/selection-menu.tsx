import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { useCorrectHolderAction } from "@/components/corrections/use-correct-holder-action";
import { FoundSheet } from "@/components/problems/found-sheet";
import { ProblemSheet } from "@/components/problems/problem-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { type MenuAction, MenuSheet } from "@/components/ui/sheets/menu-sheet";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import { canBeReported } from "@/domain/records/problem-entries";
import { isMissing } from "@/domain/tools/problems";
import { type Tool, toolCountText } from "@/domain/tools/tool";

import { useOfficeActions } from "./use-office-actions";

type SelectionSheet = "menu" | "problem" | "found";

interface SelectionMenuProps {
  /** The picked tools that are in use. */
  tools: readonly Tool[];
  withRetired: readonly Tool[];
  /** The one holder whose tools are listed, if any. */
  holder: Holder | null;
  /** Ends the selection. */
  onDone: () => void;
}

/** What can be done to the picked tools besides a transfer. */
export function SelectionMenu({
  tools,
  withRetired,
  holder,
  onDone,
}: SelectionMenuProps): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState<SelectionSheet | null>(null);
  const close = (): void => setOpen(null);
  const correctHolder = useCorrectHolderAction(tools);
  const office = useOfficeActions(withRetired, holder, onDone);
  const reportable = tools.filter(canBeReported);
  const missing = tools.filter(isMissing);

  // An action that does not apply is `false`.
  const fieldActions: (MenuAction | false)[] = [
    {
      label: t("Report problem"),
      icon: "warning",
      subtitle: reportable.length < tools.length ? t("Leaves out counted items") : undefined,
      disabled: reportable.length === 0,
      onPress: () => setOpen("problem"),
    },
    {
      label: t("Inspect"),
      icon: "fact-check",
      subtitle: t("Or log a calibration or maintenance"),
      onPress: () => navigation.navigate("Inspect", { toolIds: tools.map(({ id }) => id) }),
    },
    missing.length > 0 && {
      label: t("Mark found"),
      icon: "where-to-vote",
      onPress: () => setOpen("found"),
    },
    correctHolder,
  ];
  const fitsOneSave = tools.length > 0 && tools.length <= MAX_TOOLS_A_TRANSFER;
  const actions = [...(fitsOneSave ? fieldActions : []), ...office.actions];

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t("More actions")}
        variant="neutral"
        size="large"
        disabled={actions.length === 0}
        onPress={() => setOpen("menu")}
      />
      <MenuSheet
        visible={open === "menu"}
        title={toolCountText(withRetired.length)}
        actions={actions.filter((action) => action !== false)}
        onClose={close}
      />
      <ProblemSheet
        visible={open === "problem"}
        tools={reportable}
        onClose={close}
        onSaved={onDone}
      />
      <FoundSheet tools={open === "found" ? missing : []} onClose={close} />
      {office.sheets}
    </>
  );
}
