import { viewOf } from "@/domain/mirror/company-view";
import { byId, EMPTY_MIRROR, withTools } from "@/domain/mirror/mirror";

import { aCompany } from "./builders";
import { ana, ben, olga } from "./to-do";

/** The fields of a rented tool that this member holds. */
export const rentedUntil = (returnBy, member) => ({
  name: "Scissor lift",
  holderType: "member",
  holderId: member.id,
  rental: { vendor: "Sunbelt", returnBy },
});

/** A company of Ana, Ben and the admin Olga, as one of them sees it. */
export function viewFor(me, tools, companyFields = {}) {
  const company = aCompany(companyFields);
  const mirror = withTools({ ...EMPTY_MIRROR, company, members: byId([ana, ben, olga]) }, tools);
  return viewOf(mirror, [], { companyId: company.id, userId: me.id });
}
