import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTransferWords } from "@/components/history/use-transfer-words";
import { Photo } from "@/components/photos/photo";
import { StatusPill } from "@/components/tool/tool-status-pill";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { Movement } from "@/domain/holders/holder-history";
import { t } from "@/domain/language/words";
import { originOf } from "@/domain/records/kinds/transfer";
import { describeStock } from "@/domain/stock/stock";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { useTool } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

/** "Hammer drill · No. 0117", or for a counted item "Deck screws · 4 boxes". */
function titleOf(tool: Tool, amount: number | null): string {
  const detail =
    tool.stock && amount !== null ? describeStock({ ...tool.stock, amount }) : toolNumberOf(tool);
  return detail ? `${tool.name} · ${detail}` : tool.name;
}

export function MovementCard({ movement, now }: { movement: Movement; now: number }): ReactElement {
  const navigation = useNavigation();
  const { transfer } = movement;
  const { toolId } = transfer;
  const tool = useTool(toolId);
  const { route, workplace, when, who } = useTransferWords(now)({
    transfer,
    from: originOf(transfer),
  });
  const name = tool ? titleOf(tool, transfer.amount) : t("A tool");

  return (
    <Card
      padding="tight"
      onPress={() => navigation.dispatch(StackActions.push("ToolDetail", { toolId }))}
    >
      <View style={styles.row}>
        <Photo photoKey={tool ? coverKeyOf(tool) : null} size={56} />
        <View style={styles.fill}>
          <View style={styles.row}>
            <Text variant="strong" numberOfLines={2} style={styles.fill}>
              {name}
            </Text>
            <DirectionPill {...movement} />
          </View>
          <Text tone="soft">{route}</Text>
          <Text variant="label" tone="muted">
            {[workplace, when, who].filter(Boolean).join("\n")}
          </Text>
          {transfer.state === "queued" && (
            <View style={styles.pending}>
              <StatusPill status="pendingSync" />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

function DirectionPill({ transfer, direction }: Movement): ReactElement | null {
  if (transfer.isCorrection) return <Pill label={t("Correction")} tone="grey" />;
  if (direction === "came") return <Pill label={t("Came")} tone="green" />;
  return direction === "went" ? <Pill label={t("Went")} tone="blue" /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  fill: { flex: 1 },
  pending: { marginTop: spacing.xs },
});
