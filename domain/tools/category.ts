import { z } from "zod";

import { AppError } from "@/domain/app-error";
import { intervalsSchema } from "@/domain/due/schedule";
import { idField, nameField } from "@/domain/fields";
import { updatedAtField } from "@/domain/instant";
import { t } from "@/domain/language/words";
import { sameAsField } from "@/domain/named";

import type { Tool } from "./tool";

export const categorySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  nameLower: z.string(),
  /** How often its tools need service. Absent until an admin says. */
  intervals: intervalsSchema.optional(),
  sameAs: sameAsField,
  /** A deleted category stays stored, because that is how phones hear that it has gone. */
  isDeleted: z.boolean().default(false),
  updatedAt: updatedAtField,
});
export type Category = z.infer<typeof categorySchema>;

export const newCategorySchema = z.object({ id: idField, name: nameField });
export type NewCategory = z.infer<typeof newCategorySchema>;

export function buildCategory({ id, name }: NewCategory, companyId: string): Category {
  const nameLower = name.toLowerCase();
  return { id, companyId, name, nameLower, sameAs: null, isDeleted: false, updatedAt: 0 };
}

export function categoryNameTaken({ name }: Category): AppError {
  return new AppError("conflict", t("There is already a category called {{name}}.", { name }));
}

/** In the language of whoever starts the company. From then on they are its own words. */
export function starterCategories(): string[] {
  return [
    t("Drills"),
    t("Saws"),
    t("Hand tools"),
    t("Measuring"),
    t("Ladders"),
    t("Power and air"),
  ];
}

/** Tools that are not retired, by their category's id. */
export function countByCategory(tools: readonly Tool[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const { categoryId, status } of tools) {
    if (categoryId === null || status === "retired") continue;
    counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts;
}
