import { saveTool } from "@/functions/shared/tools";

/** Stores a change to a tool, as if someone on another device had made it. */
export async function changeTool({ data }, tool, fields) {
  const batch = data.company.firestore.batch();
  saveTool(batch, data, { ...tool, ...fields });
  await batch.commit();
}
