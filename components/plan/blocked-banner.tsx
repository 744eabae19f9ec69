import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { type BlockedWork, isUnblocked } from "@/domain/company/company";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { useCompany, useMe } from "@/hooks/use-company-view";

interface BlockedWords {
  title: () => string;
  advice: (canBuy: boolean) => string;
  kept: () => string;
}

function retireAdvice(canBuy: boolean): string {
  return canBuy
    ? t("Move to Pro or retire some.")
    : t("Ask an admin to move to Pro or retire some.");
}

function importAdvice(canBuy: boolean): string {
  return canBuy
    ? t("Move to Pro or import fewer.")
    : t("Ask an admin to move to Pro or import fewer.");
}

const WORDS: Record<BlockedWork, BlockedWords> = {
  tool: {
    title: () => t("No room for another tool"),
    advice: retireAdvice,
    kept: () => t("What you entered is still there."),
  },
  import: {
    title: () => t("No room for this import"),
    advice: importAdvice,
    kept: () => t("Your list is still there."),
  },
  restore: {
    title: () => t("No room to restore this tool"),
    advice: retireAdvice,
    kept: () => t("It keeps its history."),
  },
};

export interface BlockedWorkProps {
  work: BlockedWork;
  /** The screen that was blocked is beneath this one, with what was entered in it. */
  isStillOpen: boolean;
}

export function BlockedBanner({ work, isStillOpen }: BlockedWorkProps): ReactElement {
  const company = useCompany();
  const me = useMe();
  const { title, advice } = WORDS[work];
  const kept = isStillOpen ? WORDS[work].kept() : undefined;

  if (isUnblocked(work, company)) {
    return <Banner tone="green" icon="check-circle" title={t("There's room now")} text={kept} />;
  }
  const limit = t("The free plan holds {{limit}} tools.", { limit: FREE_TOOL_LIMIT });
  return (
    <Banner
      tone="amber"
      icon="inventory-2"
      title={title()}
      text={[limit, advice(isAdmin(me)), kept].filter(Boolean).join(" ")}
    />
  );
}
