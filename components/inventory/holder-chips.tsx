import type { ReactElement } from "react";

import { memberOptions, projectOptions } from "@/components/tool/picker-options";
import { findHolder, type Holder, isPerson } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { useDirectory } from "@/hooks/use-company-view";

import { ChoiceChip } from "./choice-chip";

interface HolderChipsProps {
  value: Holder | null;
  onChange: (holder: Holder | null) => void;
}

/** Two chips that pick one holder between them: a person or a place. */
export function HolderChips({ value, onChange }: HolderChipsProps): ReactElement {
  const directory = useDirectory();
  const { members, people, projects } = directory;
  const personId = value && isPerson(value) ? value.id : null;
  const placeId = value?.type === "project" ? value.id : null;

  /** "Any" in one chip must not clear the other. */
  function choose(id: string | null, idBefore: string | null): void {
    if (id) onChange(findHolder(id, directory) ?? null);
    else if (idBefore) onChange(null);
  }

  return (
    <>
      <ChoiceChip
        label={t("Crew")}
        any={{ label: t("Anyone"), icon: "groups", tone: "grey" }}
        options={memberOptions([...members.values(), ...people.values()])}
        value={personId}
        onChange={(id) => choose(id, personId)}
      />
      <ChoiceChip
        label={t("Project")}
        any={{ label: t("Anywhere"), icon: "map", tone: "grey" }}
        options={projectOptions(projects.values())}
        value={placeId}
        onChange={(id) => choose(id, placeId)}
      />
    </>
  );
}
