import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { InlineError } from "@/components/ui/inline-error";
import { SkeletonRows } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import { useConnection } from "@/hooks/use-connection";

import type { FeedRows } from "./use-feed";

interface FeedEndProps extends FeedRows {
  onClearFilter: (() => void) | null;
}

/** What stands below the last row, or in place of the rows. */
export function FeedEnd({
  rows,
  hasOlder,
  loadOlder,
  onClearFilter,
}: FeedEndProps): ReactElement | null {
  const navigation = useNavigation();
  const isOffline = useConnection() === "offline";

  if (rows === null && isOffline) {
    return (
      <EmptyState
        illustration="offline"
        title={t("No signal")}
        text={t("The feed comes back by itself when you are in range.")}
      />
    );
  }
  if (rows === null) return <SkeletonRows count={5} label={t("Loading activity")} />;
  if (rows.length === 0 && onClearFilter) {
    return (
      <EmptyState
        illustration="noResults"
        title={t("Nothing to show")}
        text={t("Try other days, or another kind.")}
      >
        <Button label={t("Show everything")} variant="tinted" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        illustration="activity"
        title={t("No activity yet")}
        text={t("Every hand-over, repair and new tool shows up here as it happens.")}
      >
        <Button
          label={t("Import your tool list")}
          icon="upload-file"
          onPress={() => navigation.navigate("Import")}
        />
        <Button
          label={t("See the first steps")}
          variant="tinted"
          onPress={() => navigation.navigate("Guide")}
        />
      </EmptyState>
    );
  }
  if (!hasOlder) return null;
  return (
    <>
      <InlineError message={loadOlder.problem?.message} />
      <Button
        label={t("Show older")}
        variant="link"
        size="medium"
        loading={loadOlder.isRunning}
        onPress={() => void loadOlder.run()}
      />
    </>
  );
}
