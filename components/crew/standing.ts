import { type Member, ROLE_LABELS } from "@/domain/member";
import { isAdmin } from "@/domain/permissions";
import type { Tone } from "@/theme";

export function standingOf(member: Member): { label: string; tone: Tone } {
  if (!member.active) return { label: "Removed", tone: "grey" };
  return { label: ROLE_LABELS[member.role], tone: isAdmin(member) ? "purple" : "blue" };
}
