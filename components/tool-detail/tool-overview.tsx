import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DueCard } from "@/components/due/due-card";
import { DisputeCard } from "@/components/receipts/dispute";
import { AmountsCard } from "@/components/stock/amounts-card";
import { StockCard } from "@/components/stock/stock-card";
import type { Tool } from "@/domain/tools/tool";
import { useLayout } from "@/hooks/use-layout";
import { radius, spacing } from "@/theme";

import { HolderCard } from "./holder-card";
import { OwnRequests } from "./own-requests";
import { ToolFacts } from "./tool-facts";
import { ToolNotices } from "./tool-notices";
import { ToolPhotos } from "./tool-photos";
import { ToolShortcuts } from "./tool-shortcuts";

interface ToolOverviewProps {
  tool: Tool;
  /** On a phone, where the photo reaches the screen's edges. */
  photoHeight: number;
  onShowDetails: () => void;
}

export function ToolOverview({
  tool,
  photoHeight,
  onShowDetails,
}: ToolOverviewProps): ReactElement {
  const { isTablet, gutter } = useLayout();
  const edgeToEdge = { height: photoHeight, marginTop: -gutter, marginHorizontal: -gutter };

  return (
    <View style={isTablet ? styles.columns : styles.stack}>
      <ToolPhotos tool={tool} style={isTablet ? styles.photoColumn : edgeToEdge} />
      <View style={[styles.stack, isTablet && styles.factsColumn]}>
        <ToolFacts tool={tool} onShowDetails={onShowDetails} />
        <ToolNotices tool={tool} />
        <DisputeCard tool={tool} />
        <OwnRequests toolId={tool.id} />
        {tool.stock && <StockCard tool={tool} stock={tool.stock} />}
        {tool.stock ? <AmountsCard tool={tool} stock={tool.stock} /> : <HolderCard tool={tool} />}
        <DueCard tool={tool} />
        {tool.status !== "retired" && <ToolShortcuts tool={tool} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.xxl,
    paddingBottom: spacing.md,
  },
  photoColumn: { width: "45%", aspectRatio: 4 / 3, borderRadius: radius.card },
  factsColumn: { flex: 1 },
});
