import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import type { SyncState } from "@/domain/mirror/company-view";
import { isLowStock, needsRecount } from "@/domain/stock/stock";
import { needsHolder, STATUS_LABELS, type Tool, type ToolStatus } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import type { Tone } from "@/theme";

const STATUS_TONES: Record<ToolStatus, Tone> = {
  available: "green",
  assigned: "blue",
  in_service: "purple",
  retired: "grey",
};

const SYNC_PILLS: Record<SyncState, { label: string; tone: Tone; icon: IconName }> = {
  pendingSync: { label: "Pending sync", tone: "amber", icon: "cloud-upload" },
  awaitingApproval: { label: "Awaiting approval", tone: "amber", icon: "hourglass-top" },
  refused: { label: "Needs you", tone: "red", icon: "error-outline" },
};

export function SyncPill({ state }: { state: SyncState }): ReactElement {
  return <Pill {...SYNC_PILLS[state]} />;
}

export function StatusPill({ status }: { status: ToolStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

/** The one thing most worth knowing about a tool right now. */
export function ToolStatusPill({ tool }: { tool: Tool }): ReactElement {
  const syncState = useCompanyView((view) => view.syncStates.get(tool.id));
  const isStranded = useCompanyView((view) => needsHolder(tool, view));
  const status = <StatusPill status={tool.status} />;

  if (tool.status === "retired") return status;
  if (syncState) return <SyncPill state={syncState} />;
  if (isStranded) return <Pill label="Needs a holder" tone="amber" />;
  if (needsRecount(tool.stock)) return <Pill label="Needs a recount" tone="red" />;
  if (isLowStock(tool.stock)) return <Pill label="Low stock" tone="amber" />;
  return status;
}
