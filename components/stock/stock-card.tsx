import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import type { StockChangeType } from "@/domain/records/kinds/stock-change";
import { isLowStock, needsRecount, type Stock, unitOf } from "@/domain/stock/stock";
import type { Tool } from "@/domain/tools/tool";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { StockForm } from "./stock-form";

const QUESTIONS: Record<StockChangeType, () => string> = {
  used: () => t("How much was used?"),
  restocked: () => t("How much came in?"),
  recounted: () => t("How much is there now?"),
};

function hintOf({ comesBack, reorderLevel }: Stock): string {
  if (comesBack && reorderLevel === 0) return t("Comes back");
  return t("Reorder at {{reorderLevel}}", { reorderLevel });
}

export function StockCard({ tool, stock }: { tool: Tool; stock: Stock }): ReactElement {
  const { isCompact } = useLayout();
  const [asked, setAsked] = useState<StockChangeType | null>(null);
  const close = (): void => setAsked(null);
  const isInUse = tool.status !== "retired";
  const isShort = isInUse && needsRecount(stock);

  return (
    <Card padding="tight" style={styles.card}>
      <View style={styles.row}>
        <Text variant="hero" style={styles.words}>
          {formatNumber(stock.amount)}
          <Text variant="heading" tone="soft">{` ${unitOf(stock)}`}</Text>
        </Text>
        {isShort && <Pill label={t("Needs a recount")} tone="red" />}
        {isInUse && !isShort && isLowStock(stock) && <Pill label={t("Low stock")} tone="amber" />}
      </View>
      <View style={styles.hint}>
        <Text variant="label" tone="muted" style={styles.words}>
          {isShort ? t("More was taken or used than was on record.") : hintOf(stock)}
        </Text>
        {isInUse && (
          <Button
            label={t("Recount")}
            variant="link"
            size="medium"
            onPress={() => setAsked("recounted")}
            style={styles.recount}
          />
        )}
      </View>
      {isInUse && (
        <ButtonRow>
          {!stock.comesBack && (
            <Button
              label={t("Used", { context: "button" })}
              icon={isCompact ? undefined : "remove"}
              variant="tinted"
              size="medium"
              onPress={() => setAsked("used")}
            />
          )}
          <Button
            label={t("Restocked", { context: "button" })}
            icon={isCompact ? undefined : "add"}
            variant="tinted"
            size="medium"
            onPress={() => setAsked("restocked")}
          />
        </ButtonRow>
      )}
      <Sheet visible={asked !== null} title={asked ? QUESTIONS[asked]() : ""} onClose={close}>
        {asked && (
          <StockForm key={asked} tool={tool} unit={stock.unit} type={asked} onSaved={close} />
        )}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  hint: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  recount: {
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
