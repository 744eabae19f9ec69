import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { RowContent } from "@/components/ui/row-content";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { Sheet } from "@/components/ui/sheets/sheet";
import { t } from "@/domain/language/words";
import { type CheckResult, checkResultSchema } from "@/domain/records/kinds/check";
import { toolTitleOf } from "@/domain/to-do/kinds/row-kind";
import type { HandedTool } from "@/domain/tools/receipt";
import { coverKeyOf } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { spacing } from "@/theme";

import { useAnswer } from "./use-answer";

const ANSWER_LABELS: Record<CheckResult, () => string> = {
  here: () => t("Got it", { context: "received" }),
  broken: () => t("Broken"),
  not_here: () => t("Never got it"),
};

interface NotQuiteSheetProps {
  visible: boolean;
  tools: readonly HandedTool[];
  onClose: () => void;
}

/** Marks single tools of a load as broken or never received, and confirms the rest. */
export function NotQuiteSheet({ visible, tools, onClose }: NotQuiteSheetProps): ReactElement {
  const answer = useAnswer();
  const [marks, setMarks] = useState<Record<string, CheckResult>>({});
  const answers = tools.map((tool) => ({ tool, result: marks[tool.id] ?? "here" }));
  const options = checkResultSchema.options.map((value) => ({
    value,
    label: ANSWER_LABELS[value](),
  }));

  return (
    <Sheet
      visible={visible}
      title={t("What is not right?")}
      loading={answer.isRunning}
      onClose={onClose}
      footer={
        <>
          <InlineError message={answer.problem?.message} />
          <Button
            label={t("Save answer")}
            loading={answer.isRunning}
            onPress={() => void answer.run(answers)}
          />
        </>
      }
    >
      {answers.map(({ tool, result }) => (
        <View key={tool.id} role="group" aria-label={toolTitleOf(tool)} style={styles.tool}>
          <View style={styles.name}>
            <RowContent
              leading={<Photo photoKey={coverKeyOf(tool)} size={44} />}
              title={tool.name}
              subtitle={toolNumberOf(tool)}
            />
          </View>
          <SegmentedTabs
            options={options}
            value={result}
            onChange={(mark) => setMarks({ ...marks, [tool.id]: mark })}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tool: { gap: spacing.sm },
  name: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
