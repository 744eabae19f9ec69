import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { Stepper } from "@/components/ui/fields/stepper";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { type Directory, type Holder, holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { Portion } from "@/domain/records/kinds/transfer";
import { amountAt } from "@/domain/stock/amounts";
import type { Portions } from "@/domain/stock/portions";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { spacing, tones } from "@/theme";

import { AmountHolderSheet } from "./amount-holder-sheet";

interface PortionsCardProps {
  /** Counted items only. */
  tools: readonly Tool[];
  portions: Portions;
  onChange: (toolId: string, change: Partial<Portion>) => void;
}

/** The counted items of a transfer, each with how many go and where they come from. */
export function PortionsCard({ tools, portions, onChange }: PortionsCardProps): ReactElement {
  const [askedId, setAskedId] = useState<string | null>(null);
  const [isAsking, setAsking] = useState(false);
  const rows = tools.flatMap((tool) => {
    const portion = portions[tool.id];
    return portion ? { tool, portion } : [];
  });
  const asked = rows.find(({ tool }) => tool.id === askedId);

  function askOrigin(toolId: string): void {
    setAskedId(toolId);
    setAsking(true);
  }

  return (
    <>
      <RowGroup>
        {rows.map(({ tool, portion }) => (
          <PortionRow
            key={tool.id}
            tool={tool}
            portion={portion}
            onAskOrigin={() => askOrigin(tool.id)}
            onChangeAmount={(amount) => onChange(tool.id, { amount })}
          />
        ))}
      </RowGroup>
      {asked && (
        <AmountHolderSheet
          visible={isAsking}
          title={t("Where does it come from?")}
          tool={asked.tool}
          value={asked.portion.from}
          onSelect={(from) => onChange(asked.tool.id, { from })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function describeOrigin(from: Holder, amount: number, directory: Directory, myId: string): string {
  if (from.type === "none") return t("From unassigned stock, which has {{amount}}", { amount });
  if (from.id === myId) return t("From you. You have {{amount}}", { amount });
  const name = holderName(from, directory);
  return from.type === "project"
    ? t("From {{name}}, which has {{amount}}", { name, amount })
    : t("From {{name}}, who has {{amount}}", { name, amount });
}

interface PortionRowProps {
  tool: Tool;
  portion: Portion;
  onAskOrigin: () => void;
  onChangeAmount: (amount: number) => void;
}

function PortionRow({ tool, portion, onAskOrigin, onChangeAmount }: PortionRowProps): ReactElement {
  const onRecord = amountAt(tool, portion.from);
  const origin = describeOrigin(portion.from, onRecord, useDirectory(), useMe().id);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${tool.name}. ${origin}`}
        accessibilityHint={t("Changes where it comes from")}
        pressedScale={0.985}
        onPress={onAskOrigin}
        style={styles.item}
      >
        <Photo photoKey={coverKeyOf(tool)} size={48} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {tool.name}
          </Text>
          <Text variant="label" weight="medium" tone="brand">
            {origin}
          </Text>
        </View>
      </Touchable>
      <Stepper name={tool.name} value={portion.amount} onChange={onChangeAmount} />
      {portion.amount === 0 && (
        <Text variant="label" tone="muted" style={styles.note}>
          {t("It stays where it is.")}
        </Text>
      )}
      {portion.amount > Math.max(onRecord, 0) && (
        <Text
          variant="label"
          color={tones.amber.text}
          accessibilityLiveRegion="polite"
          style={styles.note}
        >
          {t("That is more than is on record, so it will need a recount.")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the stepper wraps to a line of its own.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
    padding: spacing.md,
  },
  item: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  words: { flex: 1 },
  note: { width: "100%" },
});
