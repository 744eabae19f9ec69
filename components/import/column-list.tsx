import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { RowGroup } from "@/components/ui/row-group";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { type Columns, FIELD_LABELS, IMPORT_FIELDS, withColumn } from "@/domain/import/columns";
import { columnName, firstValueIn, type Sheet } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

const LEAVE_OUT = "leaveOut";
const LONGEST_SAMPLE = 40;

interface ColumnListProps {
  sheet: Sheet;
  columns: Columns;
  isLocked: boolean;
  onChange: (columns: Columns) => void;
}

export function ColumnList({ sheet, columns, isLocked, onChange }: ColumnListProps): ReactElement {
  const [picker, setPicker] = useState({ column: 0, isOpen: false });

  function choose(value: string): void {
    const field = IMPORT_FIELDS.find((each) => each === value) ?? null;
    onChange(withColumn(columns, picker.column, field));
  }

  return (
    <>
      <RowGroup>
        {columns.map((field, column) => {
          const name = columnName(sheet, column);
          const use = field ? FIELD_LABELS[field]() : t("Left out");
          return (
            <ListRow
              key={column}
              title={name}
              subtitle={
                firstValueIn(sheet, column)?.slice(0, LONGEST_SAMPLE) ??
                t("Empty", { context: "column" })
              }
              aria-label={`${name}, ${use}`}
              trailing={<Pill label={use} tone={field ? "blue" : "grey"} dot={false} />}
              disabled={isLocked}
              onPress={() => setPicker({ column, isOpen: true })}
            />
          );
        })}
      </RowGroup>
      <PickerSheet
        visible={picker.isOpen}
        title={t("What is in “{{column}}”?", { column: columnName(sheet, picker.column) })}
        options={[
          { value: LEAVE_OUT, label: t("Leave this column out") },
          ...IMPORT_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field]() })),
        ]}
        value={columns[picker.column] ?? LEAVE_OUT}
        onSelect={choose}
        onClose={() => setPicker({ ...picker, isOpen: false })}
      />
    </>
  );
}
