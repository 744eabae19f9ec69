import type { ComponentProps, ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";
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
      title: t("This tool has been retired"),
      text: t("Restore it to confirm, or decline."),
    },
    overtaken: {
      tone: "amber",
      icon: "swap-horiz",
      title: t("This tool has moved since"),
      text: t("{{whereabouts}} now. This request won't change that.", { whereabouts }),
    },
    elsewhere: {
      tone: "amber",
      icon: "swap-horiz",
      title: t("This tool has moved since"),
      text: t("{{whereabouts}} now. Confirming moves it again.", { whereabouts }),
    },
    tooFew: {
      tone: "amber",
      icon: "inventory-2",
      title: t("It asks for more than is on record there"),
      text: t("If you confirm it, the item will need a recount."),
    },
    endsRepair: {
      tone: "amber",
      icon: "build",
      title: t("This tool is out for repair"),
      text: t("Confirming puts it back to work."),
    },
    staysInRepair: {
      tone: "amber",
      icon: "build",
      title: t("This tool is out for repair"),
      text: t("It went out after this request was made, so it stays in repair."),
    },
    personGone: {
      tone: "amber",
      icon: "person-off",
      title: t("It goes to someone who has left the crew"),
      text: t("Check where the tool is before you confirm."),
    },
    projectGone: {
      tone: "amber",
      icon: "archive",
      title: t("It goes to a project that has been archived"),
      text: t("Check where the tool is before you confirm."),
    },
    requesterGone: {
      tone: "amber",
      icon: "person-off",
      title: t("The person who asked has left the crew"),
      text: t("Check where the tool is before you confirm."),
    },
  };
  return <Banner {...banners[warning]} />;
}
