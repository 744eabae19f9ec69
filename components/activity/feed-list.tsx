import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenList } from "@/components/ui/layout/screen-list";
import { SectionLabel } from "@/components/ui/layout/section-label";
import { groupedByDay } from "@/domain/activity/days";
import { topTransfersOf } from "@/domain/activity/overtaken";
import { formatDay } from "@/domain/dates";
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
  const topTransfers = topTransfersOf(rows ?? []);
  return (
    <ScreenList
      data={groupedByDay(rows ?? [], feed.clock)}
      keyExtractor={({ row }) => row.id}
      renderItem={({ item }) => (
        <DaySlice entry={item} now={now} isTopTransfer={topTransfers.has(item.row)} />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListFooterComponent={<FeedEnd {...feedRows} onClearFilter={onClearFilter} />}
      onEndReached={loadOlder.problem ? undefined : () => void loadOlder.run()}
    />
  );
}

/** The rows of one day join into one card. */
function DaySlice({ entry, now, isTopTransfer }: ActivityRowProps): ReactElement {
  return (
    <View style={styles.slice}>
      {entry.startsDay && <SectionLabel>{formatDay(entry.listedAt, now)}</SectionLabel>}
      <View style={[styles.card, entry.startsDay && styles.first, entry.endsDay && styles.last]}>
        <ActivityRow entry={entry} now={now} isTopTransfer={isTopTransfer} />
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
