import { type ReactElement, use, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { ScreenColumnContext } from "@/components/ui/layout/screen-column";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { Text } from "@/components/ui/text";
import type { Tally } from "@/domain/counts/open-count";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { AmountRow } from "./amount-row";
import { COUNT_TILE_GAP, CountTile } from "./count-tile";
import type { CountState } from "./use-count";
import type { Ticking } from "./use-ticking";

/** The list lays out every tool that it is given, at every scan. So it gets more only as the user scrolls. */
const FIRST_REACH = 30;

type Tab = keyof Tally;

/** Amounts stay on the first tab, so that a row doesn't leave at the first tap on − or +. */
function toolsOn(tab: Tab, count: CountState): Tool[] {
  if (tab !== "notSeen") return [...count[tab]].reverse();
  return count.notSeen.filter(({ stock }) => !stock).concat(count.expectedAmounts);
}

function emptyTextOf(tab: Tab, { seen }: CountState): string {
  if (tab === "seen") return t("Scan a tool, or tap its photo, to tick it off.");
  if (tab === "extra")
    return t("A tool that is listed somewhere else shows here when you scan it.");
  return seen.length > 0
    ? t("Everything has been seen.")
    : t("No tools are listed here. Scan any that you find.");
}

interface CountGridProps {
  count: CountState;
  ticking: Ticking;
}

export function CountGrid({ count, ticking }: CountGridProps): ReactElement {
  const column = use(ScreenColumnContext);
  const { gutter, isTablet } = useLayout();
  const [tab, setTab] = useState<Tab>("notSeen");
  const [reach, setReach] = useState(FIRST_REACH);
  const columns = isTablet ? 5 : 3;
  const tools = toolsOn(tab, count);

  function reachFurther(): void {
    if (tools.length > reach) setReach(reach * 2);
  }

  function renderTool(tool: Tool): ReactElement {
    if (tool.stock) {
      return (
        <Card padding="none" style={styles.amount}>
          <AmountRow key={tool.id} tool={tool} count={count} ticking={ticking} />
        </Card>
      );
    }
    const isTicked = count.ticks.has(tool.id);
    return (
      <CountTile
        tool={tool}
        isTicked={isTicked}
        onPress={isTicked ? ticking.untick : ticking.tick}
      />
    );
  }

  return (
    // Each tile brings half a gap on either side.
    <ScreenColumnContext
      value={{ ...column, paddingTop: 0, paddingHorizontal: gutter - COUNT_TILE_GAP / 2 }}
    >
      <ScreenList
        data={tools.slice(0, reach)}
        numColumns={columns}
        keyExtractor={(tool) => tool.id}
        getItemType={(tool) => (tool.stock ? "amount" : "tile")}
        overrideItemLayout={(layout, tool) => {
          layout.span = tool.stock ? columns : 1;
        }}
        renderItem={({ item }) => renderTool(item)}
        onEndReached={reachFurther}
        // A tap must not take the focus from the field that a USB scanner types into.
        keyboardShouldPersistTaps="always"
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <SegmentedTabs
            options={[
              {
                value: "notSeen",
                label: t("Not seen · {{number}}", { number: count.notSeen.length }),
              },
              { value: "seen", label: t("Seen · {{number}}", { number: count.seen.length }) },
              { value: "extra", label: t("Extra · {{number}}", { number: count.extra.length }) },
            ]}
            value={tab}
            onChange={setTab}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {emptyTextOf(tab, count)}
          </Text>
        }
      />
    </ScreenColumnContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: COUNT_TILE_GAP / 2, paddingBottom: spacing.md },
  amount: { marginHorizontal: COUNT_TILE_GAP / 2, marginBottom: COUNT_TILE_GAP },
  empty: { padding: spacing.xxl },
});
