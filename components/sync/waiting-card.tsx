import type { ReactElement } from "react";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { sentLabelOf, subjectNameOf } from "@/domain/queue/pending-work";
import { photosOf, type QueueItem } from "@/domain/queue/queue-item";
import { useQueue } from "@/hooks/use-outbox";
import { tones } from "@/theme";

import { QueuedCard } from "./queued-card";

interface WaitingCardProps {
  item: QueueItem;
  blocker: QueueItem | undefined;
}

export function WaitingCard({ item, blocker }: WaitingCardProps): ReactElement {
  const photoKeys = photosOf(item);
  const uploadedCount = useQueue(
    ({ uploaded }) => photoKeys.filter((key) => uploaded.has(key)).length,
  );

  if (item.progress.stage === "waiting") {
    return (
      <QueuedCard item={item}>
        {blocker && (
          <Text variant="label" weight="medium" color={tones.amber.text}>
            {t("On hold until “{{name}}” above is sorted out.", { name: subjectNameOf(blocker) })}
          </Text>
        )}
      </QueuedCard>
    );
  }

  const sent = sentLabelOf(item);
  if (photoKeys.length === 0) return <QueuedCard item={item} status={sent} />;

  const uploads = t("{{uploadedCount}} of {{count}} full photos uploaded", {
    uploadedCount,
    count: photoKeys.length,
    defaultValue_one: "{{uploadedCount}} of {{count}} full photo uploaded",
  });
  return (
    <QueuedCard item={item} status={`${sent} · ${uploads}`}>
      <ProgressBar value={uploadedCount} max={photoKeys.length} label={uploads} />
    </QueuedCard>
  );
}
