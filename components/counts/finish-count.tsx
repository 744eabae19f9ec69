import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { FormDraft } from "@/components/drafts/use-draft";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import type { Mends } from "@/domain/counts/count-items";
import { holderName } from "@/domain/holders/holder";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useBackButton } from "@/hooks/use-back-button";
import { useDirectory } from "@/hooks/use-company-view";
import { colors, TIGHT_FONT_SCALE, type Tone, tones } from "@/theme";

import { AmountRow } from "./amount-row";
import { ExtraTools, FoundTools, NotSeenTools, UnknownCodes } from "./differences";
import { ToolSection } from "./tool-section";
import { type CountState, useCountWork } from "./use-count";
import type { Ticking } from "./use-ticking";

interface FinishCountProps {
  count: CountState;
  ticking: Ticking;
  form: UseFormReturn<Mends>;
  draft: FormDraft;
  onKeepCounting: () => void;
}

export function FinishCount({
  count: liveCount,
  ticking,
  form,
  draft,
  onKeepCounting,
}: FinishCountProps): ReactElement {
  const navigation = useNavigation();
  const directory = useDirectory();
  const work = useCountWork();
  const toast = useToast();
  // A save ends the count at once, and the closing screen must not rearrange itself for that.
  const [countAtSave, setCountAtSave] = useState<CountState | null>(null);

  const save = useAction(async () => {
    setCountAtSave(liveCount);
    await work.save(liveCount.holder, form.getValues());
    await draft.drop();
    toast(t("Count saved"));
    if (navigation.isFocused()) navigation.goBack();
  });
  const isSaving = countAtSave !== null && save.problem === null;
  const count = isSaving ? countAtSave : liveCount;
  useBackButton(isSaving ? null : onKeepCounting);

  return (
    <Screen
      title={holderName(count.holder, directory)}
      leading={isSaving ? "none" : "back"}
      onBack={onKeepCounting}
      footer={
        <>
          <InlineError message={save.problem?.message ?? ticking.error} />
          <ButtonRow shares="byLabel">
            <Button
              label={t("Keep counting")}
              variant="neutral"
              disabled={isSaving}
              onPress={onKeepCounting}
            />
            <Button
              label={t("Save count")}
              loading={isSaving}
              disabled={draft.isAddingPhoto}
              onPress={() => void save.run()}
            />
          </ButtonRow>
        </>
      }
    >
      <Card style={styles.totals}>
        <Total label={t("Seen", { context: "several" })} value={count.seen.length} tone="green" />
        <Total label={t("Not seen")} value={count.notSeen.length} tone="red" />
        <Total label={t("Extra")} value={count.extra.length} tone="amber" />
      </Card>
      <NotSeenTools count={count} control={form.control} />
      <ExtraTools count={count} control={form.control} draft={draft} />
      <ToolSection
        label={t("Amounts")}
        tools={[...new Set([...count.expectedAmounts, ...count.seen.filter(({ stock }) => stock)])]}
        renderTool={(tool) => <AmountRow tool={tool} count={count} ticking={ticking} />}
      />
      <FoundTools count={count} />
      <UnknownCodes count={count} ticking={ticking} />
    </Screen>
  );
}

interface TotalProps {
  label: string;
  value: number;
  tone: Tone;
}

function Total({ label, value, tone }: TotalProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(value)}`}
      style={styles.total}
    >
      <Text
        variant="hero"
        color={value > 0 ? tones[tone].text : colors.textMuted}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {formatNumber(value)}
      </Text>
      <Text variant="label" tone="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row" },
  total: { flex: 1, alignItems: "center" },
});
