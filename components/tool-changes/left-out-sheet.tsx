import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet, type SheetProps } from "@/components/ui/sheets/sheet";
import { t } from "@/domain/language/words";
import { LEFT_OUT_REASONS, type LeftOut } from "@/domain/tools/tool-change";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { useTool } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

interface LeftOutSheetProps extends Pick<SheetProps, "visible" | "onClose" | "onClosed"> {
  leftOut: readonly LeftOut[];
}

export function LeftOutSheet({ leftOut, ...sheet }: LeftOutSheetProps): ReactElement {
  return (
    <Sheet
      {...sheet}
      title={t("{{count}} tools were left out", {
        count: leftOut.length,
        defaultValue_one: "{{count}} tool was left out",
      })}
      scroll={false}
      footer={<Button label={t("Done")} onPress={sheet.onClose} />}
    >
      <FlatList
        data={leftOut}
        keyExtractor={({ toolId }) => toolId}
        renderItem={({ item }) => <LeftOutRow {...item} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

function LeftOutRow({ toolId, reason }: LeftOut): ReactElement {
  const tool = useTool(toolId);
  return (
    <ListRow
      title={tool?.name ?? t("A tool")}
      subtitle={LEFT_OUT_REASONS[reason]()}
      value={(tool && toolNumberOf(tool)) ?? undefined}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm },
});
