import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { KeyboardScanner } from "@/components/scan/keyboard-scanner";
import { TypeCodeSheet } from "@/components/scan/type-code-sheet";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { centredColumn } from "@/components/ui/layout/screen-column";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { countTitleOf } from "@/domain/counts/saved-count";
import { t } from "@/domain/language/words";
import { soleMatchOf } from "@/domain/scanning/tray";
import { useAction } from "@/hooks/use-action";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { CountCamera } from "./count-camera";
import { CountGrid } from "./count-grid";
import type { CountState } from "./use-count";
import type { Ticking } from "./use-ticking";

interface CountingProps {
  count: CountState;
  ticking: Ticking;
  onFinish: () => Promise<void>;
  onDrop: () => Promise<void>;
}

export function Counting({ count, ticking, onFinish, onDrop }: CountingProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const lookUp = useCodeLookup();
  const { gutter } = useLayout();
  const title = countTitleOf(count.holder, useDirectory(), useMe().id);
  const [sheet, setSheet] = useState<"typing" | "leaving" | null>(null);
  const finish = useAction(onFinish);
  const drop = useAction(onDrop);

  const isPaused = sheet !== null || ticking.question !== null;
  const seen = count.seen.length;
  const total = seen + count.notSeen.length;

  function readTypedCode(text: string): void {
    const code = { text, source: "typed" } as const;
    setSheet(null);
    ticking.readCode(code);
    // Whoever stopped to type a code wants the answer now.
    if (!soleMatchOf(lookUp(text))) ticking.ask({ about: "code", code });
  }

  return (
    <Screen
      title={title}
      leading="close"
      onBack={() => (count.isStarted ? setSheet("leaving") : navigation.goBack())}
      body="list"
      width="detail"
      footer={
        <>
          <InlineError message={ticking.error ?? finish.problem?.message} />
          <Button label={t("Finish")} onPress={() => void finish.run()} />
        </>
      }
    >
      <View style={centredColumn("detail", gutter)}>
        {isFocused && !isPaused && <KeyboardScanner onCode={ticking.readCode} />}
        <CountCamera isPaused={isPaused} outcome={ticking.outcome} onCode={ticking.readCode} />
        <View style={[styles.progress, { paddingHorizontal: gutter }]}>
          <View style={styles.figures}>
            <Text variant="title">{t("{{seen}} of {{total}}", { seen, total })}</Text>
            <Chip label={t("Type a code")} icon="keyboard" onPress={() => setSheet("typing")} />
          </View>
          <ProgressBar value={seen} max={Math.max(total, 1)} tone="green" label={t("Tools seen")} />
        </View>
      </View>
      <CountGrid count={count} ticking={ticking} />
      <TypeCodeSheet
        visible={sheet === "typing"}
        submitLabel={t("Tick it off")}
        onSubmit={readTypedCode}
        onClose={() => setSheet(null)}
      />
      <Sheet
        visible={sheet === "leaving"}
        title={t("Leave this count?")}
        onClose={() => setSheet(null)}
        footer={
          <>
            <InlineError message={drop.problem?.message} />
            <Button label={t("Pause count")} onPress={() => navigation.goBack()} />
            <Button
              label={t("Drop count")}
              variant="dangerQuiet"
              size="medium"
              loading={drop.isRunning}
              onPress={() => void drop.run()}
            />
          </>
        }
      >
        <Text tone="soft">
          {t(
            "A paused count waits on this device. If you drop it, its ticks are deleted and nothing is sent.",
          )}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
