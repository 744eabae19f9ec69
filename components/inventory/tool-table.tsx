import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import type { Tool } from "@/domain/tools/tool";
import { nextSort, sortTools, type ToolSort } from "@/domain/tools/tool-sort";
import { useCompanyView, useDirectory } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { TableHead } from "./table-head";
import { TableRow } from "./table-row";
import type { ToolSelection } from "./use-tool-selection";

const ROWS_AT_A_TIME = 50;

interface ToolTableProps {
  tools: readonly Tool[];
  selection: ToolSelection;
}

/** Rows are added on request and never recycled, so the Tab key goes down them in order. */
export function ToolTable({ tools, selection }: ToolTableProps): ReactElement {
  const categories = useCompanyView((view) => view.categories);
  const directory = useDirectory();
  const now = useNow();
  const [sort, setSort] = useState<ToolSort | null>(null);
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);

  const sorted = sort ? sortTools(tools, sort, { ...directory, categories }) : tools;
  const moreCount = Math.min(ROWS_AT_A_TIME, tools.length - rowCount);

  return (
    <Card padding="none">
      <View role="table" aria-label="Tools">
        <TableHead sort={sort} onSort={(column) => setSort(nextSort(sort, column))} />
        {sorted.slice(0, rowCount).map((tool) => (
          <TableRow
            key={tool.id}
            tool={tool}
            now={now}
            isPicked={selection.picked?.has(tool.id)}
            onPick={selection.change}
          />
        ))}
      </View>
      {moreCount > 0 && (
        <Button
          label={`Show ${moreCount} more`}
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
  more: { margin: spacing.lg },
});
