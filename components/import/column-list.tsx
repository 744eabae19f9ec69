import type { ReactElement } from "react";

import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { FIELD_LABELS, IMPORT_FIELDS, type ImportField } from "@/domain/import/columns";
import { columnName, firstValueIn } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

import { PickerChip } from "./picker-chip";
import type { Reviewing } from "./use-reviewing";

const LEAVE_OUT = "leaveOut";
const LONGEST_SAMPLE = 40;
const FIELDS_OFFERED = [...new Set<ImportField>(["extra", ...IMPORT_FIELDS])];

export function ColumnChip({
  column,
  reviewing,
}: {
  column: number;
  reviewing: Reviewing;
}): ReactElement {
  const name = columnName(reviewing.sheet, column);
  const field = reviewing.review.columns[column];
  return (
    <PickerChip
      subject={name}
      label={field ? FIELD_LABELS[field]() : t("Left out")}
      tone={field ? "blue" : "grey"}
      question={t("What is in “{{column}}”?", { column: name })}
      options={[
        { value: LEAVE_OUT, label: t("Leave this column out") },
        ...FIELDS_OFFERED.map((value) => ({ value, label: FIELD_LABELS[value]() })),
      ]}
      value={field ?? LEAVE_OUT}
      disabled={reviewing.isLocked}
      onSelect={(value) => reviewing.setColumn(column, value === LEAVE_OUT ? null : value)}
    />
  );
}

export function ColumnList({ reviewing }: { reviewing: Reviewing }): ReactElement {
  const { sheet } = reviewing;
  return (
    <Section label={t("Columns")}>
      <RowGroup>
        {sheet.headings.map((_, column) => (
          <ListRow
            key={column}
            title={columnName(sheet, column)}
            subtitle={
              firstValueIn(sheet, column)?.slice(0, LONGEST_SAMPLE) ??
              t("Empty", { context: "column" })
            }
            action={<ColumnChip column={column} reviewing={reviewing} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
