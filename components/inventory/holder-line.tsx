import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { holderIconOf } from "@/components/holders/holder-looks";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { CompanyView } from "@/domain/mirror/company-view";
import { describeAmounts } from "@/domain/stock/amounts";
import { holderOf, holdersOf, type Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

/** A counted item that is in several places says how many are at each. */
function describeHolders(tool: Tool, view: CompanyView): string {
  const isInOnePlace = !tool.stock || holdersOf(tool).length === 1;
  if (isInOnePlace) return holderName(holderOf(tool), view, view.me.id);
  return describeAmounts(tool, view, view.me.id) || t("None left");
}

export function HolderLine({ tool, lines = 1 }: { tool: Tool; lines?: number }): ReactElement {
  const name = useCompanyView((view) => describeHolders(tool, view));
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
