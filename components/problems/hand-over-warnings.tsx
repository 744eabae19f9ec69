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

export function WarningPills({ tool }: { tool: Tool }): ReactElement | null {
  const warnings = handOverWarnings([tool], useStandingFacts());
  if (warnings.length === 0) return null;
  return (
    <View style={styles.pills}>
      {warnings.map(({ standing, tone, label }) => (
        <Pill key={standing} tone={tone} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
