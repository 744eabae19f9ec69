import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { FilterChips } from "./filter-chips";
import { ToolSearchBox } from "./tool-search-box";
import type { FilterControl } from "./use-inventory-filter";

type InventoryView = "grid" | "table";

interface InventoryFiltersProps extends FilterControl {
  view: InventoryView;
  onChangeView: (view: InventoryView) => void;
}

export function InventoryFilters({
  view,
  onChangeView,
  ...control
}: InventoryFiltersProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <View style={styles.search}>
          <ToolSearchBox {...control} />
        </View>
        {isWide && (
          <SegmentedTabs
            options={[
              { value: "grid", label: t("Grid") },
              { value: "table", label: t("Table") },
            ]}
            value={view}
            onChange={onChangeView}
            style={styles.views}
          />
        )}
      </View>
      <FilterChips {...control} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  search: { flex: 1 },
  views: { width: 180 },
});
