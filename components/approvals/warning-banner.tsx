import type { ComponentProps, ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import type { RequestWarning } from "@/domain/records/requests";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { useWhereabouts } from "@/hooks/use-company-view";

interface WarningBannerProps {
  warning: RequestWarning;
  tool: Tool;
}

export function WarningBanner({ warning, tool }: WarningBannerProps): ReactElement {
  const whereabouts = useWhereabouts()(holderOf(tool));
  const banners: Record<RequestWarning, ComponentProps<typeof Banner>> = {
    retired: {
      tone: "grey",
      icon: "block",
      title: "This tool has been retired",
      text: "Restore it to confirm, or decline.",
    },
    overtaken: {
      tone: "amber",
      icon: "swap-horiz",
      title: "This tool has moved since",
      text: `${whereabouts} now. This request won't change that.`,
    },
    elsewhere: {
      tone: "amber",
      icon: "swap-horiz",
      title: "This tool has moved since",
      text: `${whereabouts} now. Confirming moves it again.`,
    },
    endsRepair: {
      tone: "amber",
      icon: "build",
      title: "This tool is out for repair",
      text: "Confirming puts it back to work.",
    },
    staysInRepair: {
      tone: "amber",
      icon: "build",
      title: "This tool is out for repair",
      text: "It went out after this request was made, so it stays in repair.",
    },
    personGone: {
      tone: "amber",
      icon: "person-off",
      title: "It goes to someone who has left the crew",
      text: "Check where the tool is before you confirm.",
    },
    projectGone: {
      tone: "amber",
      icon: "archive",
      title: "It goes to a project that has been archived",
      text: "Check where the tool is before you confirm.",
    },
    requesterGone: {
      tone: "amber",
      icon: "person-off",
      title: "The person who asked has left the crew",
      text: "Check where the tool is before you confirm.",
    },
  };
  return <Banner {...banners[warning]} />;
}
