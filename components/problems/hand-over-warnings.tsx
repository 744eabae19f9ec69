import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Pill } from "@/components/ui/pill";
import type { Tool } from "@/domain/tools/tool";
import { handOverWarnings } from "@/domain/tools/warnings";
import { useStandingFacts } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

export function WarningBanners({ tools }: { tools: readonly Tool[] }): ReactElement {
  const warnings = handOverWarnings(tools, useStandingFacts());
  return (
    <>
      {warnings.map(({ standing, tone, sentence }) => (
        <Banner key={standing} tone={tone} icon="warning-amber" text={sentence} />
      ))}
    </>
  );
}

interface WarningPillsProps {
  tool: Tool;
  /** A column fits the end of a list's row. */
  layout: "row" | "column";
}

export function WarningPills({ tool, layout }: WarningPillsProps): ReactElement | null {
  const warnings = handOverWarnings([tool], useStandingFacts());
  if (warnings.length === 0) return null;
  return (
    <View style={styles[layout]}>
      {warnings.map(({ standing, tone, label }) => (
        <Pill key={standing} tone={tone} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  column: { maxWidth: "40%", alignItems: "flex-end", gap: spacing.xs },
});
