import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import type { TabParams } from "@/app/routes";
import { ActivityHero } from "@/components/activity/activity-hero";
import { FeedFilters } from "@/components/activity/feed-filters";
import { FeedList } from "@/components/activity/feed-list";
import { OfficeDesk } from "@/components/activity/office-desk";
import { useFeed } from "@/components/activity/use-feed";
import { SyncBanner } from "@/components/sync/sync-banner";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/layout/screen";
import { useShareFile } from "@/components/ui/use-share-file";
import { feedFilterSchema } from "@/domain/activity/filter";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { useNow } from "@/hooks/use-now";

export function ActivityScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, "Activity">): ReactElement {
  const { isWide } = useLayout();
  const now = useNow();
  const filter = feedFilterSchema.parse(route.params ?? {});
  const feedRows = useFeed(filter, now);
  const exportCsv = useShareFile("csv", "activity", feedRows.toCsv);

  const filters = <FeedFilters filter={filter} now={now} onChange={navigation.replaceParams} />;
  const isFiltered = Object.values(filter).some(Boolean);
  const list = {
    feedRows,
    now,
    onClearFilter: isFiltered ? () => navigation.replaceParams({}) : null,
  };

  if (isWide) {
    return (
      <OfficeDesk now={now} filters={filters} exportCsv={exportCsv}>
        <FeedList {...list} />
      </OfficeDesk>
    );
  }

  const exportButton = (
    <IconButton
      icon="file-download"
      label={t("Export CSV")}
      variant="onHero"
      loading={exportCsv.isRunning}
      onPress={() => void exportCsv.run()}
    />
  );
  return (
    <Screen hero body="list" width="grid">
      <FeedList
        {...list}
        header={
          <>
            <ActivityHero now={now} actions={exportButton} />
            <SyncBanner />
            {filters}
          </>
        }
      />
    </Screen>
  );
}
