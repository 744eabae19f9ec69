import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { PassFail } from "@/components/service/pass-fail";
import { ToolRow } from "@/components/tool/tool-row";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import type { Round } from "@/domain/due/inspection-round";
import { t } from "@/domain/language/words";
import { toolTitleOf } from "@/domain/to-do/kinds/row-kind";
import { brokenReportOf, missingReportOf } from "@/domain/tools/problems";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { useWhereabouts } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

/** With less room than this for the photo and words, Pass and Fail go under them. */
const LEAST_TOOL_WIDTH = 200;

interface InspectRowProps {
  control: Control<Round>;
  tool: Tool;
  /** Null for work that can't be failed. */
  isFailed: boolean | null;
  onChange: (isFailed: boolean) => void;
  onOpen: () => void;
}

function cautionOf(tool: Tool): string | null {
  if (missingReportOf(tool)) return t("It was reported missing. Saving marks it found.");
  return brokenReportOf(tool) ? t("It stays Broken until it is marked Fixed.") : null;
}

export function InspectRow({
  control,
  tool,
  isFailed,
  onChange,
  onOpen,
}: InspectRowProps): ReactElement {
  const [comments, photos] = useWatch({ control, name: ["comments", "photos"] });
  const whereabouts = useWhereabouts();
  const hasRemarks = Boolean(comments[tool.id] || photos[tool.id]?.length);
  const caution = isFailed ? null : cautionOf(tool);
  return (
    <Card padding="none">
      <View style={styles.line}>
        <View style={styles.tool}>
          <ToolRow
            tool={tool}
            subtitle={[toolNumberOf(tool), whereabouts(holderOf(tool))].filter(Boolean).join("\n")}
            chevron={isFailed === null}
            onPress={onOpen}
          />
        </View>
        {isFailed !== null && (
          <View style={styles.result}>
            <PassFail label={toolTitleOf(tool)} isFailed={isFailed} onChange={onChange} />
          </View>
        )}
      </View>
      {isFailed && (
        <View style={styles.notice}>
          <Banner
            tone="red"
            icon="report"
            text={t("It will be marked Broken.")}
            actionLabel={hasRemarks ? t("Change photo or comment") : t("Add photo or comment")}
            onPress={onOpen}
          />
        </View>
      )}
      {caution !== null && (
        <View style={styles.notice}>
          <Banner tone="amber" icon="warning-amber" text={caution} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  // Side by side, the tool takes the spare width. On a line of its own, the result does.
  tool: { flexGrow: 100, flexShrink: 1, flexBasis: LEAST_TOOL_WIDTH },
  result: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
