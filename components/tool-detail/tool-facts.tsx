import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LastSeen } from "@/components/counts/last-seen";
import { StatusPill } from "@/components/tool/tool-status-pill";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { codesOf } from "@/domain/tools/codes";
import { type Standing, STANDINGS, worstStandingOf } from "@/domain/tools/standing";
import type { Tool } from "@/domain/tools/tool";
import { describeCode } from "@/domain/tools/tool-number";
import { useCompanyView, useStandingFacts } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

const SHOWN_LINES = 3;
const SHOWN_CHARACTERS = 160;

/** The holder's card and the stock card say these themselves. */
const SAID_BELOW: Standing[] = ["needsHolder", "needsRecount", "lowStock"];
const BESIDE_THE_NAME = STANDINGS.filter((standing) => !SAID_BELOW.includes(standing));

interface ToolFactsProps {
  tool: Tool;
  onShowDetails: () => void;
}

export function ToolFacts({ tool, onShowDetails }: ToolFactsProps): ReactElement {
  const category = useCompanyView((view) => view.categories.get(tool.categoryId ?? ""));
  const standing = worstStandingOf(tool, useStandingFacts(), BESIDE_THE_NAME);
  const { description } = tool;
  const codes = codesOf(tool);
  const make = [tool.brand, tool.model].filter(Boolean).join(" ");
  // Spaces that don't break keep each code on the line of its label.
  const shortCodes = codes.map((code) => describeCode(code).replace(" ", "\u00A0"));
  const labels = [make, category?.name, ...shortCodes].filter(Boolean).join(" · ");

  const isLong =
    description.length > SHOWN_CHARACTERS || description.split("\n").length > SHOWN_LINES;
  const hasCutCode = codes.some((each) => !describeCode(each).endsWith(each.code));

  return (
    <View style={styles.facts}>
      <View style={styles.title}>
        <Text role="heading" variant="title" selectable style={styles.name}>
          {tool.name}
        </Text>
        <StatusPill status={standing} />
      </View>
      {!!labels && (
        <Text variant="label" tone="muted" selectable>
          {labels}
        </Text>
      )}
      <LastSeen tool={tool} />
      {!!description && (
        <Text
          tone="soft"
          numberOfLines={isLong ? SHOWN_LINES : undefined}
          style={styles.description}
        >
          {description}
        </Text>
      )}
      {(isLong || hasCutCode) && (
        <Button
          label={t("Show all details")}
          variant="link"
          size="medium"
          onPress={onShowDetails}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.xxs },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    marginBottom: spacing.xxs,
  },
  name: { flexShrink: 1 },
  description: { marginTop: spacing.xs },
  more: { alignSelf: "flex-start", marginVertical: -spacing.sm },
});
