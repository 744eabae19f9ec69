import type { Choices } from "@/domain/import/choices";
import { type ImportField, withColumn } from "@/domain/import/columns";
import { sheetOf } from "@/domain/import/list-rows";
import { type ImportPreview, previewImport } from "@/domain/import/preview";
import { type OpenImport, type Review, startReview } from "@/domain/import/review";
import { type ReviewRow, reviewRowsOf } from "@/domain/import/review-rows";
import type { Sheet } from "@/domain/import/sheet";
import { useCompanyView } from "@/hooks/use-company-view";
import { useMemo } from "react";

import { type Import, useImport } from "./use-import";

/** A file as it now reads, and the ways to have it read otherwise. */
export interface Reviewing extends OpenImport {
  sheet: Sheet;
  preview: ImportPreview;
  rows: ReviewRow[];
  job: Import;
  /** Nothing can be changed while rows are on their way. */
  isLocked: boolean;
  readFrom: (table: number, headerRow?: number) => void;
  setColumn: (column: number, field: ImportField | null) => void;
  choose: (choices: Partial<Choices>) => void;
  tick: (rows: readonly number[], isTicked: boolean) => void;
}

/** Reading 2,000 rows is slow, so it is not done again when only the company's tools change. */
function usePreview(sheet: Sheet, { columns, choices }: Review): ImportPreview {
  const { members, people, projects, categories } = useCompanyView((view) => view.mirror);
  return useMemo(
    () => previewImport(sheet, columns, { members, people, projects, categories }, choices),
    [sheet, columns, members, people, projects, categories, choices],
  );
}

export function useReviewing(
  { file, review }: OpenImport,
  onChange: (review: Review) => void,
): Reviewing {
  const { table, headerRow, columns, choices } = review;
  const sheet = useMemo(
    () => sheetOf(file.tables[table]?.rows ?? [], headerRow),
    [file, table, headerRow],
  );
  const preview = usePreview(sheet, review);
  const job = useImport(file.name, preview.tools, choices);
  const choose: Reviewing["choose"] = (more) =>
    onChange({ ...review, choices: { ...choices, ...more } });

  return {
    file,
    review,
    sheet,
    preview,
    rows: reviewRowsOf(sheet, preview, job.plan),
    job,
    isLocked: job.start.isRunning,
    readFrom: (...place) => onChange(startReview(file, ...place)),
    setColumn: (column, field) =>
      onChange({ ...review, columns: withColumn(columns, column, field) }),
    choose,
    tick: (rows, isTicked) =>
      choose({
        ticks: [...choices.ticks, ...rows.map((row): [number, boolean] => [row, isTicked])],
      }),
  };
}
