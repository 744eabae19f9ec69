import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { formatDayInSentence } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { Report } from "@/domain/tools/condition";
import { brokenReportOf, missingReportOf } from "@/domain/tools/problems";
import type { Tool } from "@/domain/tools/tool";
import { useHolderName } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

import { FixedButton } from "./fixed-button";
import { FoundButton } from "./found-sheet";

/** Who reported a tool missing or broken, beside the button that ends it. */
export function ProblemNotices({ tool }: { tool: Tool }): ReactElement {
  const nameOf = useHolderName();
  const now = useNow();
  const missing = missingReportOf(tool);
  const broken = brokenReportOf(tool);

  function describe({ byMemberId, at, text }: Report): string {
    const name = nameOf({ type: "member", id: byMemberId });
    const day = formatDayInSentence(at, now);
    return text
      ? t("{{name}}, {{day}}: “{{text}}”", { name, day, text })
      : t("{{name}}, {{day}}", { name, day });
  }

  return (
    <>
      {missing && (
        <Banner
          tone="red"
          icon="search-off"
          title={t("Missing. Seen it?")}
          text={describe(missing)}
          button={<FoundButton tool={tool} variant="onTint" />}
        />
      )}
      {broken && (
        <Banner
          tone="red"
          icon="report"
          title={t("Broken. Don't use it.")}
          text={describe(broken)}
          button={<FixedButton tool={tool} variant="onTint" />}
        />
      )}
    </>
  );
}
