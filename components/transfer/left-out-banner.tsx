import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";

/** Says how many of the picked tools a form will not save, and why. */
export function LeftOutBanner({ count, why }: { count: number; why: string }): ReactElement {
  return (
    <Banner
      tone="blue"
      icon="info-outline"
      title={t("{{count}} tools left out", { count, defaultValue_one: "{{count}} tool left out" })}
      text={why}
    />
  );
}
