import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SkeletonRows } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import { useNow } from "@/hooks/use-now";

import { NoAnswerYet } from "./no-answer-yet";
import { ThreadRow } from "./thread-row";
import type { DeskThreads } from "./use-support-threads";

interface ThreadListProps extends DeskThreads {
  openId: string | undefined;
  onOpen: (threadId: string) => void;
}

export function ThreadList({ threads, showMore, openId, onOpen }: ThreadListProps): ReactElement {
  const now = useNow();
  return (
    <ScreenList
      data={threads ?? []}
      keyExtractor={({ id }) => id}
      onEndReached={showMore}
      renderItem={({ item }) => (
        <ThreadRow
          thread={item}
          isOpen={item.id === openId}
          now={now}
          onPress={() => onOpen(item.id)}
        />
      )}
      ListEmptyComponent={
        threads ? (
          <EmptyState
            compact
            illustration="allDone"
            title={t("No questions yet")}
            text={t("When someone writes to support, it shows up here.")}
          />
        ) : (
          <NoAnswerYet
            skeleton={<SkeletonRows label={t("Loading questions")} />}
            offlineText={t("Questions show once you're connected again.")}
          />
        )
      }
    />
  );
}
