import type { ReactElement } from "react";

import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { describeMeaning, statusMeaningSchema } from "@/domain/import/cells/status-meaning";
import { t } from "@/domain/language/words";

import { PickerChip } from "./picker-chip";
import { useFirstFew } from "./use-first-few";
import type { Reviewing } from "./use-reviewing";

const STATUSES_AT_FIRST = 10;

export function StatusMeanings({ reviewing }: { reviewing: Reviewing }): ReactElement {
  const { preview, review, isLocked, choose } = reviewing;
  const [words, showMore] = useFirstFew(preview.statusWords, STATUSES_AT_FIRST);
  const options = statusMeaningSchema.options.map((value) => ({
    value,
    label: describeMeaning(value),
  }));

  return (
    <Section label={t("What each status means")}>
      <RowGroup>
        {words.map(({ key, text, rowCount, meaning }) => (
          <ListRow
            key={key}
            title={text}
            subtitle={t("{{count}} rows", { count: rowCount, defaultValue_one: "{{count}} row" })}
            action={
              <PickerChip
                subject={text}
                label={describeMeaning(meaning)}
                question={t("What does “{{text}}” mean?", { text })}
                options={options}
                value={meaning}
                disabled={isLocked}
                onSelect={(value) =>
                  choose({ statuses: [...review.choices.statuses, [key, value]] })
                }
              />
            }
          />
        ))}
        {showMore}
      </RowGroup>
    </Section>
  );
}
