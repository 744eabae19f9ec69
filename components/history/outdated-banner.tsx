import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { formatMoment } from "@/domain/language/dates";
import { useNow } from "@/hooks/use-now";

interface OutdatedBannerProps {
  loadedAt: number | null;
  /** The device knows of a transfer that this history lacks. */
  lacksTransfers: boolean;
}

export function OutdatedBanner({ loadedAt, lacksTransfers }: OutdatedBannerProps): ReactElement {
  const now = useNow();
  return (
    <Banner
      tone="grey"
      icon="cloud-off"
      title={lacksTransfers ? "Some transfers need a signal" : "This may be out of date"}
      text={
        loadedAt === null
          ? "Last updated when you last opened this tool with a signal."
          : `Last updated: ${formatMoment(loadedAt, now)}`
      }
    />
  );
}
