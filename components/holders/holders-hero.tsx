import type { ReactElement } from "react";

import { SettingsButton } from "@/components/navigation/settings-button";
import { Hero } from "@/components/ui/layout/hero";
import type { HeroCount } from "@/components/ui/layout/hero-counts";
import { useCompanyView } from "@/hooks/use-company-view";

interface HoldersHeroProps {
  title: string;
  counts: readonly HeroCount[];
}

export function HoldersHero({ title, counts }: HoldersHeroProps): ReactElement {
  const companyName = useCompanyView((view) => view.company.name);
  return <Hero eyebrow={companyName} title={title} counts={counts} actions={<SettingsButton />} />;
}
