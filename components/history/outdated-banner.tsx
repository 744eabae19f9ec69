import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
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
      title={lacksTransfers ? t("Some transfers need a signal") : t("This may be out of date")}
      text={
        loadedAt === null
          ? t("Last updated when you last opened this tool with a signal.")
          : t("Last updated: {{moment}}", { moment: formatMoment(loadedAt, now) })
      }
    />
  );
}
