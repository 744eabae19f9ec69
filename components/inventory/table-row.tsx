import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useToolLink } from "@/components/navigation/use-tool-link";
import { Photo } from "@/components/photos/photo";
import { ToolStatusPill } from "@/components/tool/tool-status-pill";
import { useBorrowedPhoto } from "@/components/tool/use-borrowed-photo";
import { CheckMark } from "@/components/ui/check-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatDay } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { describeStock } from "@/domain/stock/stock";
import { coverKeyOf } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import type { SortColumn } from "@/domain/tools/tool-sort";
import { useCompanyView } from "@/hooks/use-company-view";
import { colors, spacing, touch } from "@/theme";

import { HolderLine } from "./holder-line";
import type { TableColumn } from "./table-columns";
import { type PickableTool, useToolPress } from "./use-tool-press";

interface TableRowProps extends PickableTool {
  columns: readonly TableColumn[];
  now: number;
}

export function TableRow({ columns, now, ...pickable }: TableRowProps): ReactElement {
  const { tool } = pickable;
  const [isHovered, setHovered] = useState(false);
  const category = useCompanyView((view) => view.categories.get(tool.categoryId ?? "")?.name);
  const cells: Record<SortColumn, ReactNode> = {
    name: (
      <>
        <ToolName {...pickable} />
        <RowControl {...pickable} onHover={setHovered} />
      </>
    ),
    number: <Plain text={toolNumberOf(tool)} />,
    category: <Plain text={category} />,
    holder: <HolderLine tool={tool} lines={3} />,
    status: <ToolStatusPill tool={tool} />,
    moved: <Plain text={tool.lastTransfer && formatDay(tool.lastTransfer.orderedAt, now)} />,
  };

  return (
    <View role="row" style={[styles.row, isHovered && styles.hovered]}>
      {columns.map(({ name, size }) => (
        <View
          key={name}
          role="cell"
          style={[styles.cell, name === "name" && styles.nameCell, size]}
        >
          {cells[name]}
        </View>
      ))}
    </View>
  );
}

interface RowControlProps extends PickableTool {
  onHover: (isHovered: boolean) => void;
}

/** Covers the whole row. It is a link to the tool, or a checkbox while tools are being picked. */
function RowControl({ onHover, ...pickable }: RowControlProps): ReactElement {
  const { tool, isPicked } = pickable;
  const { onPress, ...press } = useToolPress(pickable);
  const link = useToolLink(tool.id);
  return (
    <Touchable
      {...press}
      {...(isPicked === undefined ? { link } : { onPress })}
      aria-label={tool.name}
      pressedScale={1}
      onHoverIn={() => onHover(true)}
      onHoverOut={() => onHover(false)}
      style={[StyleSheet.absoluteFill, styles.control]}
    />
  );
}

function ToolName({ tool, isPicked }: PickableTool): ReactElement {
  const borrowedKey = useBorrowedPhoto(tool);
  const make = [tool.brand, tool.model].filter(Boolean).join(" ");
  const detail = tool.stock ? describeStock(tool.stock) : make;
  return (
    <View style={styles.name}>
      {isPicked !== undefined && <CheckMark checked={isPicked} />}
      <Photo
        photoKey={borrowedKey ?? coverKeyOf(tool)}
        isFaded={!!borrowedKey}
        size={touch.target}
      />
      <View style={styles.words}>
        <Text variant="strong" tone="brand">
          {tool.name}
        </Text>
        {detail !== "" && <Plain text={detail} />}
        {!!borrowedKey && <Plain text={t("Photo of the same model")} />}
      </View>
    </View>
  );
}

function Plain({ text }: { text: string | null | undefined }): ReactElement {
  return (
    <Text variant="label" tone="muted" numberOfLines={3}>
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
  hovered: { backgroundColor: colors.page },
  cell: { padding: spacing.sm },
  // Being static lets the control inside it fill the row, and not just this cell.
  nameCell: { position: "static", zIndex: 1 },
  control: { zIndex: 1, outlineOffset: -2 },
  name: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
});
