import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { IconTile } from "@/components/ui/icon-tile";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ActivityKind } from "@/domain/activity/activity";
import type { FeedEntry } from "@/domain/activity/days";
import { overtakenNoteOf } from "@/domain/activity/overtaken";
import { detailOf, KIND_LABELS, sentenceOf } from "@/domain/activity/sentences";
import { formatMomentInSentence, formatTime } from "@/domain/dates";
import { isSyncedLate } from "@/domain/records/late-sync";
import { coverKeyOf } from "@/domain/tools/tool";
import { useDirectory, useTool } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { spacing, type Tone, tones } from "@/theme";

const KIND_TONES: Record<ActivityKind, Tone> = {
  tool_added: "green",
  import: "green",
  restored: "green",
  transfer: "blue",
  request: "amber",
  declined: "red",
  withdrawn: "grey",
  refused: "red",
  service: "purple",
  stock: "grey",
  note: "grey",
  edited: "grey",
  retired: "grey",
};

export interface ActivityRowProps {
  entry: FeedEntry;
  now: number;
  /** No transfer of the same tool is listed above it. */
  isTopTransfer: boolean;
}

export function ActivityRow({ entry, now, isTopTransfer }: ActivityRowProps): ReactElement {
  const { row, listedAt } = entry;
  const navigation = useNavigation();
  const tool = useTool(row.toolId);
  const directory = useDirectory();
  const size = useLayout().isTablet ? 76 : 56;
  const detail = detailOf(row);
  const overtakenNote = isTopTransfer && tool ? overtakenNoteOf(row, tool, directory) : null;
  const isCorrection = row.kind === "service" && row.correctedId !== null;
  const isOwnWords = row.kind !== "edited" && row.kind !== "import";

  function open(): void {
    if (row.toolId) navigation.navigate("ToolDetail", { toolId: row.toolId });
    else navigation.navigate("Tabs", { screen: "Inventory" });
  }

  return (
    <Touchable pressedScale={0.99} onPress={open} style={styles.row}>
      {row.toolId ? (
        <Photo
          photoKey={row.photoKeys[0] ?? (tool ? coverKeyOf(tool) : null)}
          recordedAt={row.photoKeys.length > 0 ? row.happenedAt : undefined}
          size={size}
        />
      ) : (
        <IconTile icon="upload-file" tone="green" size={size} />
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.fill}>
            {row.toolId ? (tool?.name ?? "A tool") : "Tool list"}
          </Text>
          <Pill label={KIND_LABELS[row.kind]} tone={KIND_TONES[row.kind]} />
        </View>
        <Text tone="soft">{sentenceOf(row, directory)}</Text>
        {!isCorrection && isSyncedLate(row.happenedAt, row.at) && (
          <Text variant="label" weight="semibold" color={tones.amber.text}>
            {`Synced late · Happened ${formatMomentInSentence(row.happenedAt, now)}`}
          </Text>
        )}
        {overtakenNote && (
          <Text variant="label" weight="semibold" color={tones.amber.text}>
            {overtakenNote}
          </Text>
        )}
        <View style={[styles.line, styles.lastLine]}>
          <Text variant="label" tone="muted" numberOfLines={3} style={styles.fill}>
            {detail && isOwnWords ? `“${detail}”` : detail}
          </Text>
          <Text variant="label" tone="muted">
            {formatTime(listedAt)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md, outlineOffset: -2 },
  words: { flex: 1, gap: spacing.xxs, justifyContent: "center" },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lastLine: { alignItems: "flex-end" },
  fill: { flex: 1 },
});
