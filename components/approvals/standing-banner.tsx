import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import type { RequestStanding } from "@/domain/records/requests";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { useWhereabouts } from "@/hooks/use-company-view";

const EFFECTS = {
  overtaken: "This request won't change that.",
  elsewhere: "Confirming moves it again.",
};

interface StandingBannerProps {
  standing: RequestStanding;
  tool: Tool;
}

export function StandingBanner({ standing, tool }: StandingBannerProps): ReactElement | null {
  const whereaboutsOf = useWhereabouts();
  if (standing === "asAsked") return null;
  if (standing === "retired") {
    return (
      <Banner
        tone="grey"
        icon="block"
        title="This tool has been retired"
        text="Restore it to confirm, or decline."
      />
    );
  }
  return (
    <Banner
      tone="amber"
      icon="swap-horiz"
      title="This tool has moved since"
      text={`${whereaboutsOf(holderOf(tool))} now. ${EFFECTS[standing]}`}
    />
  );
}
