import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";

/** Says so when a list answers other words than those that were typed. */
export function CorrectedQuery({ query }: { query: string | null }): ReactElement | null {
  if (query === null) return null;
  return (
    <Banner
      tone="blue"
      icon="spellcheck"
      text={t("Searched for “{{query}}” instead.", { query })}
    />
  );
}
