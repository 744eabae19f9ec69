import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { ImportPreview } from "@/domain/import/preview";
import { formatCount, formatNumber } from "@/domain/language/numbers";
import type { Tone } from "@/theme";

const NAMES_SHOWN = 20;

interface Notice {
  names: string[];
  title: string;
  icon: IconName;
  tone: Tone;
  consequence?: string;
}

function listOf(names: readonly string[]): string {
  const more = names.length - NAMES_SHOWN;
  const shown = names.slice(0, NAMES_SHOWN).join(", ");
  return more > 0 ? `${shown} and ${formatNumber(more)} more` : shown;
}

function noticesOf({
  newCategories,
  newProjects,
  unknownCrew,
  columnsLeftOut,
}: ImportPreview): Notice[] {
  return [
    {
      names: newCategories,
      title: formatCount(newCategories.length, "new category", "new categories"),
      icon: "category",
      tone: "green",
    },
    {
      names: newProjects,
      title: formatCount(newProjects.length, "new project"),
      icon: "apartment",
      tone: "green",
    },
    {
      names: unknownCrew,
      title: `${formatCount(unknownCrew.length, "name")} not found in your crew`,
      icon: "person-off",
      tone: "amber",
      consequence: ". Their tools stay unassigned, unless the row names a project.",
    },
    {
      names: columnsLeftOut,
      title: `${formatCount(columnsLeftOut.length, "column")} left out`,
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
      {notices.map(({ names, consequence = "", ...row }) => (
        <ListRow key={row.icon} {...row} subtitle={listOf(names) + consequence} />
      ))}
    </RowGroup>
  );
}
