import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { ToolStatusPill } from "@/components/tool/tool-status-pill";
import { CheckMark } from "@/components/ui/check-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatDay } from "@/domain/dates";
import { describeStock } from "@/domain/stock/stock";
import { coverKeyOf } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import type { SortColumn } from "@/domain/tools/tool-sort";
import { useCompanyView } from "@/hooks/use-company-view";
import { colors, radius, spacing, touch } from "@/theme";

import { HolderLine } from "./holder-line";
import { TABLE_COLUMNS } from "./table-columns";
import { type PickableTool, useToolPress } from "./use-tool-press";

export function TableRow({ now, ...pickable }: PickableTool & { now: number }): ReactElement {
  const { tool } = pickable;
  const category = useCompanyView((view) => view.categories.get(tool.categoryId ?? "")?.name);
  const cells: Record<SortColumn, ReactNode> = {
    name: <NameCell {...pickable} />,
    number: <Plain text={toolNumberOf(tool)} />,
    category: <Plain text={category} />,
    holder: <HolderLine tool={tool} />,
    status: <ToolStatusPill tool={tool} />,
    moved: <Plain text={tool.lastTransfer && formatDay(tool.lastTransfer.orderedAt, now)} />,
  };

  return (
    <View role="row" style={styles.row}>
      {TABLE_COLUMNS.map(({ name, size }) => (
        <View key={name} role="cell" style={[styles.cell, size]}>
          {cells[name]}
        </View>
      ))}
    </View>
  );
}

function NameCell(props: PickableTool): ReactElement {
  const { tool, isPicked } = props;
  const press = useToolPress(props);
  const make = [tool.brand, tool.model].filter(Boolean).join(" ");
  const detail = tool.stock ? describeStock(tool.stock) : make;
  return (
    <Touchable {...press} pressedScale={0.99} style={styles.name}>
      {isPicked !== undefined && <CheckMark checked={isPicked} />}
      <Photo photoKey={coverKeyOf(tool)} size={touch.target} />
      <View style={styles.words}>
        <Text variant="strong" tone="brand" numberOfLines={1}>
          {tool.name}
        </Text>
        {detail !== "" && <Plain text={detail} />}
      </View>
    </Touchable>
  );
}

function Plain({ text }: { text: string | null | undefined }): ReactElement {
  return (
    <Text variant="label" tone="muted" numberOfLines={2}>
      {text ?? "–"}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: { padding: spacing.sm },
  name: { flexDirection: "row", alignItems: "center", gap: spacing.md, borderRadius: radius.input },
  words: { flex: 1 },
});
