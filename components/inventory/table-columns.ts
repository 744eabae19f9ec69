import type { ViewStyle } from "react-native";

import type { SortColumn } from "@/domain/tools/tool-sort";

export interface TableColumn {
  name: SortColumn;
  title: string;
  size: ViewStyle;
}

export const TABLE_COLUMNS: readonly TableColumn[] = [
  { name: "name", title: "Tool", size: { flex: 2 } },
  { name: "number", title: "Number", size: { flex: 1.1 } },
  { name: "category", title: "Category", size: { flex: 1 } },
  { name: "holder", title: "Holder", size: { flex: 1.2 } },
  { name: "status", title: "Status", size: { width: 164 } },
  { name: "moved", title: "Moved", size: { width: 116 } },
];
