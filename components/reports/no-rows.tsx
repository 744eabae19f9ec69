import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import type { IllustrationName } from "@/components/ui/illustrations/illustration";
import { Skeleton } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import type { OfficeReport } from "@/domain/reports/report";
import type { ReportKind } from "@/domain/reports/request";
import { useConnection } from "@/hooks/use-connection";

import type { ServerAnswer } from "./use-server-answer";

const EMPTY: Record<ReportKind, { illustration: IllustrationName; text: () => string }> = {
  holders: { illustration: "crew", text: () => t("Tools show up here once they are handed over.") },
  jobs: {
    illustration: "projects",
    text: () => t("No tool was on a job on these days, counted items aside. Try other dates."),
  },
  service: {
    illustration: "service",
    text: () => t("No service was logged for these days. Try other dates."),
  },
  inspections: {
    illustration: "service",
    text: () => t("Log an inspection on a tool, or give its category a schedule."),
  },
  loss: {
    illustration: "allDone",
    text: () =>
      t(
        "Tools retired as lost or stolen show up here. For any others, select them in Inventory and choose Loss report.",
      ),
  },
};

interface NoRowsProps {
  kind: ReportKind;
  answer: ServerAnswer<OfficeReport>;
}

/** Stands where the table would be. */
export function NoRows({ kind, answer }: NoRowsProps): ReactElement {
  const isOffline = useConnection() === "offline";
  if (answer.value) {
    const { illustration, text } = EMPTY[kind];
    return (
      <EmptyState
        compact
        illustration={illustration}
        title={t("Nothing to report")}
        text={text()}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        compact
        illustration="offline"
        title={t("No signal")}
        text={t("The report loads when the signal is back.")}
      />
    );
  }
  if (answer.problem) {
    return (
      <EmptyState
        compact
        illustration="error"
        title={t("The report didn't load")}
        text={answer.problem.message}
      >
        <Button variant="tinted" label={t("Try again")} onPress={answer.askAgain} />
      </EmptyState>
    );
  }
  return (
    <Card aria-label={t("Loading")}>
      {(["90%", "70%", "55%", "35%"] as const).map((width) => (
        <Skeleton key={width} width={width} height={28} />
      ))}
    </Card>
  );
}
