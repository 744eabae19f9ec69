import type { ReactElement } from "react";
import { useStore } from "zustand";

import { LeftoverPhotosContext } from "@/components/photos/use-photo-source";
import { Text } from "@/components/ui/text";
import { discardWarning, itemTitle, kindLabelOf, typedTextOf } from "@/domain/queue/pending-work";

import { DiscardButton } from "./discard-button";
import { ItemCard } from "./item-card";
import type { Leftover } from "./use-leftover-work";

interface LeftoverCardProps extends Leftover {
  onDiscard: () => Promise<void>;
}

export function LeftoverCard({ item, outbox, onDiscard }: LeftoverCardProps): ReactElement {
  const warning = useStore(outbox.store, ({ items }) => discardWarning(item, items));
  const typed = typedTextOf(item);

  return (
    <LeftoverPhotosContext value={outbox.photos}>
      <ItemCard item={item} title={itemTitle(item)}>
        {!!typed && <Text tone="soft" selectable>{`“${typed}”`}</Text>}
        {item.progress.stage === "accepted" && (
          <Text variant="label" tone="muted">
            The office has this one, but may lack its full-size photos.
          </Text>
        )}
        <DiscardButton
          key={item.id}
          question={`Discard this ${kindLabelOf(item).toLowerCase()}?`}
          warning={warning}
          onDiscard={onDiscard}
        />
      </ItemCard>
    </LeftoverPhotosContext>
  );
}
