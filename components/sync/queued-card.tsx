import type { ComponentProps, ReactElement } from "react";

import { itemTitle } from "@/domain/queue/pending-work";
import { toolIdOf } from "@/domain/queue/queue-item";
import { coverKeyOf } from "@/domain/tools/tool";
import { useHolderName, useTool } from "@/hooks/use-company-view";

import { ItemCard } from "./item-card";

type QueuedCardProps = Omit<ComponentProps<typeof ItemCard>, "title" | "coverKey">;

/** An item's card, filled in with what the mirror knows. */
export function QueuedCard(card: QueuedCardProps): ReactElement {
  const tool = useTool(toolIdOf(card.item));
  const title = itemTitle(card.item, useHolderName());
  return <ItemCard {...card} title={title} coverKey={tool && coverKeyOf(tool)} />;
}
