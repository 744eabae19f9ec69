import type { ReactElement } from "react";

import { SettingsButton } from "@/components/navigation/settings-button";
import { Hero } from "@/components/ui/layout/hero";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { SECTION_LABELS, type SectionName } from "@/domain/to-do/sections";
import { countToDo, type ToDoSection } from "@/domain/to-do/to-do";
import { useCompany, useMe } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

const OFFICE_COUNTS: SectionName[] = ["missingOrDisputed", "broken", "overdue", "toAnswer"];

export function ToDoHero({ sections }: { sections: readonly ToDoSection[] }): ReactElement {
  const me = useMe();
  const company = useCompany();
  const { isTablet } = useLayout();
  const counts = OFFICE_COUNTS.map((counted) => ({
    label: SECTION_LABELS[counted](),
    value: countToDo(sections.filter(({ name }) => name === counted)),
  }));
  const showsCounts = isTablet && isAdmin(me) && sections.length > 0;
  return (
    <Hero
      eyebrow={company.name}
      title={t("To do")}
      actions={<SettingsButton />}
      counts={showsCounts ? counts : undefined}
    />
  );
}
