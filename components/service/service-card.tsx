import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { EntryHeading } from "@/components/history/entry-heading";
import { type Album, EntryPhoto } from "@/components/history/entry-photo";
import { useByline } from "@/components/history/use-byline";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { formatDay, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import {
  type ServiceOutcome,
  serviceTitleOf,
  shownPhotosOf,
} from "@/domain/records/kinds/service-entry";
import { mayCorrect, type ServiceLine } from "@/domain/records/service-log";
import type { Tool } from "@/domain/tools/tool";
import { useCurrency, useMe } from "@/hooks/use-company-view";
import { spacing, type Tone } from "@/theme";

const OUTCOMES: Record<ServiceOutcome, { label: () => string; tone: Tone }> = {
  passed: { label: () => t("Passed"), tone: "green" },
  failed: { label: () => t("Failed", { context: "inspection" }), tone: "red" },
  fixed: { label: () => t("Fixed"), tone: "green" },
};

interface ServiceCardProps {
  line: ServiceLine;
  tool: Tool;
  now: number;
  onView: (album: Album) => void;
}

export function ServiceCard({ line, tool, now, onView }: ServiceCardProps): ReactElement {
  const { entry, isReplaced } = line;
  const navigation = useNavigation();
  const bylineOf = useByline();
  const offersCorrection = mayCorrect(useMe(), line) && tool.status !== "retired";
  const title = serviceTitleOf(entry, useCurrency());
  const day = formatDay(startOf(entry.date), now);
  const outcome = entry.type !== "maintenance" && entry.outcome && OUTCOMES[entry.outcome];
  const album = {
    photoKeys: shownPhotosOf(entry),
    recordedAt: entry.orderedAt,
    title,
    caption: `${day}\n${entry.text}`,
  };

  return (
    <>
      {isReplaced && <Pill label={t("Replaced by a correction")} tone="grey" icon="history" />}
      <EntryHeading
        title={title}
        lines={[day, bylineOf(entry.corrects ? "corrected" : "logged", entry.byMemberId)]}
        state={entry.state}
        isStruckOut={isReplaced}
      >
        <EntryPhoto album={album} label={t("Service photo")} onView={onView} />
      </EntryHeading>
      {!!entry.text && (
        <Text tone={isReplaced ? "muted" : "soft"} selectable>
          {entry.text}
        </Text>
      )}
      {outcome && <Pill label={outcome.label()} tone={isReplaced ? "grey" : outcome.tone} />}
      {entry.setsInService && (
        <Pill label={t("Sent for repair")} tone={isReplaced ? "grey" : "purple"} icon="build" />
      )}
      {offersCorrection && (
        <Button
          label={t("Correct entry")}
          icon="edit"
          variant="link"
          size="medium"
          style={styles.link}
          onPress={() =>
            navigation.navigate("ServiceEntry", { toolId: tool.id, entryId: entry.id })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", marginBottom: -spacing.sm },
});
