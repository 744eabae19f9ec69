import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";

/** Says so when a list answers other words than those that were typed. */
export function CorrectedQuery({ query }: { query: string | null }): ReactElement | null {
  if (query === null) return null;
  return <Banner tone="blue" icon="spellcheck" text={`Searched for “${query}” instead.`} />;
}
