import type { ComponentProps, ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import type { HistoryTab } from "@/domain/records/history";
import { useConnection } from "@/hooks/use-connection";

import type { HistoryExtent } from "./use-tool-history";

/** One of a tool's histories, or that of a person or place. */
type HistoryKind = HistoryTab | "holder";

const NOTHING_YET: Record<HistoryKind, () => ComponentProps<typeof EmptyState>> = {
  transfer: () => ({
    illustration: "history",
    title: t("No transfers yet"),
    text: t("Each hand-over shows here, with photos of the tool's condition."),
  }),
  holder: () => ({
    illustration: "history",
    title: t("No transfers yet"),
    text: t("Each tool that is handed over shows here, as it comes and as it goes."),
  }),
  service: () => ({
    illustration: "service",
    title: t("No service logged"),
    text: t("Keep track of repairs, calibrations and inspections, and what they cost."),
  }),
  note: () => ({
    illustration: "notes",
    title: t("No notes yet"),
    text: t("Leave a word for whoever has it next."),
  }),
  stock: () => ({
    illustration: "history",
    title: t("Nothing used yet"),
    text: t("Each use, restock and recount shows here."),
  }),
};

interface HistoryEndProps {
  kind: HistoryKind;
  extent: HistoryExtent;
  isEmpty: boolean;
  onShowOlder: () => void;
}

/** What follows the last entry: the way to older ones, or why there are no more. */
export function HistoryEnd({
  kind,
  extent,
  isEmpty,
  onShowOlder,
}: HistoryEndProps): ReactElement | null {
  const isOffline = useConnection() === "offline";

  if (extent === "whole") return isEmpty ? <EmptyState compact {...NOTHING_YET[kind]()} /> : null;
  if (extent === "unknown") {
    if (!isOffline) return <SkeletonRows count={isEmpty ? 3 : 1} label={t("Loading history")} />;
    return (
      <Banner
        tone="grey"
        icon="cloud-off"
        title={t("This history isn't on this device")}
        text={t("It will load when you have a signal. Anything you save now is kept.")}
      />
    );
  }
  if (isOffline) {
    return (
      <Text variant="label" tone="muted" align="center">
        {t("Older entries need a signal.")}
      </Text>
    );
  }
  return (
    <Button
      label={t("Show older")}
      variant="tinted"
      size="medium"
      loading={extent === "loadingOlder"}
      onPress={onShowOlder}
    />
  );
}
