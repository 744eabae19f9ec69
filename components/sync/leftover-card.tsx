import type { ReactElement } from "react";
import { useStore } from "zustand";

import { LeftoverPhotosContext } from "@/components/photos/use-photo-source";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import {
  discardWarning,
  itemTitle,
  discardQuestionOf,
  typedTextOf,
} from "@/domain/queue/pending-work";
import { isUnreadable, photosOf } from "@/domain/queue/queue-item";

import { DiscardButton } from "./discard-button";
import { ItemCard } from "./item-card";
import { UnreadableCard } from "./unreadable-card";
import type { Leftover } from "./use-leftover-work";

interface LeftoverCardProps extends Leftover {
  onDiscard: () => Promise<void>;
}

export function LeftoverCard({ item, outbox, onDiscard }: LeftoverCardProps): ReactElement {
  const items = useStore(outbox.store, (queue) => queue.items);

  if (isUnreadable(item)) {
    return (
      <LeftoverPhotosContext value={outbox.photos}>
        <UnreadableCard key={item.id} item={item} onDiscard={onDiscard} />
      </LeftoverPhotosContext>
    );
  }

  const typed = typedTextOf(item);
  return (
    <LeftoverPhotosContext value={outbox.photos}>
      <ItemCard item={item} title={itemTitle(item)}>
        {!!typed && <Text tone="soft" selectable>{`“${typed}”`}</Text>}
        {item.progress.stage === "accepted" && (
          <Text variant="label" tone="muted">
            {photosOf(item).length > 0
              ? t("The office has this one, but may lack its photos.")
              : t("The office has this one.")}
          </Text>
        )}
        <DiscardButton
          key={item.id}
          question={discardQuestionOf(item)}
          warning={discardWarning(item, items)}
          onDiscard={onDiscard}
        />
      </ItemCard>
    </LeftoverPhotosContext>
  );
}
