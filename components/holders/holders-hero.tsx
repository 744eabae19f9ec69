import type { ReactElement, ReactNode } from "react";

import { SettingsButton } from "@/components/navigation/settings-button";
import { Hero } from "@/components/ui/layout/hero";
import type { HeroCount } from "@/components/ui/layout/hero-counts";
import { useCompanyView } from "@/hooks/use-company-view";

interface HoldersHeroProps {
  title: string;
  counts: readonly HeroCount[];
  /** Goes beside the Settings button. */
  action?: ReactNode;
}

export function HoldersHero({ title, counts, action }: HoldersHeroProps): ReactElement {
  const companyName = useCompanyView((view) => view.company.name);
  return (
    <Hero
      eyebrow={companyName}
      title={title}
      counts={counts}
      actions={
        <>
          {action}
          <SettingsButton />
        </>
      }
    />
  );
}
