import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ToolRow } from "@/components/tool/tool-row";
import { SearchBox } from "@/components/ui/fields/search-box";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { NO_FILTER } from "@/domain/tool-search";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { useWhereabouts } from "@/hooks/use-company-view";
import { useToolSearch } from "@/hooks/use-tool-search";
import { spacing } from "@/theme";

import { CorrectedQuery } from "./corrected-query";

interface ToolPickerProps {
  isOffered: (tool: Tool) => boolean;
  /** Shown when no tool at all is offered. */
  emptyText: string;
  onPick: (tool: Tool) => void;
  /** Goes above the search box. */
  children?: ReactNode;
}

/** A searchable list of tools, for a sheet that does not scroll by itself. */
export function ToolPicker({
  isOffered,
  emptyText,
  onPick,
  children,
}: ToolPickerProps): ReactElement {
  const [text, setText] = useState("");
  const found = useToolSearch({ ...NO_FILTER, text });
  const whereabouts = useWhereabouts();

  // An imported tool may have no photo or code to tell it from its namesakes.
  function detailsOf(tool: Tool): string {
    const make = [tool.brand, tool.model].filter(Boolean).join(" ");
    return [toolNumberOf(tool), make, whereabouts(holderOf(tool))].filter(Boolean).join(" · ");
  }

  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        {children}
        <SearchBox label={t("Search tools")} value={text} onChangeText={setText} />
        <CorrectedQuery query={found.correctedQuery} />
      </View>
      <FlatList
        data={found.tools.filter(isOffered)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        renderItem={({ item }) => (
          <ToolRow tool={item} subtitle={detailsOf(item)} onPress={() => onPick(item)} />
        )}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {text.trim() ? t("No tools match. Try fewer words.") : emptyText}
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
