import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { IconButton } from "@/components/ui/icon-button";
import { isAdmin, needsApproval } from "@/domain/company/permissions";
import type { Tool } from "@/domain/tools/tool";
import { useCompany, useMe } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

interface ToolActionsProps {
  tool: Tool;
  /** Called as the Transfer screen opens. */
  onTransfer: () => void;
  onRestore: () => void;
}

export function ToolActions({ tool, onTransfer, onRestore }: ToolActionsProps): ReactElement {
  const navigation = useNavigation();
  const { isCompact, isTablet } = useLayout();
  const me = useMe();
  const isRequest = needsApproval(me, useCompany());
  const toolId = tool.id;
  const logService = (): void => navigation.navigate("ServiceEntry", { toolId });
  const addNote = (): void => navigation.navigate("Note", { toolId });

  function transfer(): void {
    onTransfer();
    navigation.navigate("Transfer", { toolIds: [toolId] });
  }

  if (tool.status === "retired") {
    return (
      <ButtonRow>
        <Button label="Add note" icon="edit-note" variant="tinted" onPress={addNote} />
        {isAdmin(me) && <Button label="Restore" icon="unarchive" onPress={onRestore} />}
      </ButtonRow>
    );
  }

  const SideButton = isTablet ? Button : IconButton;
  return (
    <View style={[styles.row, isCompact && styles.tight]}>
      <SideButton
        icon="build"
        label="Log service"
        variant="tinted"
        size="large"
        onPress={logService}
      />
      <SideButton
        icon="edit-note"
        label="Add note"
        variant="tinted"
        size="large"
        onPress={addNote}
      />
      <Button
        label={isRequest ? "Request transfer" : "Transfer"}
        icon={isRequest ? undefined : "swap-horiz"}
        onPress={transfer}
        style={styles.main}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  tight: { gap: 6 },
  main: { flex: 1 },
});
