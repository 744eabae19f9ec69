import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { CorrectedQuery } from "@/components/search/corrected-query";
import { ToolRow } from "@/components/tool/tool-row";
import { SearchBox } from "@/components/ui/fields/search-box";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { mayAttachTo, type ScannedCode } from "@/domain/scanning/scanned-code";
import { NO_FILTER } from "@/domain/tool-search";
import type { Tool } from "@/domain/tools/tool";
import { useMe, useTool } from "@/hooks/use-company-view";
import { useToolSearch } from "@/hooks/use-tool-search";
import { spacing } from "@/theme";

import { AttachForm } from "./attach-form";
import { useAttachCode } from "./use-attach-code";

interface AttachSheetProps {
  /** Null hides the sheet. */
  code: ScannedCode | null;
  onAttached: (code: ScannedCode, tool: Tool) => void;
  onClose: () => void;
}

export function AttachSheet({ code, onAttached, onClose }: AttachSheetProps): ReactElement {
  const [toolId, setToolId] = useState<string | null>(null);
  const tool = useTool(toolId);
  const attach = useAttachCode((changed) => code && onAttached(code, changed));

  function backToTools(): void {
    setToolId(null);
    attach.clearProblem();
  }

  return (
    <Sheet
      visible={code !== null}
      title={tool ? t("Attach to {{name}}", { name: tool.name }) : t("Attach to which tool?")}
      scroll={tool !== undefined}
      loading={attach.isRunning}
      onClose={onClose}
      onClosed={backToTools}
    >
      {code && tool ? (
        <AttachForm code={code} tool={tool} attach={attach} onBack={backToTools} />
      ) : (
        <ChangeableTools onPick={setToolId} />
      )}
    </Sheet>
  );
}

function ChangeableTools({ onPick }: { onPick: (toolId: string) => void }): ReactElement {
  const me = useMe();
  const [text, setText] = useState("");
  const found = useToolSearch({ ...NO_FILTER, text });
  const tools = found.tools.filter((tool) => mayAttachTo(me, tool));

  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        <SearchBox label={t("Search tools")} value={text} onChangeText={setText} />
        <CorrectedQuery query={found.correctedQuery} />
        {!isAdmin(me) && (
          <Text variant="label" tone="muted">
            {t("These are the tools that you added. For another, ask an admin.")}
          </Text>
        )}
      </View>
      <FlatList
        data={tools}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        renderItem={({ item }) => <ToolRow tool={item} onPress={() => onPick(item.id)} />}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {t("No tools match. Try fewer words.")}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A set height keeps the search box still while the matches thin out.
  picker: { height: 480, flexShrink: 1, paddingBottom: spacing.md },
  search: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  rows: { paddingHorizontal: spacing.sm },
  empty: { padding: spacing.xxl },
});
