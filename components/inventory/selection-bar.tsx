import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTransferLabel } from "@/components/transfer/use-transfer-label";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useToast } from "@/components/ui/toast";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import { useCompanyView } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

import { SelectionMenu } from "./selection-menu";
import type { ToolSelection } from "./use-tool-selection";

interface SelectionBarProps extends ToolSelection {
  /** The one holder whose tools are listed, if any. */
  holder: Holder | null;
}

export function SelectionBar({ picked, change, holder }: SelectionBarProps): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const toolById = useCompanyView((view) => view.toolById);

  const withRetired = [...(picked ?? [])].flatMap((id) => toolById(id) ?? []);
  const tools = withRetired.filter((tool) => !tool.retirement);
  const label = useTransferLabel(tools.length);
  const stop = (): void => change({ type: "stop" });

  // The office's actions take more tools than a transfer does, so a large selection is no error yet.
  function transfer(): void {
    if (tools.length > MAX_TOOLS_A_TRANSFER) {
      const limit = MAX_TOOLS_A_TRANSFER;
      toast(t("One transfer takes at most {{limit}} tools. Pick fewer.", { limit }), "error");
      return;
    }
    navigation.navigate("Transfer", {
      toolIds: tools.map(({ id }) => id),
      fromId: holder?.id ?? undefined,
    });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="close"
        label={t("Stop selecting")}
        variant="neutral"
        size="large"
        onPress={stop}
      />
      <SelectionMenu tools={tools} withRetired={withRetired} holder={holder} onDone={stop} />
      <Button
        label={withRetired.length > 0 ? label : t("Pick tools")}
        icon="swap-horiz"
        disabled={tools.length === 0}
        onPress={transfer}
        style={styles.main}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  main: { flex: 1, maxWidth: 400 },
});
