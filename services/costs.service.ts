import { doc, getDocsFromServer, type QuerySnapshot } from "firebase/firestore";

import { NO_COST, type ToolCost, toolCostSchema } from "@/domain/tools/cost";

import { fromServer } from "./connection-errors";
import { companyCollection, type CompanyServer } from "./firebase";
import { listenToQuery, parseDocument, type Stop, watchDocument } from "./listen";

const READ_DEADLINE_MS = 30_000;

/** Only an admin may read a cost, and no device keeps one. */
export function watchToolCost(
  { firebase, companyId }: CompanyServer,
  toolId: string,
  onChange: (cost: ToolCost) => void,
): Stop {
  const document = doc(companyCollection(firebase, companyId, "toolCosts"), toolId);
  return watchDocument(document, toolCostSchema, (cost) => onChange(cost ?? NO_COST));
}

function byToolId({ docs }: QuerySnapshot): Map<string, ToolCost> {
  return new Map(docs.map((each) => [each.id, parseDocument(each, toolCostSchema) ?? NO_COST]));
}

export async function fetchToolCosts({
  firebase,
  companyId,
}: CompanyServer): Promise<Map<string, ToolCost>> {
  const costs = companyCollection(firebase, companyId, "toolCosts");
  return byToolId(await fromServer(getDocsFromServer(costs), READ_DEADLINE_MS));
}

export function watchToolCosts(
  { firebase, companyId }: CompanyServer,
  onChange: (costs: Map<string, ToolCost>) => void,
): Stop {
  return listenToQuery(companyCollection(firebase, companyId, "toolCosts"), (snapshot) => {
    if (!snapshot.metadata.fromCache) onChange(byToolId(snapshot));
  });
}
