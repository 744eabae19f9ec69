import { useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { QueueItem, UnreadableItem } from "@/domain/queue/queue-item";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import { useRefusedItem, useUnreadableItem } from "@/hooks/use-outbox";

import type { RefusedTransfer } from "./use-transfer-form";

export type Obstacle = "tooMany" | "nothingToCorrect" | "loading" | "notFound" | "retired";

interface TransferTools {
  tools: readonly Tool[];
  refused: RefusedTransfer | null;
  unreadable: UnreadableItem | undefined;
  /** Why the form can't open. */
  obstacle: Obstacle | null;
}

function asRefusedTransfer(item: QueueItem | undefined): RefusedTransfer | null {
  if (item?.type !== "record") return null;
  return item.record.kind === "transfer" ? { itemId: item.id, record: item.record } : null;
}

export function useTransferTools(
  toolIds: readonly string[],
  correctItemId?: string,
): TransferTools {
  const ids = [...new Set(toolIds)];
  const tools = useCompanyView(useShallow((view) => ids.flatMap((id) => view.toolById(id) ?? [])));
  const isComplete = useCompanyView((view) => view.isComplete);
  const refused = asRefusedTransfer(useRefusedItem(correctItemId));
  const unreadable = useUnreadableItem(correctItemId);
  const [hasOpened, setOpened] = useState(false);

  function findObstacle(): Obstacle | null {
    if (ids.length > MAX_TOOLS_A_TRANSFER) return "tooMany";
    if (correctItemId !== undefined && !refused && !unreadable) return "nothingToCorrect";
    if (tools.length < ids.length) return isComplete ? "notFound" : "loading";
    return tools.every(({ status }) => status === "retired") ? "retired" : null;
  }

  // An open form stays, with its photos, whatever the office does meanwhile.
  const obstacle = hasOpened ? null : findObstacle();
  if (!obstacle && !hasOpened) setOpened(true);
  return { tools, refused, unreadable, obstacle };
}
