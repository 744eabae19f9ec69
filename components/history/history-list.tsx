import { type ReactElement, useState } from "react";

import { DeleteNoteSheet } from "@/components/notes/delete-note-sheet";
import { NoteCard } from "@/components/notes/note-card";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { ServiceCard } from "@/components/service/service-card";
import { ServiceTotal } from "@/components/service/service-total";
import { StockChangeCard } from "@/components/stock/stock-change-card";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { needsApproval } from "@/domain/company/permissions";
import type { EntryOf, HistoryEntry, HistoryTab } from "@/domain/records/history";
import { serviceLogOf } from "@/domain/records/service-log";
import { comparableHandOvers, timelineOf } from "@/domain/records/transfer-timeline";
import type { Tool } from "@/domain/tools/tool";
import { useCompany, useMe } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";
import { useHasLasted } from "@/hooks/use-has-lasted";
import { useNow } from "@/hooks/use-now";

import { CheckCard } from "./check-card";
import { Comparison } from "./comparison";
import type { Album } from "./entry-photo";
import { HistoryEnd } from "./history-end";
import { OutdatedBanner } from "./outdated-banner";
import { TimelineRow } from "./timeline-row";
import { TransferCard } from "./transfer-card";
import { useToolHistory } from "./use-tool-history";

/** With signal the server answers well within this, and the screen should not jump for it. */
const QUICK_ANSWER_MS = 3000;

interface HistoryListProps {
  tool: Tool;
  kind: HistoryTab;
  /** Scrolls with the entries, above them. */
  header: ReactElement;
  onScroll: (offset: number) => void;
}

/** Cards are recycled as they scroll, so whatever they open is held here. */
export function HistoryList({ tool, kind, header, onScroll }: HistoryListProps): ReactElement {
  const now = useNow();
  const { entriesOf, extentOf, tabOf, mayBeOutdated, loadedAtOf, isBehind } = useToolHistory(
    tool.id,
  );
  const isOffline = useConnection() === "offline";
  const isAnswerLate = useHasLasted(mayBeOutdated(kind), QUICK_ANSWER_MS);
  const saysOutdated = mayBeOutdated(kind) && (isOffline || isAnswerLate);
  const queuedAreRequests = needsApproval(useMe(), useCompany());
  const [album, setAlbum] = useState<Album | null>(null);
  const [comparedId, setComparedId] = useState<string | null>(null);
  const [noteToDelete, setNoteToDelete] = useState<EntryOf<"note"> | null>(null);

  const tab = tabOf(kind);
  const serviceLog = serviceLogOf(entriesOf("service"));
  const entries: HistoryEntry[] =
    kind === "service" ? serviceLog.map(({ entry }) => entry) : tab.entries;
  const handOvers = timelineOf(entriesOf("transfer"), {
    queuedAreRequests,
    mayHaveGaps: isBehind || isOffline,
  });
  const comparable = comparableHandOvers(handOvers, {
    tool,
    hasOlder: isBehind || extentOf("transfer") !== "whole",
  });
  const lacksSome =
    kind === "transfer" && (isBehind || handOvers.some(({ followsGap }) => followsGap));

  function cardOf(entry: HistoryEntry, index: number): ReactElement | null {
    switch (entry.kind) {
      case "service": {
        const line = serviceLog[index];
        return line ? <ServiceCard line={line} tool={tool} now={now} onView={setAlbum} /> : null;
      }
      case "check":
        return <CheckCard check={entry} now={now} onView={setAlbum} />;
      case "note":
        return <NoteCard note={entry} now={now} onDelete={() => setNoteToDelete(entry)} />;
      case "returnUpdate":
      case "tagging":
        return null;
      case "stock":
        return <StockChangeCard entry={entry} now={now} />;
      case "transfer": {
        const handOver = handOvers.find(({ transfer }) => transfer.id === entry.id);
        if (!handOver) return null;
        const onCompare = comparable.includes(handOver) ? () => setComparedId(entry.id) : undefined;
        return (
          <TransferCard handOver={handOver} now={now} onView={setAlbum} onCompare={onCompare} />
        );
      }
    }
  }

  return (
    <>
      <ScreenList
        data={entries}
        keyExtractor={(entry) => `${entry.kind}/${entry.id}`}
        getItemType={(entry) => entry.kind}
        renderItem={({ item, index }) => (
          <TimelineRow state={item.state}>{cardOf(item, index)}</TimelineRow>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <>
            {header}
            {saysOutdated && (
              <OutdatedBanner loadedAt={loadedAtOf(kind)} lacksTransfers={lacksSome && isOffline} />
            )}
            {kind === "service" && (
              <ServiceTotal log={serviceLog} isWhole={extentOf(kind) === "whole"} />
            )}
          </>
        }
        ListFooterComponent={
          <HistoryEnd
            kind={kind}
            extent={tab.extent}
            isEmpty={entries.length === 0 && !lacksSome && !mayBeOutdated(kind)}
            onShowOlder={tab.showOlder}
          />
        }
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      />
      <PhotoViewer
        photoKeys={[]}
        title=""
        {...album}
        openAt={album && 0}
        onClose={() => setAlbum(null)}
      />
      <Comparison tool={tool} handOvers={comparable} shownId={comparedId} onShow={setComparedId} />
      <DeleteNoteSheet note={noteToDelete} onClose={() => setNoteToDelete(null)} />
    </>
  );
}
