import { useEffect, useRef, useState } from "react";

import type { HistoryExtent } from "@/components/history/use-tool-history";
import { needsApproval } from "@/domain/company/permissions";
import { idsInHistoryOf, type Movement, movementsOf } from "@/domain/holders/holder-history";
import { useCompanyView, useDirectory } from "@/hooks/use-company-view";
import { useWorkspace } from "@/hooks/use-workspace";
import { watchHolderHistoryPage } from "@/services/records.service";
import { HistoryPages, type LoadedRecords } from "@/sync/mirror/history-pages";

interface HolderHistoryState {
  movements: Movement[];
  extent: HistoryExtent;
  showOlder: () => void;
}

/** A holder's transfers, followed live, with this phone's queue laid over them. They are not kept on disk. */
export function useHolderHistory(holderId: string): HolderHistoryState {
  const {
    services: { firebase },
    owner: { companyId },
  } = useWorkspace();
  const directory = useDirectory();
  const queued = useCompanyView((view) => view.queuedEntries);
  const queuedAreRequests = useCompanyView(({ me, company }) => needsApproval(me, company));
  const [loaded, setLoaded] = useState<LoadedRecords | null>(null);
  const followed = useRef<HistoryPages>(null);

  const { sameAs } = directory;
  useEffect(() => {
    const address = { companyId, holderIds: idsInHistoryOf(holderId, { sameAs }) };
    const pages = new HistoryPages(
      (bounds, onChange) => watchHolderHistoryPage(firebase, address, bounds, onChange),
      setLoaded,
    );
    followed.current = pages;
    return () => pages.stop();
  }, [firebase, companyId, holderId, sameAs]);

  const entries = [...(queuedAreRequests ? [] : queued), ...(loaded?.records ?? [])];
  return {
    movements: movementsOf(holderId, entries, directory),
    extent: loaded?.extent ?? "unknown",
    showOlder: () => followed.current?.showOlder(),
  };
}
