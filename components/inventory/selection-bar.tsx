import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTransferVerb } from "@/components/transfer/use-transfer-verb";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { InlineError } from "@/components/ui/inline-error";
import { formatCount } from "@/domain/language/numbers";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import { canBePicked } from "@/domain/tools/tool-selection";
import { useCompanyView } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

import type { ToolSelection } from "./use-tool-selection";

const TOO_MANY = `One transfer takes at most ${MAX_TOOLS_A_TRANSFER} tools. Pick fewer.`;

export function SelectionBar({ picked, change }: ToolSelection): ReactElement {
  const navigation = useNavigation();
  const toolById = useCompanyView((view) => view.toolById);
  const verb = useTransferVerb();

  // The office can retire a tool after it was picked.
  const tools = [...(picked ?? [])].flatMap((id) => toolById(id) ?? []).filter(canBePicked);
  const isTooMany = tools.length > MAX_TOOLS_A_TRANSFER;

  return (
    <>
      {isTooMany && <InlineError message={TOO_MANY} />}
      <View style={styles.row}>
        <IconButton
          icon="close"
          label="Stop selecting"
          variant="neutral"
          size="large"
          onPress={() => change({ type: "stop" })}
        />
        <Button
          label={tools.length > 0 ? `${verb} ${formatCount(tools.length, "tool")}` : "Pick tools"}
          icon="swap-horiz"
          disabled={tools.length === 0 || isTooMany}
          onPress={() => navigation.navigate("Transfer", { toolIds: tools.map(({ id }) => id) })}
          style={styles.main}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  main: { flex: 1, maxWidth: 400 },
});
