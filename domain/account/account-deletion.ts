import type { Company } from "@/domain/company/company";
import { activeOf, isLastAdmin } from "@/domain/company/crew";
import type { Member } from "@/domain/company/member";
import { tidyName } from "@/domain/fields";

/** What deleting a member's account means for their company. */
export type Departure = "leaves" | "mustNameAdmin" | "closesCompany";

export function departureOf(memberId: string, members: Iterable<Member>): Departure {
  const crew = activeOf(members);
  if (!isLastAdmin(memberId, crew)) return "leaves";
  return crew.length === 1 ? "closesCompany" : "mustNameAdmin";
}

/** History and held tools go by the member's id, which says nothing about the person. */
export function asFormerMember(member: Member): Member {
  return { ...member, name: "", email: "", phone: null, active: false };
}

/** An iPhone's keyboard curls quotes, and starts with a capital. */
function asTyped(name: string): string {
  return tidyName(name).toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function namesCompany(typed: string, company: Pick<Company, "name">): boolean {
  return asTyped(typed) === asTyped(company.name);
}
