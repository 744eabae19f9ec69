import type { ViewStyle } from "react-native";

import { t } from "@/domain/language/words";
import type { SortColumn } from "@/domain/tools/tool-sort";
import { useLayout } from "@/hooks/use-layout";

const WINDOW_WIDTH_FOR_CATEGORY = 1200;

export interface TableColumn {
  name: SortColumn;
  title: () => string;
  size: ViewStyle;
}

const COLUMNS: readonly TableColumn[] = [
  { name: "name", title: () => t("Tool"), size: { flex: 2.2 } },
  { name: "number", title: () => t("Number"), size: { width: 104 } },
  { name: "category", title: () => t("Category"), size: { flex: 1 } },
  { name: "holder", title: () => t("Holder"), size: { flex: 1.1 } },
  { name: "status", title: () => t("Status"), size: { width: 164 } },
  { name: "moved", title: () => t("Moved"), size: { width: 100 } },
];

/** A narrow window leaves out Category, to keep room for the tools' names. */
export function useTableColumns(): readonly TableColumn[] {
  const hasRoom = useLayout().width >= WINDOW_WIDTH_FOR_CATEGORY;
  return hasRoom ? COLUMNS : COLUMNS.filter(({ name }) => name !== "category");
}
