import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Hero } from "@/components/ui/hero";
import type { HeroCount } from "@/components/ui/hero-counts";
import { IconButton } from "@/components/ui/icon-button";
import { useCompanyView } from "@/hooks/use-company-view";

interface HoldersHeroProps {
  title: string;
  counts: readonly HeroCount[];
}

export function HoldersHero({ title, counts }: HoldersHeroProps): ReactElement {
  const navigation = useNavigation();
  const companyName = useCompanyView((view) => view.company.name);
  return (
    <Hero
      eyebrow={companyName}
      title={title}
      counts={counts}
      actions={
        <IconButton
          icon="settings"
          label="Settings"
          variant="onHero"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    />
  );
}
