import { z } from "zod";

import type { Tool } from "./tool";

export const categorySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  nameLower: z.string(),
});
export type Category = z.infer<typeof categorySchema>;

export const STARTER_CATEGORIES = [
  "Drills",
  "Saws",
  "Hand tools",
  "Measuring",
  "Ladders",
  "Power and air",
];

/** Tools that are not retired, by their category's id. */
export function countByCategory(tools: readonly Tool[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const { categoryId, status } of tools) {
    if (categoryId === null || status === "retired") continue;
    counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts;
}
