import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { t } from "@/domain/language/words";
import { useHasLasted } from "@/hooks/use-has-lasted";

const PATIENCE_MS = 4000;

interface NoAnswerYetProps {
  skeleton: ReactElement;
  offlineText: string;
}

/** Goes by the wait, because someone with no company has no workspace to report on the signal. */
export function NoAnswerYet({ skeleton, offlineText }: NoAnswerYetProps): ReactElement {
  if (!useHasLasted(true, PATIENCE_MS)) return skeleton;
  return (
    <EmptyState compact illustration="offline" title={t("Waiting for signal")} text={offlineText} />
  );
}
