import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FixedButton } from "@/components/problems/fixed-button";
import { ProblemNotices } from "@/components/problems/problem-notices";
import { Banner } from "@/components/ui/banner";
import { isPerson } from "@/domain/holders/holder";
import { formatMoment, formatSince } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { brokenReportOf } from "@/domain/tools/problems";
import {
  describeLoss,
  holderOf,
  needsHolder,
  type RetireReason,
  type Tool,
} from "@/domain/tools/tool";
import { useCompanyView, useDirectory, useIsSynced } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

const RETIRED_TITLES: Record<RetireReason, () => string> = {
  worn_out: () => t("Retired: worn out"),
  sold: () => t("Retired: sold"),
  lost: () => t("Retired: lost"),
  stolen: () => t("Retired: stolen"),
  returned: () => t("Retired: returned to vendor"),
};

/** What is out of the ordinary about a tool. Most tools have nothing here. */
export function ToolNotices({ tool }: { tool: Tool }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isStranded = needsHolder(tool, useDirectory());
  const isSynced = useIsSynced("tools", tool.id);
  const hasRefusedWork = useCompanyView((view) => view.syncStates.get(tool.id) === "refused");
  const { retirement, inServiceSince } = tool;
  const isBroken = brokenReportOf(tool) !== null;
  const whyStranded = isPerson(holderOf(tool))
    ? t("The person who has it is no longer on the crew. Transfer it to whoever has it now.")
    : t("Its project has been archived. Transfer it to whoever has it now.");

  return (
    <>
      {hasRefusedWork && (
        <Banner
          tone="red"
          icon="error-outline"
          title={t("Needs you")}
          text={t("Something you saved for this tool was turned down.")}
          onPress={() => navigation.navigate("PendingSync")}
        />
      )}
      {retirement && (
        <Banner
          tone="grey"
          icon="archive"
          title={RETIRED_TITLES[retirement.reason]()}
          text={retirement.loss ? describeLoss(retirement.loss) : formatMoment(retirement.at, now)}
        />
      )}
      {!retirement && <ProblemNotices tool={tool} />}
      {!retirement && inServiceSince !== null && (
        <Banner
          tone="purple"
          icon="build"
          title={t("Out for repair since {{day}}", { day: formatSince(inServiceSince, now) })}
          text={isBroken ? undefined : t("The next transfer puts it back to work.")}
          button={!isBroken && <FixedButton tool={tool} variant="onTint" />}
        />
      )}
      {isStranded && (
        <Banner
          tone="amber"
          icon="warning-amber"
          title={t("Needs a holder")}
          text={
            tool.stock
              ? t(
                  "Some of it is with someone who has left, or at an archived project. Transfer it or recount it.",
                )
              : whyStranded
          }
        />
      )}
      {!isSynced && (
        <Banner
          tone="amber"
          icon="cloud-upload"
          title={t("Pending sync")}
          text={t("This tool is saved on this device, and you can already hand it over.")}
        />
      )}
    </>
  );
}
