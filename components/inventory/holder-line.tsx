import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { holderIconOf } from "@/components/holders/holder-looks";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { describeHolders } from "@/domain/stock/amounts";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

export function HolderLine({ tool, lines }: { tool: Tool; lines: number }): ReactElement {
  const name = useCompanyView((view) => describeHolders(tool, view, view.me.id));
  const icon = useCompanyView((view) => holderIconOf(holderOf(tool), view));
  return (
    <View style={styles.line}>
      <Icon name={icon} size={15} />
      <Text variant="label" tone="muted" numberOfLines={lines} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flex: 1 },
});
