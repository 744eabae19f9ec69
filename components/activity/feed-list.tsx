import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenList } from "@/components/ui/layout/screen-list";
import { SectionLabel } from "@/components/ui/layout/section-label";
import { groupedByDay } from "@/domain/activity/days";
import { topTransferIdsOf } from "@/domain/activity/overtaken";
import { formatDay } from "@/domain/language/dates";
import { colors, radius, spacing } from "@/theme";

import { ActivityRow, type ActivityRowProps } from "./activity-row";
import { FeedEnd } from "./feed-end";
import type { FeedRows } from "./use-feed";

interface FeedListProps {
  feedRows: FeedRows;
  now: number;
  header?: ReactElement;
  /** Null when no filter is on. */
  onClearFilter: (() => void) | null;
}

export function FeedList({ feedRows, now, header, onClearFilter }: FeedListProps): ReactElement {
  const { feed, rows, loadOlder } = feedRows;
  const [openLoadIds, setOpenLoadIds] = useState<readonly string[]>([]);
  const topTransferIds = topTransferIdsOf(rows ?? []);

  function toggleLoad(id: string): void {
    setOpenLoadIds((ids) => (ids.includes(id) ? ids.filter((open) => open !== id) : [...ids, id]));
  }

  return (
    <ScreenList
      data={groupedByDay(rows ?? [], feed.clock, openLoadIds)}
      keyExtractor={({ row }) => row.id}
      getItemType={({ isPartOfLoad }) => (isPartOfLoad ? "part" : "row")}
      renderItem={({ item }) => (
        <DaySlice
          entry={item}
          now={now}
          topTransferIds={topTransferIds}
          isOpen={openLoadIds.includes(item.row.id)}
          onToggle={() => toggleLoad(item.row.id)}
        />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListFooterComponent={<FeedEnd {...feedRows} onClearFilter={onClearFilter} />}
      onEndReached={loadOlder.problem ? undefined : () => void loadOlder.run()}
    />
  );
}

/** The rows of one day join into one card. */
function DaySlice(props: ActivityRowProps): ReactElement {
  const { entry, now } = props;
  return (
    <View style={styles.slice}>
      {entry.startsDay && <SectionLabel>{formatDay(entry.listedAt, now)}</SectionLabel>}
      <View style={[styles.card, entry.startsDay && styles.first, entry.endsDay && styles.last]}>
        <ActivityRow {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { gap: spacing.sm },
  card: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
