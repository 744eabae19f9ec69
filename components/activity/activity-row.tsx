import { useLinkProps } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useToolLink } from "@/components/navigation/use-tool-link";
import { Photo } from "@/components/photos/photo";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Activity, ActivityKind } from "@/domain/activity/activity";
import { earlierDateOf, type FeedEntry, timingNoteOf } from "@/domain/activity/days";
import { isLoad, splitByTool } from "@/domain/activity/loads";
import { overtakenLoadNoteOf, overtakenNoteOf } from "@/domain/activity/overtaken";
import {
  amountLineOf,
  detailOf,
  KIND_LABELS,
  reportsProblem,
  sentenceOf,
} from "@/domain/activity/sentences";
import { type Directory, holderName } from "@/domain/holders/holder";
import { formatTime } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { coverKeyOf, toolCountText } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { useCompanyView, useCurrency, useDirectory, useTool } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { colors, spacing, type Tone, tones, touch } from "@/theme";

const KIND_TONES: Record<ActivityKind, Tone> = {
  tool_added: "green",
  import: "green",
  restored: "green",
  transfer: "blue",
  request: "amber",
  correction: "grey",
  check: "green",
  count: "green",
  declined: "red",
  refused: "red",
  withdrawn: "grey",
  service: "purple",
  stock: "grey",
  note: "grey",
  returnUpdate: "grey",
  tagging: "grey",
  edited: "grey",
  field_set: "grey",
  retired: "grey",
};

function KindPill({ row }: { row: Activity }): ReactElement {
  if (reportsProblem(row)) return <Pill label={t("Problem")} tone="red" />;
  return <Pill label={KIND_LABELS[row.kind]()} tone={KIND_TONES[row.kind]} />;
}

export interface ActivityRowProps {
  entry: FeedEntry;
  now: number;
  /** The transfers that have no other transfer of the same tool listed above them. */
  topTransferIds: ReadonlySet<string>;
  /** Whether a load's tools are listed under it. */
  isOpen: boolean;
  onToggle: () => void;
}

export function ActivityRow(props: ActivityRowProps): ReactElement {
  const { row, isPartOfLoad } = props.entry;
  if (isLoad(row)) return <LoadRow {...props} />;
  if (row.toolId === null) return <ImportRow {...props} />;
  if (isPartOfLoad) return <LoadPartRow {...props} toolId={row.toolId} />;
  return <OneToolRow {...props} toolId={row.toolId} />;
}

type ToolRowProps = ActivityRowProps & { toolId: string };

function useOvertakenNote({ entry: { row }, topTransferIds }: ActivityRowProps): string | null {
  return useCompanyView((view) => {
    const notes = splitByTool(row).flatMap((part) => {
      const tool = topTransferIds.has(part.id) && view.toolById(part.toolId ?? "");
      return (tool && overtakenNoteOf(part, tool, view)) || [];
    });
    return isLoad(row) ? overtakenLoadNoteOf(notes.length) : (notes[0] ?? null);
  });
}

function usePictureSize(): number {
  return useLayout().isTablet ? 76 : 56;
}

function OneToolRow(props: ToolRowProps): ReactElement {
  const tool = useTool(props.toolId);
  const link = useToolLink(props.toolId);
  const size = usePictureSize();
  const number = amountLineOf(props.entry.row, useDirectory()) ?? (tool && toolNumberOf(tool));
  return (
    <Touchable link={link} pressedScale={0.99} style={styles.row}>
      <RowPhoto row={props.entry.row} size={size} />
      <RowWords {...props} title={tool?.name ?? t("A tool")} number={number} />
    </Touchable>
  );
}

function ImportRow(props: ActivityRowProps): ReactElement {
  const link = useLinkProps({ screen: "Tabs", params: { screen: "Inventory" } });
  const size = usePictureSize();
  return (
    <Touchable link={link} pressedScale={0.99} style={styles.row}>
      <IconTile icon="upload-file" tone="green" size={size} />
      <RowWords {...props} title={t("Tool list")} />
    </Touchable>
  );
}

function LoadRow(props: ActivityRowProps): ReactElement {
  const { entry, isOpen, onToggle } = props;
  const { row } = entry;
  const count = "load" in row ? row.load.length : 0;
  const directory = useDirectory();
  const size = usePictureSize();
  const isCount = row.kind === "count";
  const picture = isCount ? (
    <IconTile icon="checklist" tone="green" size={size} />
  ) : (
    <RowPhoto row={row} size={size} />
  );
  const title = isCount ? holderName(row.where, directory) : toolCountText(count);

  if (count === 0) {
    return (
      <View style={styles.row}>
        {picture}
        <RowWords {...props} title={title} />
      </View>
    );
  }
  return (
    <Touchable aria-expanded={isOpen} pressedScale={0.99} onPress={onToggle} style={styles.row}>
      {picture}
      <RowWords {...props} title={title}>
        <View style={styles.toggle}>
          <Text variant="control" tone="brand">
            {isOpen ? t("Hide the tools") : t("Show the tools")}
          </Text>
          <Icon name={isOpen ? "expand-less" : "expand-more"} size={20} color={colors.brand} />
        </View>
      </RowWords>
    </Touchable>
  );
}

