import { overdueKindOf } from "@/domain/due/due";
import { OVERDUE_LABELS, OVERDUE_SENTENCES } from "@/domain/due/due-words";
import { t } from "@/domain/language/words";

import { hasStanding, SHOWN_STATUS_LABELS, type Standing, type StandingFacts } from "./standing";
import type { Tool } from "./tool";

/** Something to know before a tool changes hands. A warning never stops the hand-over. */
interface WarningRule {
  standing: Standing;
  tone: "red" | "amber";
  /** A few words, for a pill. */
  label: (tool: Tool, facts: StandingFacts) => string;
  aboutOne: (tool: Tool, facts: StandingFacts) => string;
  aboutSeveral: (count: number) => string;
}

/** Worst first. The Transfer form, the scan tray, a request's card and the camera all show these. */
const WARNING_RULES: WarningRule[] = [
  {
    standing: "missing",
    tone: "red",
    label: SHOWN_STATUS_LABELS.missing,
    aboutOne: ({ name }) =>
      t("{{name}} was reported missing. A transfer marks it found.", { name }),
    aboutSeveral: (count) =>
      t("{{count}} tools were reported missing. A transfer marks them found.", {
        count,
        defaultValue_one: "{{count}} tool was reported missing. A transfer marks it found.",
      }),
  },
  {
    standing: "broken",
    tone: "red",
    label: SHOWN_STATUS_LABELS.broken,
    aboutOne: ({ name }) => t("{{name}} is broken. You can move it, but don't use it.", { name }),
    aboutSeveral: (count) =>
      t("{{count}} tools are broken. You can move them, but don't use them.", {
        count,
        defaultValue_one: "{{count}} tool is broken. You can move it, but don't use it.",
      }),
  },
  {
    standing: "in_service",
    tone: "amber",
    label: SHOWN_STATUS_LABELS.in_service,
    aboutOne: ({ name }) =>
      t("{{name}} is out for repair. A transfer puts it back to work.", { name }),
    aboutSeveral: (count) =>
      t("{{count}} tools are out for repair. A transfer puts them back to work.", {
        count,
        defaultValue_one: "{{count}} tool is out for repair. A transfer puts it back to work.",
      }),
  },
  {
    standing: "overdue",
    tone: "amber",
    label: (tool, facts) => OVERDUE_LABELS[overdueKindOf(tool, facts) ?? "inspection"](),
    aboutOne: (tool, facts) =>
      OVERDUE_SENTENCES[overdueKindOf(tool, facts) ?? "inspection"](tool.name),
    aboutSeveral: (count) =>
      t("{{count}} tools are overdue for service or return.", {
        count,
        defaultValue_one: "{{count}} tool is overdue for service or return.",
      }),
  },
];

export interface HandOverWarning extends Pick<WarningRule, "standing" | "tone"> {
  label: string;
  sentence: string;
}

/** A transfer does not put a broken tool back to work, so Broken is said in place of In repair. */
function applies({ standing }: WarningRule, tool: Tool, facts: StandingFacts): boolean {
  if (standing === "in_service" && hasStanding(tool, "broken", facts)) return false;
  return hasStanding(tool, standing, facts);
}

/** One warning of each kind that applies to any of the tools. */
export function handOverWarnings(tools: readonly Tool[], facts: StandingFacts): HandOverWarning[] {
  return WARNING_RULES.flatMap((rule) => {
    const affected = tools.filter((tool) => applies(rule, tool, facts));
    const [first, second] = affected;
    if (!first) return [];
    return {
      standing: rule.standing,
      tone: rule.tone,
      label: rule.label(first, facts),
      sentence: second ? rule.aboutSeveral(affected.length) : rule.aboutOne(first, facts),
    };
  });
}
