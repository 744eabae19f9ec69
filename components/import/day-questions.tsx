import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { dayOrderSchema, readDay } from "@/domain/import/cells/day-cell";
import { columnName } from "@/domain/import/sheet";
import { formatDate, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";

import { PickerChip } from "./picker-chip";
import type { Reviewing } from "./use-reviewing";

/** Asks about each column whose dates could start with the day or with the month. */
export function DayQuestions({ reviewing }: { reviewing: Reviewing }): ReactElement {
  const { sheet, preview, review, isLocked, choose } = reviewing;
  return (
    <RowGroup>
      {preview.dayQuestions.map(({ column, example, answer }) => {
        const question = t("Which day is {{example}}?", { example });
        const options = dayOrderSchema.options.flatMap((value) => {
          const day = readDay(example, value);
          return day ? { value, label: formatDate(startOf(day)) } : [];
        });
        return (
          <ListRow
            key={column}
            title={question}
            subtitle={columnName(sheet, column)}
            action={
              <PickerChip
                subject={question}
                label={options.find(({ value }) => value === answer)?.label ?? t("Choose")}
                tone={answer ? "blue" : "amber"}
                question={question}
                options={options}
                value={answer}
                disabled={isLocked}
                onSelect={(order) =>
                  choose({ dayOrders: [...review.choices.dayOrders, [column, order]] })
                }
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
