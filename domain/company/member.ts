import { z } from "zod";

import { countingSchema } from "@/domain/counts/count-ask";
import { instant, updatedAtField } from "@/domain/instant";
import { t } from "@/domain/language/words";

export const roleSchema = z.enum(["admin", "field"]);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, () => string> = {
  admin: () => t("Admin"),
  field: () => t("Field crew"),
};

export const memberSchema = z.object({
  /** Always the same as `authUserId`. */
  id: z.string(),
  companyId: z.string(),
  authUserId: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable().default(null),
  role: roleSchema,
  /** False once removed. The document stays, so that history keeps the name. */
  active: z.boolean(),
  createdAt: instant,
  ...countingSchema.shape,
  updatedAt: updatedAtField,
});
export type Member = z.infer<typeof memberSchema>;

/** A deleted account is known by its erased address, because 1.0.0 stored an English name for it. */
export function nameOfMember({ name, email, active }: Member): string {
  return !active && email === "" ? t("Former member") : name;
}
