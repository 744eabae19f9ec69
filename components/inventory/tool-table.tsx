import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { nextSort, sortTools, type ToolSort } from "@/domain/tools/tool-sort";
import { useCompanyView } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { useTableColumns } from "./table-columns";
import { TableHead } from "./table-head";
import { TableRow } from "./table-row";
import type { ToolSelection } from "./use-tool-selection";

const ROWS_AT_A_TIME = 50;

interface ToolTableProps {
  tools: readonly Tool[];
  sort: ToolSort | null;
  onSort: (sort: ToolSort) => void;
  selection: ToolSelection;
}

/** Rows are added on request and never recycled, so the Tab key goes down them in order. */
export function ToolTable({ tools, sort, onSort, selection }: ToolTableProps): ReactElement {
  const columns = useTableColumns();
  const view = useCompanyView((whole) => whole);
  const now = useNow();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);

  const sorted = sort ? sortTools(tools, sort, view) : tools;
  const moreCount = Math.min(ROWS_AT_A_TIME, tools.length - rowCount);

  return (
    <Card padding="none" style={styles.card}>
      <View role="table" aria-label={t("Tools")}>
        <TableHead
          columns={columns}
          sort={sort}
          onSort={(column) => onSort(nextSort(sort, column))}
        />
        {sorted.slice(0, rowCount).map((tool) => (
          <TableRow
            key={tool.id}
            tool={tool}
            columns={columns}
            now={now}
            isPicked={selection.picked?.has(tool.id)}
            onPick={selection.change}
          />
        ))}
      </View>
      {moreCount > 0 && (
        <Button
          label={t("Show {{moreCount}} more", { moreCount })}
          variant="tinted"
          size="medium"
          onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Headings can't stay in view inside a card that clips its content.
  card: { overflow: "visible", paddingBottom: spacing.md },
  more: { margin: spacing.lg },
});
