import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { HistoryEnd } from "@/components/history/history-end";
import { SyncBanner } from "@/components/sync/sync-banner";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { MovementCard } from "./movement-card";
import { useHolderHistory } from "./use-holder-history";

export function HolderHistory({ holderId }: { holderId: string }): ReactElement {
  const { movements, extent, showOlder } = useHolderHistory(holderId);
  const now = useNow();
  return (
    <ScreenList
      data={movements}
      keyExtractor={({ transfer }) => transfer.id}
      renderItem={({ item }) => <MovementCard movement={item} now={now} />}
      ListHeaderComponent={<SyncBanner />}
      ListFooterComponent={
        <HistoryEnd
          kind="holder"
          extent={extent}
          isEmpty={movements.length === 0}
          onShowOlder={showOlder}
        />
      }
      ListFooterComponentStyle={styles.end}
    />
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: spacing.md },
});
