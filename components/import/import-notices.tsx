import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { ImportPreview } from "@/domain/import/preview";
import { t } from "@/domain/language/words";
import type { Tone } from "@/theme";

const NAMES_SHOWN = 20;

interface Notice {
  names: string[];
  title: string;
  icon: IconName;
  tone: Tone;
  /** Said in place of the bare list of names. */
  subtitle?: string;
}

function listOf(names: readonly string[]): string {
  const more = names.length - NAMES_SHOWN;
  const shown = names.slice(0, NAMES_SHOWN).join(", ");
  return more > 0 ? t("{{shown}} and {{more}} more", { shown, more }) : shown;
}

function noticesOf({ newCategories, columnsLeftOut }: ImportPreview): Notice[] {
  return [
    {
      names: newCategories,
      title: t("{{count}} new categories", {
        count: newCategories.length,
        defaultValue_one: "{{count}} new category",
      }),
      icon: "category",
      tone: "green",
    },
    {
      names: columnsLeftOut,
      title: t("{{count}} columns left out", {
        count: columnsLeftOut.length,
        defaultValue_one: "{{count}} column left out",
      }),
      icon: "view-week",
      tone: "grey",
    },
  ];
}

/** What the import does besides adding tools. */
export function ImportNotices({ preview }: { preview: ImportPreview }): ReactElement | null {
  const notices = noticesOf(preview).filter(({ names }) => names.length > 0);
  if (notices.length === 0) return null;
  return (
    <RowGroup>
      {notices.map(({ names, subtitle, ...row }) => (
        <ListRow key={row.icon} {...row} subtitle={subtitle ?? listOf(names)} />
      ))}
    </RowGroup>
  );
}
