import type { CountActivity, Finding } from "@/domain/counts/count-row";
import { type Directory, holderName, isPerson } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { describeStock } from "@/domain/stock/stock";

function describeFinding(finding: Finding): string {
  switch (finding.type) {
    case "seen":
      return t("Seen");
    case "notSeen":
      return t("Not seen");
    case "missing":
      return t("Not seen, marked missing");
    case "extra":
      return t("Seen, but listed somewhere else");
    case "amount": {
      const { change, unit } = finding;
      const counted = describeStock({ amount: finding.counted, unit });
      if (change === 0) return t("Counted {{counted}}, as expected", { counted });
      return change < 0
        ? t("Counted {{counted}}, {{gap}} short", { counted, gap: -change })
        : t("Counted {{counted}}, {{gap}} over", { counted, gap: change });
    }
  }
}

export function countSentenceOf(
  { where, byMemberId }: CountActivity & { byMemberId: string },
  by: string,
  directory: Directory,
): string {
  if (where.id === byMemberId) return t("{{by}} counted their own tools", { by });
  const name = holderName(where, directory);
  return isPerson(where)
    ? t("{{by}} counted the tools with {{name}}", { by, name })
    : t("{{by}} counted the tools at {{name}}", { by, name });
}

/** The totals of a whole count, or what one of its lines found. */
export function countResultOf({ finding, load }: CountActivity): string {
  if (finding) return describeFinding(finding);
  const linesOf = (...types: Finding["type"][]): number =>
    load.filter((line) => types.includes(line.finding.type)).length;
  return t("Seen: {{seen}} · Not seen: {{notSeen}} · Extra: {{extra}}", {
    seen: linesOf("seen", "amount"),
    notSeen: linesOf("notSeen", "missing"),
    extra: linesOf("extra"),
  });
}
