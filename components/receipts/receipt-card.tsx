import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { describeRow, type ToDoRow } from "@/domain/to-do/to-do";
import { useLayout } from "@/hooks/use-layout";
import { useToDoContext } from "@/hooks/use-to-do";
import { spacing } from "@/theme";

import { HandOverPhotos } from "./hand-over-photos";
import { NotQuiteSheet } from "./not-quite-sheet";
import { useAnswer } from "./use-answer";

/** Asks the receiver of a load whether it all arrived. */
export function ReceiptCard({ row }: { row: ToDoRow<"receipt"> }): ReactElement {
  const { tools } = row;
  const { title, detail } = describeRow(row, useToDoContext());
  const { isCompact } = useLayout();
  const answer = useAnswer();
  const [isMarking, setMarking] = useState(false);

  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="label" tone="muted">
          {detail}
        </Text>
      </View>
      <HandOverPhotos tools={tools} />
      <InlineError message={answer.problem?.message} />
      <ButtonRow>
        <Button label={t("Not quite")} variant="neutral" onPress={() => setMarking(true)} />
        <Button
          label={tools.length === 1 ? t("Got it", { context: "received" }) : t("Got them")}
          icon={isCompact ? undefined : "check"}
          loading={answer.isRunning}
          onPress={() => void answer.run(tools.map((tool) => ({ tool, result: "here" })))}
        />
      </ButtonRow>
      <NotQuiteSheet visible={isMarking} tools={tools} onClose={() => setMarking(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
