import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { useCorrectHolderAction } from "@/components/corrections/use-correct-holder-action";
import { FoundSheet } from "@/components/problems/found-sheet";
import { ProblemSheet } from "@/components/problems/problem-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { type MenuAction, MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { t } from "@/domain/language/words";
import { canBeReported } from "@/domain/records/problem-entries";
import { isMissing } from "@/domain/tools/problems";
import { type Tool, toolCountText } from "@/domain/tools/tool";

type SelectionSheet = "menu" | "problem" | "found";

interface SelectionMenuProps {
  tools: readonly Tool[];
  disabled: boolean;
  /** Ends the selection. */
  onDone: () => void;
}

/** What can be done to the picked tools besides a transfer. */
export function SelectionMenu({ tools, disabled, onDone }: SelectionMenuProps): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState<SelectionSheet | null>(null);
  const close = (): void => setOpen(null);
  const correctHolder = useCorrectHolderAction(tools);
  const reportable = tools.filter(canBeReported);
  const missing = tools.filter(isMissing);

  // An action that does not apply is `false`.
  const actions: (MenuAction | false)[] = [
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

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t("More actions")}
        variant="neutral"
        size="large"
        disabled={disabled}
        onPress={() => setOpen("menu")}
      />
      <MenuSheet
        visible={open === "menu"}
        title={toolCountText(tools.length)}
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
    </>
  );
}
