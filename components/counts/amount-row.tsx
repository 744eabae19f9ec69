import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/ui/pill";
import { Stepper } from "@/components/ui/fields/stepper";
import { t } from "@/domain/language/words";
import { amountAt } from "@/domain/stock/amounts";
import { describeStock, roundAmount } from "@/domain/stock/stock";
import type { Tool } from "@/domain/tools/tool";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { ToolCheckbox } from "./tool-checkbox";
import type { CountState } from "./use-count";
import type { Ticking } from "./use-ticking";

interface AmountRowProps {
  tool: Tool;
  count: CountState;
  ticking: Ticking;
}

/** Asks how many there are. The box says that the amount shown is right, and any change ticks it too. */
export function AmountRow({ tool, count, ticking }: AmountRowProps): ReactElement | null {
  const { isTablet } = useLayout();
  const ticked = count.ticks.get(tool.id)?.amount;
  // Taps can come faster than they are written.
  const [unwritten, setUnwritten] = useState<number | null>(null);
  if (unwritten !== null && unwritten === ticked?.counted) setUnwritten(null);
  if (!tool.stock) return null;

  const expected = ticked?.expected ?? amountAt(tool, count.holder);
  const counted = unwritten ?? ticked?.counted ?? Math.max(expected, 0);

  function change(amount: number): void {
    setUnwritten(amount);
    ticking.tick(tool, amount);
  }

  return (
    <View style={isTablet && styles.oneLine}>
      <View style={isTablet && styles.fill}>
        <ToolCheckbox
          tool={tool}
          subtitle={t("Expected: {{amount}}", {
            amount: describeStock({ amount: expected, unit: tool.stock.unit }),
          })}
          checked={!!ticked}
          onPress={() => (ticked ? ticking.untick(tool) : change(counted))}
        />
      </View>
      <View style={[styles.answer, isTablet && styles.answerBeside]}>
        <View>{ticked && <GapPill gap={roundAmount(counted - expected)} />}</View>
        <Stepper name={tool.name} value={counted} onChange={change} />
      </View>
    </View>
  );
}

function GapPill({ gap }: { gap: number }): ReactElement {
  if (gap === 0) return <Pill tone="green" label={t("As expected")} />;
  const label = gap < 0 ? t("{{gap}} short", { gap: -gap }) : t("{{gap}} over", { gap });
  return <Pill tone="amber" label={label} />;
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  oneLine: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  answerBeside: { minWidth: 280, paddingTop: spacing.md },
});
