import { type Member, ROLE_LABELS } from "@/domain/company/member";
import { isAdmin } from "@/domain/company/permissions";
import type { Person } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import type { Tone } from "@/theme";

export function standingOf(member: Member | Person): { label: string; tone: Tone } {
  if (!member.active) return { label: t("Removed"), tone: "grey" };
  if (!("role" in member)) return { label: t("No login"), tone: "grey" };
  return { label: ROLE_LABELS[member.role](), tone: isAdmin(member) ? "purple" : "blue" };
}
