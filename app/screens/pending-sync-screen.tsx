import type { ReactElement } from "react";

import { FaultBanner } from "@/components/sync/fault-banner";
import { OtherUnsentBanner } from "@/components/sync/other-unsent-banner";
import { RedoCard } from "@/components/sync/redo-card";
import { RefusedCard } from "@/components/sync/refused-card";
import { useOtherUnsent } from "@/components/sync/use-other-unsent";
import { WaitingCard } from "@/components/sync/waiting-card";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SectionLabel } from "@/components/ui/layout/section-label";
import { t } from "@/domain/language/words";
import { blockerOf, refusalOf } from "@/domain/queue/pending-work";
import { isUnreadable, type QueueItem, type UnreadableItem } from "@/domain/queue/queue-item";
import { useQueue } from "@/hooks/use-outbox";

/** An item, or the label of the section that follows. */
type Row = QueueItem | UnreadableItem | string;

function section(label: string, items: readonly Row[]): Row[] {
  return items.length > 0 ? [label, ...items] : [];
}

export function PendingSyncScreen(): ReactElement {
  const items = useQueue((queue) => queue.items);
  const unreadable = useQueue((queue) => queue.unreadable);
  const otherUnsent = useOtherUnsent();
  const refused = items.filter(refusalOf);
  const waiting = items.filter((item) => !refusalOf(item));

  function renderRow(row: Row): ReactElement {
    if (typeof row === "string") return <SectionLabel>{row}</SectionLabel>;
    if (isUnreadable(row)) return <RedoCard key={row.id} item={row} />;
    const problem = refusalOf(row);
    // Keyed, so that a reused cell never asks "Discard?" about a different item.
    if (problem) return <RefusedCard key={row.id} item={row} problem={problem} />;
    return <WaitingCard item={row} blocker={blockerOf(row, refused)} />;
  }

  return (
    <Screen title={t("Pending sync")} body="list">
      <ScreenList
        data={[
          ...section(t("Needs you"), [...unreadable, ...refused]),
          ...section(t("Waiting · oldest first"), waiting),
        ]}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            <FaultBanner hasWaitingWork={waiting.length > 0} />
            {otherUnsent?.map((unsent) => (
              <OtherUnsentBanner key={unsent.kind} unsent={unsent} />
            ))}
          </>
        }
        ListEmptyComponent={
          otherUnsent?.length === 0 ? (
            <EmptyState
              illustration="allDone"
              title={t("Everything is sent")}
              text={t("The office has all the work that was saved on this device.")}
            />
          ) : null
        }
      />
    </Screen>
  );
}
