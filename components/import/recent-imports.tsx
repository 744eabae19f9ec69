import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { RowGroup } from "@/components/ui/row-group";
import type { ImportRun } from "@/domain/import/import-run";
import { describeRun, describeUndo } from "@/domain/import/merge/run-words";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { useNow } from "@/hooks/use-now";

import { UndoImportSheet } from "./undo-import-sheet";
import { useRecentImports } from "./use-recent-imports";

function RunRow({ run, onUndo }: { run: ImportRun; onUndo: () => void }): ReactElement {
  const now = useNow();
  const { id, fileName, undo, at } = run;
  const title = fileName ?? t("An earlier import");
  if (undo?.isFinished) {
    return (
      <ListRow
        icon="undo"
        tone="grey"
        title={title}
        subtitle={describeUndo(undo)}
        pill={<Pill label={t("Undone")} tone="grey" />}
      />
    );
  }
  return (
    <ListRow
      icon="description"
      title={title}
      subtitle={`${describeRun(run)} · ${formatMoment(at, now)}`}
      action={
        id !== null && (
          <Button
            label={undo ? t("Finish undoing") : t("Undo")}
            variant="link"
            size="medium"
            onPress={onUndo}
          />
        )
      }
    />
  );
}

export function RecentImports(): ReactElement | null {
  const runs = useRecentImports();
  const [undoingId, setUndoingId] = useState<string | null>(null);
  if (runs.length === 0) return null;

  return (
    <Section label={t("Recent imports")}>
      <RowGroup>
        {runs.map((run) => (
          <RunRow key={run.id ?? run.at} run={run} onUndo={() => setUndoingId(run.id)} />
        ))}
      </RowGroup>
      <UndoImportSheet runId={undoingId} onClose={() => setUndoingId(null)} />
    </Section>
  );
}
