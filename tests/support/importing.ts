import { randomUUID } from "node:crypto";

import { applyCost, applyRow, buildImportedTool } from "@/domain/import/merge/apply-row";
import { namesFor } from "@/domain/import/merge/names";
import { planImport } from "@/domain/import/merge/plan";
import { sendRows } from "@/domain/import/merge/send-rows";
import { byId, EMPTY_MIRROR, withTools } from "@/domain/mirror/mirror";
import { NO_COST } from "@/domain/tools/cost";

import { at } from "./builders";
import { previewOf } from "./import";

const TODAY = "2027-01-04";

/** A mirror with the costs that an admin reads beside it. */
export const anInventory = ({ tools = [], ...fields } = {}) =>
  withTools({ ...EMPTY_MIRROR, sameAs: new Map(), costs: new Map(), ...fields }, tools);

export const planOf = (file, inventory = anInventory(), choices = {}) =>
  planImport(previewOf(file, inventory, choices).tools, inventory, TODAY, choices);

/** The inventory after the file is imported by the server's rules, but with no server. */
export function afterImport(file, inventory = anInventory(), choices = {}) {
  const { rows } = planOf(file, inventory, choices);
  const owner = { companyId: "acme", userId: "olga" };
  const names = namesFor(
    rows.map(({ tool }) => tool),
    inventory,
    owner,
    randomUUID,
  );
  const context = { names, byMemberId: "olga", at: at("07:00"), today: TODAY };
  const costs = new Map(inventory.costs);

  const tools = rows.map(({ tool: row, toolId }) => {
    const id = toolId ?? row.id ?? `${inventory.tools.length}-${row.row}`;
    const tool = toolId
      ? applyRow(inventory.toolsById.get(id), row, context)
      : buildImportedTool(row, { id, companyId: "acme", createdAt: context.at }, context);
    costs.set(id, applyCost(costs.get(id) ?? NO_COST, row));
    return { ...tool, importedAt: context.at, revision: tool.revision + 1 };
  });
  const { people, projects, categories } = names;
  return withTools({ ...inventory, people, projects, categories, costs }, tools);
}

/** What an admin's device would hold of a company in the emulator. */
export async function readInventory({ data, list }) {
  const [tools, ...lists] = await Promise.all(
    ["tools", "members", "people", "projects", "categories"].map(list),
  );
  const [members, people, projects, categories] = lists.map(byId);
  const costs = new Map((await data.toolCosts.get()).docs.map((each) => [each.id, each.data()]));
  return anInventory({ tools, members, people, projects, categories, costs });
}

export const sendPlan = (backend, admin, plan, runId = randomUUID()) =>
  sendRows(plan, { runId, fileName: "tools.csv" }, (call) =>
    backend.call(admin, "importRows", call),
  );

/** Imports the file as the app does. Null if there is nothing to send. */
export const importFile = async (backend, company, file) =>
  sendPlan(backend, company.admin, planOf(file, await readInventory(company)));

export async function undoImport(backend, admin, { run }) {
  const tally = await backend.call(admin, "undoImport", { runId: run.id });
  return tally.isFinished ? tally : undoImport(backend, admin, { run });
}
