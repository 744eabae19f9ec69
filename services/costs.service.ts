import { doc } from "firebase/firestore";

import { NO_COST, type ToolCost, toolCostSchema } from "@/domain/tools/cost";

import { companyCollection, type CompanyServer } from "./firebase";
import { type Stop, watchDocument } from "./listen";

/** Only an admin may read a cost, and no device keeps one. */
export function watchToolCost(
  { firebase, companyId }: CompanyServer,
  toolId: string,
  onChange: (cost: ToolCost) => void,
): Stop {
  const document = doc(companyCollection(firebase, companyId, "toolCosts"), toolId);
  return watchDocument(document, toolCostSchema, (cost) => onChange(cost ?? NO_COST));
}
