import type { ReactElement } from "react";

import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { PickerOption } from "@/components/ui/sheets/picker-sheet";
import {
  type Directory,
  HOLDER_KINDS,
  HOLDER_RULES,
  holderKey,
  holderName,
  holdersOfKind,
  isGone,
} from "@/domain/holders/holder";
import { PROJECT_KIND_LABELS } from "@/domain/holders/project";
import { type NamedHolder, newHolderKindSchema } from "@/domain/import/imported-tool";
import { t } from "@/domain/language/words";
import { useDirectory } from "@/hooks/use-company-view";

import { PickerChip } from "./picker-chip";
import { useFirstFew } from "./use-first-few";
import type { Reviewing } from "./use-reviewing";

const NAMES_AT_FIRST = 6;
const KIND_LABELS = { person: (): string => t("Person"), ...PROJECT_KIND_LABELS };

interface HolderOption extends PickerOption {
  holder: NamedHolder | null;
}

function valueOf(holder: NamedHolder | null): string {
  if (!holder) return "leaveOut";
  return holder.type === "new" ? holder.kind : holderKey(holder);
}

function optionFor(holder: NamedHolder | null, label: string, subtitle?: string): HolderOption {
  return { value: valueOf(holder), label, subtitle, holder };
}

function existingOptions(directory: Directory): HolderOption[] {
  return HOLDER_KINDS.flatMap((type) =>
    [...holdersOfKind(type, directory).keys()].map((id) => ({ type, id })),
  )
    .filter((holder) => !isGone(holder, directory))
    .map((holder) =>
      optionFor(
        holder,
        holderName(holder, directory),
        HOLDER_RULES[holder.type].label(holder.id, directory),
      ),
    );
}

export function NewNames({ reviewing }: { reviewing: Reviewing }): ReactElement {
  const { preview, review, isLocked, choose } = reviewing;
  const existing = existingOptions(useDirectory());
  const [names, showMore] = useFirstFew(preview.newNames, NAMES_AT_FIRST);

  return (
    <Section label={t("New names: who or what are they?")}>
      <RowGroup>
        {names.map(({ key, name, holder }) => {
          const options = [
            ...newHolderKindSchema.options.map((kind) =>
              optionFor({ type: "new", kind, name }, KIND_LABELS[kind]()),
            ),
            optionFor(null, t("Left out")),
            ...existing,
          ];
          const optionWith = (value: string): HolderOption | undefined =>
            options.find((option) => option.value === value);
          return (
            <ListRow
              key={key}
              title={name}
              action={
                <PickerChip
                  subject={name}
                  label={optionWith(valueOf(holder))?.label ?? t("Choose")}
                  tone={holder ? "blue" : "grey"}
                  question={t("Who or what is “{{name}}”?", { name })}
                  options={options}
                  value={valueOf(holder)}
                  disabled={isLocked}
                  onSelect={(value) =>
                    choose({
                      holders: [
                        ...review.choices.holders,
                        [key, optionWith(value)?.holder ?? null],
                      ],
                    })
                  }
                />
              }
            />
          );
        })}
        {showMore}
      </RowGroup>
    </Section>
  );
}
