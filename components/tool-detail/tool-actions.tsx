import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { TakeOrReturn } from "@/components/transfer/take-or-return";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { isAdmin, needsApproval } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useCompany, useMe } from "@/hooks/use-company-view";

interface ToolActionsProps {
  tool: Tool;
  /** Called as a hand-over starts. */
  onTransfer: () => void;
  onRestore: () => void;
}

export function ToolActions({ tool, onTransfer, onRestore }: ToolActionsProps): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const isRequest = needsApproval(me, useCompany());
  const toolId = tool.id;
  const addNote = (): void => navigation.navigate("Note", { toolId });

  function transfer(): void {
    onTransfer();
    navigation.navigate("Transfer", { toolIds: [toolId] });
  }

  if (tool.status === "retired") {
    return (
      <ButtonRow>
        <Button label={t("Add note")} variant="tinted" onPress={addNote} />
        {isAdmin(me) && <Button label={t("Restore")} onPress={onRestore} />}
      </ButtonRow>
    );
  }

  return (
    <ButtonRow shares={isRequest ? "byLabel" : "equal"}>
      {/* A counted item needs the form, to say how many. */}
      {!tool.stock && <TakeOrReturn tool={tool} onOpen={onTransfer} />}
      <Button
        label={isRequest ? t("Request transfer") : t("Transfer")}
        icon={isRequest ? undefined : "swap-horiz"}
        onPress={transfer}
      />
    </ButtonRow>
  );
}
