import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { isPerson } from "@/domain/holders/holder";
import { formatMoment, formatSince } from "@/domain/language/dates";
import { holderOf, needsHolder, RETIRE_REASON_LABELS, type Tool } from "@/domain/tools/tool";
import { useCompanyView, useDirectory, useIsSynced } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

/** What is out of the ordinary about a tool. Most tools have nothing here. */
export function ToolNotices({ tool }: { tool: Tool }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isStranded = needsHolder(tool, useDirectory());
  const isSynced = useIsSynced("tools", tool.id);
  const hasRefusedWork = useCompanyView((view) => view.syncStates.get(tool.id) === "refused");
  const { retirement, inServiceSince } = tool;
  const whyStranded = isPerson(holderOf(tool))
    ? "The person who has it is no longer on the crew."
    : "Its project has been archived.";

  return (
    <>
      {hasRefusedWork && (
        <Banner
          tone="red"
          icon="error-outline"
          title="Needs you"
          text="Something you saved for this tool was turned down."
          onPress={() => navigation.navigate("PendingSync")}
        />
      )}
      {retirement && (
        <Banner
          tone="grey"
          icon="archive"
          title={`Retired: ${RETIRE_REASON_LABELS[retirement.reason]().toLowerCase()}`}
          text={formatMoment(retirement.at, now)}
        />
      )}
      {!retirement && inServiceSince !== null && (
        <Banner
          tone="purple"
          icon="build"
          title={`Out for repair since ${formatSince(inServiceSince, now)}`}
          text="The next transfer puts it back to work."
        />
      )}
      {isStranded && (
        <Banner
          tone="amber"
          icon="warning-amber"
          title="Needs a holder"
          text={`${whyStranded} Transfer it to whoever has it now.`}
        />
      )}
      {!isSynced && (
        <Banner
          tone="amber"
          icon="cloud-upload"
          title="Pending sync"
          text="This tool is saved on this device, and you can already hand it over."
        />
      )}
    </>
  );
}
