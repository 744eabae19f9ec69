import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { type BlockedWork, isUnblocked } from "@/domain/company/company";
import { isAdmin } from "@/domain/company/permissions";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { useCompany, useMe } from "@/hooks/use-company-view";

const WORDS: Record<BlockedWork, { title: string; otherWay: string; kept: string }> = {
  tool: {
    title: "No room for another tool",
    otherWay: "retire some",
    kept: "What you entered is still there.",
  },
  import: {
    title: "No room for this import",
    otherWay: "import fewer",
    kept: "Your list is still there.",
  },
  restore: {
    title: "No room to restore this tool",
    otherWay: "retire some",
    kept: "It keeps its history.",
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
  const { title, otherWay } = WORDS[work];
  const kept = isStillOpen ? WORDS[work].kept : undefined;

  if (isUnblocked(work, company)) {
    return <Banner tone="green" icon="check-circle" title="There's room now" text={kept} />;
  }
  const remedy = isAdmin(me) ? "Move to Pro" : "Ask an admin to move to Pro";
  return (
    <Banner
      tone="amber"
      icon="inventory-2"
      title={title}
      text={`The free plan holds ${FREE_TOOL_LIMIT} tools. ${remedy} or ${otherWay}. ${kept ?? ""}`.trim()}
    />
  );
}