function describePart(row: Activity, directory: Directory, currency: string): string | null {
  if (row.kind === "count" || row.kind === "field_set") return detailOf(row);
  if (row.kind === "retired" || row.kind === "restored") return null;
  if (!("from" in row)) return sentenceOf(row, directory, currency);
  return row.from.type === "none"
    ? t("Was unassigned")
    : t("From {{name}}", { name: holderName(row.from, directory) });
}

/** One tool under an opened load. The load's row says the rest. */
function LoadPartRow(props: ToolRowProps): ReactElement {
  const { row } = props.entry;
  const tool = useTool(props.toolId);
  const link = useToolLink(props.toolId);
  const directory = useDirectory();
  const overtakenNote = useOvertakenNote(props);
  const paddingLeft = usePictureSize() + 2 * spacing.md;
  const currency = useCurrency();
  return (
    <Touchable link={link} pressedScale={0.99} style={[styles.row, styles.part, { paddingLeft }]}>
      <RowPhoto row={row} size={touch.target} />
      <View style={styles.words}>
        <RowTitle
          title={tool?.name ?? t("A tool")}
          number={amountLineOf(row, directory) ?? (tool && toolNumberOf(tool))}
        />
        <Text variant="label" tone="soft">
          {describePart(row, directory, currency)}
        </Text>
        {overtakenNote && <Note text={overtakenNote} isWarning />}
      </View>
    </Touchable>
  );
}

/** The row's own photo, or else that of its first tool. */
function RowPhoto({ row, size }: { row: Activity; size: number }): ReactElement {
  const firstLine = "load" in row ? row.load[0] : undefined;
  const tool = useTool(firstLine?.toolId ?? row.toolId);
  const [photoKey] = row.photoKeys;
  if (photoKey) return <Photo photoKey={photoKey} recordedAt={row.happenedAt} size={size} />;
  return <Photo photoKey={tool ? coverKeyOf(tool) : null} size={size} />;
}

interface RowTitleProps {
  title: string;
  number?: string | null;
}

function RowTitle({ title, number }: RowTitleProps): ReactElement {
  return (
    <View style={styles.title}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {!!number && (
        <Text variant="label" tone="muted">
          {number}
        </Text>
      )}
    </View>
  );
}

type RowWordsProps = ActivityRowProps & RowTitleProps & { children?: ReactNode };

function RowWords({ title, number, children, ...props }: RowWordsProps): ReactElement {
  const { row, listedAt } = props.entry;
  const directory = useDirectory();
  const overtakenNote = useOvertakenNote(props);
  const currency = useCurrency();
  const timingNote = timingNoteOf(row, props.now);
  const detail = detailOf(row);
  const isOwnWords = detail === row.text && row.kind !== "import";
  const hasTimeOfDay = listedAt === row.at || earlierDateOf(row) === null;

  return (
    <View style={styles.words}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <RowTitle title={title} number={number} />
        </View>
        <KindPill row={row} />
      </View>
      <Text tone="soft">{sentenceOf(row, directory, currency)}</Text>
      {timingNote && <Note {...timingNote} />}
      {overtakenNote && <Note text={overtakenNote} isWarning />}
      <View style={[styles.line, styles.lastLine]}>
        <View style={styles.fill}>
          {!!detail && (
            <Text variant="label" tone="muted" numberOfLines={3}>
              {isOwnWords ? `“${detail}”` : detail}
            </Text>
          )}
          {children}
        </View>
        {hasTimeOfDay && (
          <Text variant="label" tone="muted">
            {formatTime(listedAt)}
          </Text>
        )}
      </View>
    </View>
  );
}

function Note({ text, isWarning }: { text: string; isWarning: boolean }): ReactElement {
  return (
    <Text variant="label" weight="semibold" color={isWarning ? tones.amber.text : colors.textMuted}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md, outlineOffset: -2 },
  part: { paddingVertical: spacing.sm },
  words: { flex: 1, gap: spacing.xxs, justifyContent: "center" },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lastLine: { alignItems: "flex-end" },
  toggle: { flexDirection: "row", alignItems: "center", marginTop: spacing.xxs },
  fill: { flex: 1 },
});
