import { type ReactElement, useState } from "react";

import { ConfirmAllSheet } from "@/components/approvals/confirm-all-sheet";
import { RequestCard } from "@/components/approvals/request-card";
import { useStoredPhotos } from "@/components/photos/use-stored-photos";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SectionLabel } from "@/components/ui/layout/section-label";
import { t } from "@/domain/language/words";
import type { Transfer } from "@/domain/records/kinds/transfer";
import { routineRequests } from "@/domain/records/requests";
import { useCompany, useCompanyView, useStandingFacts } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

export function ApprovalsScreen(): ReactElement {
  const { isTablet } = useLayout();
  const requests = useCompanyView((view) => view.requests);
  const { fieldTransfersEnabled } = useCompany();
  const toolById = useCompanyView((view) => view.toolById);
  const storedPhotos = useStoredPhotos(requests.flatMap(({ photoKeys }) => photoKeys.slice(0, 1)));
  const routine = routineRequests(requests, {
    toolById,
    directory: useStandingFacts(),
    hasPhoto: ({ photoKeys }) => storedPhotos.has(photoKeys[0] ?? ""),
  });
  const [batch, setBatch] = useState<readonly Transfer[]>([]);
  const [isAsking, setAsking] = useState(false);

  function askToConfirmAll(): void {
    setBatch(routine);
    setAsking(true);
  }

  return (
    <Screen
      title={t("Approvals")}
      body="list"
      width="detail"
      footer={
        routine.length > 1 && (
          <Button label={t("Confirm all")} variant="tinted" onPress={askToConfirmAll} />
        )
      }
    >
      <ScreenList
        data={requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestCard request={item} sideBySide={isTablet} />}
        ListHeaderComponent={
          <>
            <NeedsSignal
              text={t("This list may be out of date, and answering needs a connection.")}
            />
            {requests.length > 0 && (
              <SectionLabel>
                {t("{{count}} requests · oldest first", {
                  count: requests.length,
                  defaultValue_one: "{{count}} request · oldest first",
                })}
              </SectionLabel>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="allDone"
            title={t("Nothing to approve")}
            text={
              fieldTransfersEnabled
                ? t(
                    "Field transfers are on, so the crew hands tools over without asking. You can change that in Settings.",
                  )
                : t("When the crew requests a transfer, it shows up here with its photos.")
            }
          />
        }
      />
      <ConfirmAllSheet visible={isAsking} requests={batch} onClose={() => setAsking(false)} />
    </Screen>
  );
}
