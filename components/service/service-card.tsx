import type { ReactElement } from "react";

import { EntryHeading } from "@/components/history/entry-heading";
import { type Album, EntryPhoto } from "@/components/history/entry-photo";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { formatDay, startOf } from "@/domain/dates";
import { formatCents } from "@/domain/money";
import type { EntryOf } from "@/domain/records/history";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { photoKeysOf } from "@/domain/records/records";
import { useMemberName } from "@/hooks/use-member-name";

interface ServiceCardProps {
  entry: EntryOf<"service">;
  now: number;
  onView: (album: Album) => void;
}

export function ServiceCard({ entry, now, onView }: ServiceCardProps): ReactElement {
  const memberName = useMemberName();
  const type = SERVICE_TYPE_LABELS[entry.type];
  const title = entry.costCents === null ? type : `${type} · ${formatCents(entry.costCents)}`;
  const day = formatDay(startOf(entry.date), now);
  const album = {
    photoKeys: photoKeysOf(entry),
    recordedAt: entry.orderedAt,
    title,
    caption: `${day}\n${entry.text}`,
  };

  return (
    <>
      <EntryHeading
        title={title}
        lines={[day, `Logged by ${memberName(entry.byMemberId)}`]}
        state={entry.state}
      >
        <EntryPhoto album={album} label="Service photo" onView={onView} />
      </EntryHeading>
      <Text tone="soft" selectable>
        {entry.text}
      </Text>
      {entry.setsInService && <Pill label="Sent for repair" tone="purple" icon="build" />}
    </>
  );
}
