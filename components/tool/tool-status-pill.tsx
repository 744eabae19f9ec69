import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { SHOWN_STATUS_LABELS, type ShownStatus, shownStatusOf } from "@/domain/tools/standing";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import type { Tone } from "@/theme";

const LOOKS: Record<ShownStatus, { tone: Tone; icon?: IconName }> = {
  available: { tone: "green" },
  assigned: { tone: "blue" },
  in_service: { tone: "purple" },
  missing: { tone: "red" },
  disputed: { tone: "red" },
  broken: { tone: "red" },
  overdue: { tone: "red" },
  notReceived: { tone: "amber" },
  retired: { tone: "grey" },
  pendingSync: { tone: "amber", icon: "cloud-upload" },
  awaitingApproval: { tone: "amber", icon: "hourglass-top" },
  refused: { tone: "red", icon: "error-outline" },
  needsHolder: { tone: "amber" },
  needsRecount: { tone: "red" },
  lowStock: { tone: "amber" },
};

export function StatusPill({ status }: { status: ShownStatus }): ReactElement {
  return <Pill label={SHOWN_STATUS_LABELS[status]()} {...LOOKS[status]} />;
}

export function ToolStatusPill({ tool }: { tool: Tool }): ReactElement {
  const status = useCompanyView((view) => shownStatusOf(tool, view));
  return <StatusPill status={status} />;
}
