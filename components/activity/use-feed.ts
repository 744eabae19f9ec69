import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Activity } from "@/domain/activity/activity";
import { activityCsv } from "@/domain/activity/activity-csv";
import { type FeedFilter, feedQueryOf } from "@/domain/activity/filter";
import { AppError } from "@/domain/app-error";
import { idsInHistoryOf } from "@/domain/holders/holder-history";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import { type Action, useAction } from "@/hooks/use-action";
import { useCompanyView } from "@/hooks/use-company-view";
import { useWorkspace } from "@/hooks/use-workspace";
import {
  type Feed,
  type FeedPage,
  fetchFeedPage,
  fetchWholeFeed,
  watchFeed,
} from "@/services/activity.service";
import { loaded } from "@/stores/view-store";

export interface FeedRows {
  feed: Feed;
  /** Null until the server has answered. */
  rows: readonly Activity[] | null;
  hasOlder: boolean;
  loadOlder: Action<[]>;
  /** Every row of the feed, not only those that are shown. */
  toCsv: () => Promise<string>;
}

interface OlderPages {
  feed: Feed;
  /** The last live row when paging began. Live rows reach down to it, so no gap can open. */
  seam: Activity;
  rows: Activity[];
  hasOlder: boolean;
}

export function useFeed(filter: FeedFilter, now: number): FeedRows {
  const {
    services: { firebase },
    owner: { companyId },
    view,
  } = useWorkspace();
  const { clock, since, before, kind } = feedQueryOf(filter, now);
  const holderIds = useCompanyView(
    useShallow((known) =>
      filter.holder ? idsInHistoryOf(survivingId(filter.holder, known), known) : [],
    ),
  );
  // The listener starts again whenever this changes identity.
  const feed = useMemo(
    () => ({ firebase, companyId, clock, since, before, kind, holderIds }),
    [firebase, companyId, clock, since, before, kind, holderIds],
  );

  // Each of these names its feed, so that nothing of one filter shows under the next.
  const [heard, setHeard] = useState<(FeedPage & { feed: Feed }) | null>(null);
  const [paged, setPaged] = useState<OlderPages | null>(null);
  const live = heard?.feed === feed ? heard.rows : null;
  const older = paged?.feed === feed ? paged : null;
  const seam = older?.seam ?? null;

  useEffect(() => watchFeed(feed, seam, (page) => setHeard({ ...page, feed })), [feed, seam]);

  // A corrected service entry or a growing load moves to the top, and may still be on an older page.
  const olderRows = (older?.rows ?? []).filter((row) => !live?.some(({ id }) => id === row.id));
  const rows = live && [...live, ...olderRows];
  const hasOlder = older ? older.hasOlder : live !== null && !!heard?.hasOlder;
  const loadOlder = useAction(async () => {
    const last = rows?.at(-1);
    if (!last || !hasOlder) return;
    const page = await fetchFeedPage(feed, last);
    setPaged({
      feed,
      seam: seam ?? last,
      rows: [...(older?.rows ?? []), ...page.rows],
      hasOlder: page.hasOlder,
    });
  });

  async function toCsv(): Promise<string> {
    if (!view.getState()?.isComplete) {
      throw new AppError("slow", t("Your tools are still loading. Export once they are all here."));
    }
    return activityCsv(await fetchWholeFeed(feed), loaded(view.getState()));
  }

  return { feed, rows, hasOlder, loadOlder, toCsv };
}
