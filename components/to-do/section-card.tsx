import { type ReactElement, useState } from "react";

import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { SECTION_LABELS } from "@/domain/to-do/sections";
import type { ToDoSection } from "@/domain/to-do/to-do";

import { RowView } from "./row-views";

/** A long section must not push the others out of sight. */
const ROWS_AT_FIRST = 5;
const ROWS_A_TAP = 20;

export function SectionCard({ section: { name, rows } }: { section: ToDoSection }): ReactElement {
  const [shownCount, setShownCount] = useState(ROWS_AT_FIRST);
  return (
    <Section label={SECTION_LABELS[name]()}>
      <RowGroup>
        {rows.slice(0, shownCount).map((row) => (
          <RowView key={`${row.kind}/${row.id}`} row={row} />
        ))}
        {rows.length > shownCount && (
          <ListRow
            title={t("Show more")}
            titleTone="brand"
            value={formatNumber(rows.length - shownCount)}
            chevron={false}
            onPress={() => setShownCount(shownCount + ROWS_A_TAP)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
