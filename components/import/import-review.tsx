import { type ReactElement, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { ListRow } from "@/components/ui/list-row";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import type { ImportedTool } from "@/domain/import/imported-tool";
import { guessColumns } from "@/domain/import/guess-columns";
import { previewImport } from "@/domain/import/preview";
import type { RowError } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { useCompanyView } from "@/hooks/use-company-view";

import { ColumnList } from "./column-list";
import { ImportFooter } from "./import-footer";
import { ImportNotices } from "./import-notices";
import { ImportResult } from "./import-result";
import { ImportedToolCard, SkippedRowCard } from "./row-cards";
import { SaveSkippedButton } from "./save-skipped-button";
import { useImport } from "./use-import";
import type { ImportFile } from "./use-import-file";

type Tab = "tools" | "skipped" | "columns";

interface ImportReviewProps {
  file: ImportFile;
  onPickAnother: () => void;
}

export function ImportReview({ file, onPickAnother }: ImportReviewProps): ReactElement {
  const { sheet } = file;
  const mirror = useCompanyView((view) => view.mirror);
  const [columns, setColumns] = useState(() => guessColumns(sheet));
  const preview = previewImport(sheet, columns, mirror);
  const job = useImport(file.name, preview.tools);
  const { plan, result, start } = job;
  const errors = [...preview.errors, ...(result?.skipped ?? plan?.errors ?? [])].sort(
    (a, b) => a.row - b.row,
  );
  const hasNames = columns.includes("name");
  const [tab, setTab] = useState<Tab>(hasNames ? "tools" : "columns");

  if (result) {
    return (
      <ImportResult sheet={sheet} run={result.run} errors={errors} onPickAnother={onPickAnother} />
    );
  }

  const rows: Record<Tab, (ImportedTool | RowError)[]> = {
    tools: preview.tools,
    skipped: errors,
    columns: [],
  };
  const header = (
    <>
      <Card padding="none">
        <ListRow
          icon="description"
          title={file.name}
          subtitle={t("{{count}} rows", {
            count: sheet.rows.length,
            defaultValue_one: "{{count}} row",
          })}
          action={
            <IconButton
              icon="close"
              label={t("Pick another file")}
              disabled={start.isRunning}
              onPress={onPickAnother}
            />
          }
        />
      </Card>
      {!hasNames && (
        <Banner
          tone="red"
          icon="error-outline"
          text={t("No column holds the tools' names. Tap the one that does.")}
        />
      )}
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        options={[
          {
            value: "tools",
            label: t("{{count}} tools", {
              count: preview.tools.length,
              defaultValue_one: "{{count}} tool",
            }),
          },
          {
            value: "skipped",
            label: t("{{count}} skipped", {
              count: errors.length,
              defaultValue_one: "{{count}} skipped",
            }),
          },
          { value: "columns", label: t("Columns") },
        ]}
      />
      {tab === "tools" && <ImportNotices preview={preview} />}
      {tab === "skipped" && <SaveSkippedButton sheet={sheet} errors={errors} />}
      {tab === "skipped" && errors.length === 0 && (
        <Banner tone="green" icon="check-circle" text={t("Every row can be imported.")} />
      )}
      {tab === "columns" && (
        <ColumnList
          sheet={sheet}
          columns={columns}
          isLocked={start.isRunning}
          onChange={setColumns}
        />
      )}
    </>
  );

  return (
    <Screen title={t("Import tools")} body="list" footer={<ImportFooter {...job} />}>
      <ScreenList
        data={rows[tab]}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) =>
          "message" in item ? <SkippedRowCard error={item} /> : <ImportedToolCard tool={item} />
        }
        ListHeaderComponent={header}
      />
    </Screen>
  );
}
