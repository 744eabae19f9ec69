import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MapLink } from "@/components/ui/map-link";
import { Text } from "@/components/ui/text";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { EntryOf } from "@/domain/records/history";
import { whereOf } from "@/domain/records/kinds/check";
import { useHolderName, useWhereabouts } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

import { EntryHeading } from "./entry-heading";
import { type Album, EntryPhoto } from "./entry-photo";

function titleOf({ result, transferId, countId }: EntryOf<"check">): string {
  switch (result) {
    case "broken":
      return transferId ? t("Received broken") : t("Reported broken");
    case "here":
      if (transferId) return t("Received");
      return countId ? t("Seen in a count") : t("Found");
    case "not_here":
      if (transferId) return t("Never received");
      return countId ? t("Not found in a count") : t("Reported missing");
  }
}

interface CheckCardProps {
  check: EntryOf<"check">;
  now: number;
  onView: (album: Album) => void;
}

export function CheckCard({ check, now, onView }: CheckCardProps): ReactElement {
  const nameOf = useHolderName();
  const whereabouts = useWhereabouts();
  const { photoKeys, orderedAt, byMemberId, countId, comment, lat, lng } = check;
  const title = titleOf(check);
  const caption = `${formatMoment(orderedAt, now)} · ${nameOf({ type: "member", id: byMemberId })}`;
  const lines = countId ? [whereabouts(whereOf(check)), caption] : [caption];

  return (
    <>
      <EntryHeading title={title} lines={lines} state={check.state}>
        <EntryPhoto
          album={{ photoKeys, recordedAt: orderedAt, title, caption }}
          label={t("View photo: {{title}}", { title })}
          onView={onView}
        />
      </EntryHeading>
      {!!comment && <Text tone="soft" selectable>{`“${comment}”`}</Text>}
      {lat !== null && lng !== null && (
        <View style={styles.links}>
          <MapLink place={`${lat},${lng}`} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", marginVertical: -spacing.sm },
});
