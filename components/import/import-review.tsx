import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { EXCESS_MESSAGES } from "@/domain/import/file-size";
import type { OpenImport, Review } from "@/domain/import/review";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";

import { ColumnList } from "./column-list";
import { DayQuestions } from "./day-questions";
import { FileHeading } from "./file-heading";
import { ImportDetails } from "./import-details";
import { ImportFooter } from "./import-footer";
import { ImportResult } from "./import-result";
import { LimitNotice } from "./limit-notice";
import { type ReviewTab, tabsOf } from "./review-tabs";
import { ReviewRowCard } from "./row-cards";
import { RowMends } from "./row-mends";
import { SaveSkippedButton } from "./save-skipped-button";
import { SheetTable } from "./sheet-table";
import { type Reviewing, useReviewing } from "./use-reviewing";

interface ImportReviewProps extends OpenImport {
  onChange: (review: Review) => void;
  onImported: () => void;
  onPickAnother: () => void;
}

function obstacleOf({ file, review }: Reviewing): string | null {
  const excess = file.tables[review.table]?.excess;
  if (excess) return EXCESS_MESSAGES[excess]();
  return review.columns.includes("name")
    ? null
    : t("No column holds the tools' names. Tap the one that does.");
}

export function ImportReview({
  onChange,
  onImported,
  onPickAnother,
  ...open
}: ImportReviewProps): ReactElement {
  const { isWide } = useLayout();
  const reviewing = useReviewing(open, onChange);
  const { sheet, preview, job, isLocked } = reviewing;
  const { plan, result } = job;
  const obstacle = obstacleOf(reviewing);
  const [pickedTab, setTab] = useState<ReviewTab>(obstacle ? "choices" : "toImport");

  const reportImported = useEffectEvent(onImported);
  useEffect(() => {
    if (result) reportImported();
  }, [result]);

  const errors = [...preview.errors, ...(result?.skipped ?? plan?.errors ?? [])].sort(
    (a, b) => a.row - b.row,
  );
  if (result) {
    return (
      <ImportResult sheet={sheet} run={result.run} errors={errors} onPickAnother={onPickAnother} />
    );
  }

  const tabs = tabsOf(reviewing.rows, isWide);
  const tab = tabs.find(({ value }) => value === pickedTab) ?? tabs[0];
  const nameCount = preview.newNames.length;
  const header = (
    <>
      <FileHeading reviewing={reviewing} onPickAnother={onPickAnother} />
      {obstacle && <Banner tone="red" icon="error-outline" text={obstacle} />}
      {!isLocked && <LimitNotice reviewing={reviewing} />}
      {preview.dayQuestions.length > 0 && <DayQuestions reviewing={reviewing} />}
      <SegmentedTabs options={tabs} value={tab.value} onChange={setTab} />
      {tab.value === "skipped" && !isLocked && <RowMends reviewing={reviewing} />}
      {tab.value === "skipped" && <SaveSkippedButton sheet={sheet} errors={errors} />}
    </>
  );
  const isDayUnknown = preview.dayQuestions.some(({ answer }) => !answer);
  const footer = (
    <ImportFooter
      {...job}
      waitsFor={isDayUnknown ? t("First answer the question about dates.") : null}
    />
  );

  if (isWide) {
    return (
      <Screen title={t("Import tools")} width="grid" footer={footer}>
        {header}
        <SheetTable key={tab.value} rows={tab.rows} reviewing={reviewing} />
        <ImportDetails reviewing={reviewing} />
      </Screen>
    );
  }

  return (
    <Screen title={t("Import tools")} body="list" footer={footer}>
      <ScreenList
        data={tab.rows}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <ReviewRowCard item={item} reviewing={reviewing} />}
        ListHeaderComponent={
          <>
            {header}
            {tab.value === "toImport" && nameCount > 0 && (
              <Banner
                tone="blue"
                icon="person-add"
                text={t("{{count}} new people and places to check", {
                  count: nameCount,
                  defaultValue_one: "{{count}} new person or place to check",
                })}
                onPress={() => setTab("choices")}
              />
            )}
            {tab.value === "choices" && !obstacle && <ImportDetails reviewing={reviewing} />}
            {tab.value === "choices" && <ColumnList reviewing={reviewing} />}
          </>
        }
      />
    </Screen>
  );
}
