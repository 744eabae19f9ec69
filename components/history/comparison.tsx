import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoHeader, PhotoToolbar } from "@/components/photos/photo-bars";
import { PhotoModal } from "@/components/photos/photo-modal";
import { useZoom } from "@/components/photos/use-zoom";
import { ZoomButtons } from "@/components/photos/zoom-buttons";
import { IconButton } from "@/components/ui/icon-button";
import { formatDay } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { TimelineEntry } from "@/domain/records/transfer-timeline";
import type { Tool } from "@/domain/tools/tool";
import { photosBefore } from "@/domain/tools/tool-photos";
import { useLayout } from "@/hooks/use-layout";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { ComparisonPane, type Sighting } from "./comparison-pane";
import { StepButton } from "./step-button";
import { useTransferWords } from "./use-transfer-words";

interface ComparisonProps {
  tool: Tool;
  /** Those that have something to be compared with, newest first. */
  handOvers: readonly TimelineEntry[];
  shownId: string | null;
  onShow: (transferId: string | null) => void;
}

/** A hand-over's photos beside the ones before. Stepping back finds where damage first shows. */
export function Comparison({ shownId, ...props }: ComparisonProps): ReactElement {
  const shown = props.handOvers.find(({ transfer }) => transfer.id === shownId);
  return (
    <PhotoModal label={t("Before and after")} onClose={() => props.onShow(null)}>
      {shown && <OpenComparison {...props} shown={shown} />}
    </PhotoModal>
  );
}

interface OpenComparisonProps extends Omit<ComparisonProps, "shownId"> {
  shown: TimelineEntry;
}

function OpenComparison({ tool, handOvers, shown, onShow }: OpenComparisonProps): ReactElement {
  const { width, height } = useLayout();
  const now = useNow();
  const wordsOf = useTransferWords(now);
  const beforeZoom = useZoom();
  const ownAfterZoom = useZoom();
  const [isLinked, setLinked] = useState(true);
  const zooms = isLinked ? [beforeZoom] : [beforeZoom, ownAfterZoom];

  const position = handOvers.indexOf(shown);
  const earlier = handOvers[position + 1];
  const later = handOvers[position - 1];

  function sightingOf(handOver: TimelineEntry): Sighting {
    const { transfer } = handOver;
    const { route, when, who } = wordsOf(handOver);
    return {
      ...transfer,
      recordedAt: transfer.orderedAt,
      title: route,
      detail: `${when} · ${who}`,
    };
  }
  const asListed: Sighting = {
    id: tool.id,
    photoKeys: photosBefore(tool, shown.transfer.orderedAt),
    title: t("The tool's own photos"),
    detail: t("Added to the inventory: {{day}}", { day: formatDay(tool.createdAt, now) }),
    comment: null,
  };
  const before = shown.previous ? sightingOf(shown.previous) : asListed;
  const after = sightingOf(shown);

  function stepTo({ transfer }: TimelineEntry): void {
    zooms.forEach((zoom) => zoom.reset());
    onShow(transfer.id);
  }

  function toggleLink(): void {
    ownAfterZoom.settle(beforeZoom.lens.get());
    setLinked(!isLinked);
  }

  return (
    <>
      <PhotoHeader
        title={t("Before and after")}
        subtitle={isLinked ? t("Both photos zoom together") : t("Each photo zooms by itself")}
        closeLabel={t("Close comparison")}
        onClose={() => onShow(null)}
        action={
          <IconButton
            icon={isLinked ? "link" : "link-off"}
            label={isLinked ? t("Zoom separately") : t("Zoom together")}
            variant="onHero"
            onPress={toggleLink}
          />
        }
      />
      <View style={[styles.panes, width > height && styles.sideBySide]}>
        <ComparisonPane
          key={`before-${before.id}`}
          side="before"
          sighting={before}
          zoom={beforeZoom}
        />
        <ComparisonPane
          key={`after-${after.id}`}
          side="after"
          sighting={after}
          zoom={isLinked ? beforeZoom : ownAfterZoom}
        />
      </View>
      <PhotoToolbar>
        <StepButton direction="earlier" onPress={earlier && (() => stepTo(earlier))} />
        <ZoomButtons zooms={zooms} />
        <StepButton direction="later" onPress={later && (() => stepTo(later))} />
      </PhotoToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  sideBySide: { flexDirection: "row" },
});
