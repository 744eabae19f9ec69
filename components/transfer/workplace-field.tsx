import { type ReactElement, useState } from "react";

import { PROJECT_ICONS } from "@/components/holders/holder-looks";
import { projectOptions } from "@/components/tool/picker-options";
import { SelectField } from "@/components/ui/fields/select-field";
import { PickerList } from "@/components/ui/sheets/picker-list";
import { Sheet } from "@/components/ui/sheets/sheet";
import { type Holder, isPerson } from "@/domain/holders/holder";
import type { Project } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";

/** No id has brackets. */
const NO_PLACE = "(none)";

interface WorkplaceChoice {
  /** A project's id. */
  value: string | null;
  onChange: (projectId: string | null) => void;
}

interface WorkplaceFieldProps extends WorkplaceChoice {
  to: Holder | null;
  tools: readonly Tool[];
}

/** Where the person who gets the tools is working. It shows only once a person is chosen. */
export function WorkplaceField({
  to,
  tools,
  value,
  onChange,
}: WorkplaceFieldProps): ReactElement | null {
  const projects = useCompanyView((view) => view.projects);
  const [isOpen, setOpen] = useState(false);
  const active = [...projects.values()].filter(({ status }) => status === "active");
  if (!to || !isPerson(to) || active.length === 0) return null;
  if (tools.every(({ stock }) => stock)) return null;

  function choose(projectId: string | null): void {
    setOpen(false);
    onChange(projectId);
  }

  const chosen = projects.get(value ?? NO_PLACE);
  return (
    <>
      <SelectField
        label={t("Working at (optional)")}
        hint={
          chosen && tools.some(({ stock }) => stock) ? t("Leaves out counted items") : undefined
        }
        value={chosen?.name}
        icon={chosen && PROJECT_ICONS[chosen.kind]}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t("Working at")} scroll={false} onClose={() => setOpen(false)}>
        <WorkplaceList projects={active} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}

/** A component of its own, so that the projects are sorted only when the sheet opens. */
function WorkplaceList({
  projects,
  value,
  onChange,
}: WorkplaceChoice & { projects: readonly Project[] }): ReactElement {
  return (
    <PickerList
      options={[
        { value: NO_PLACE, label: t("No place"), icon: "location-off", tone: "grey" },
        ...projectOptions(projects),
      ]}
      value={value ?? NO_PLACE}
      searchPlaceholder={t("Search projects")}
      onSelect={(option) => onChange(option === NO_PLACE ? null : option)}
    />
  );
}
