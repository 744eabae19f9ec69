import { type ReactElement, type ReactNode, use, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ScreenColumnContext } from "@/components/ui/layout/screen-column";
import { ScreenList } from "@/components/ui/layout/screen-list";
import type { Tool } from "@/domain/tools/tool";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { TILE_GAP, useGridColumns } from "./grid-layout";
import { ToolTile } from "./tool-tile";
import type { ToolSelection } from "./use-tool-selection";

/** The list lays out every tool that it is given, so it gets more only as the user scrolls. */
const FIRST_REACH = 120;

interface ToolGridProps {
  tools: readonly Tool[];
  selection: ToolSelection;
  header: ReactNode;
  /** Takes the place of the tiles. The header stays mounted, so its search box keeps the focus. */
  instead: ReactElement | null;
}

export function ToolGrid({ tools, selection, header, instead }: ToolGridProps): ReactElement {
  const column = use(ScreenColumnContext);
  const { gutter } = useLayout();
  const columns = useGridColumns();
  const [reach, setReach] = useState(FIRST_REACH);
  const { picked, change } = selection;

  function reachFurther(): void {
    if (tools.length > reach) setReach(reach * 2);
  }

  return (
    // Each tile brings half a gap on either side.
    <ScreenColumnContext value={{ ...column, paddingHorizontal: gutter - TILE_GAP / 2 }}>
      <ScreenList
        data={instead ? [] : tools.slice(0, reach)}
        numColumns={columns}
        keyExtractor={(tool) => tool.id}
        renderItem={({ item }) => (
          <ToolTile tool={item} isPicked={picked?.has(item.id)} onPick={change} />
        )}
        onEndReached={reachFurther}
        onEndReachedThreshold={2}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        ItemSeparatorComponent={null}
        ListHeaderComponent={<>{header}</>}
        ListHeaderComponentStyle={[styles.inset, styles.header]}
        ListEmptyComponent={<View style={styles.inset}>{instead}</View>}
      />
    </ScreenColumnContext>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: TILE_GAP / 2 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
