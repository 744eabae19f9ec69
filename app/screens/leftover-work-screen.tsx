import type { ReactElement } from "react";

import { DiscardButton } from "@/components/sync/discard-button";
import { LeftoverCard } from "@/components/sync/leftover-card";
import { useLeftoverWork } from "@/components/sync/use-leftover-work";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SkeletonRows } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";

export function LeftoverWorkScreen(): ReactElement {
  const { leftovers, discard } = useLeftoverWork();

  if (!leftovers?.length) {
    return (
      <Screen title={t("Unsent work")}>
        {leftovers ? (
          <EmptyState
            illustration="allDone"
            title={t("Nothing left")}
            text={t("You have no unsent work from a company that you were in.")}
          />
        ) : (
          <SkeletonRows label={t("Loading unsent work")} />
        )}
      </Screen>
    );
  }

  const discardAll = leftovers.length > 1 && (
    <DiscardButton
      label={t("Discard all")}
      question={t("Discard all {{count}} items?", {
        count: leftovers.length,
        defaultValue_one: "Discard {{count}} item?",
      })}
      warning={t("They will be deleted from this device, with their photos. This can't be undone.")}
      onDiscard={() => discard(leftovers)}
    />
  );
  return (
    <Screen title={t("Unsent work")} body="list" footer={discardAll}>
      <ScreenList
        data={leftovers}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: leftover }) => (
          <LeftoverCard {...leftover} onDiscard={() => discard([leftover])} />
        )}
        ListHeaderComponent={
          <Banner
            tone="red"
            icon="person-off"
            title={t("You were removed from the company")}
            text={t(
              "This work had not been sent. If an admin invites you back, it goes out by itself.",
            )}
          />
        }
      />
    </Screen>
  );
}
