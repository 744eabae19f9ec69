import { z } from "zod";

import { countingSchema } from "@/domain/counts/count-ask";
import { idField, nameField, optionalNameField, optionalPhoneField } from "@/domain/fields";
import { updatedAtField } from "@/domain/instant";
import { sameAsField } from "@/domain/named";
import type { Owner } from "@/domain/photos/photo-keys";

/** Someone who holds tools but has no login. Unlike a member, they open nothing and take no seat. */
export const personSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  /** Who they work for, if that is not the company itself. */
  firm: z.string().nullable(),
  /** False once removed. The document stays, so that history keeps the name. */
  active: z.boolean(),
  createdBy: z.string(),
  sameAs: sameAsField,
  /** Whether `sameAs` is another person, or the member that this one became. */
  sameAsType: z.enum(["person", "member"]).nullable(),
  /** Set when the import that added it was undone. */
  isDeleted: z.boolean().optional(),
  ...countingSchema.shape,
  updatedAt: updatedAtField,
});
export type Person = z.infer<typeof personSchema>;

export const personDetailsSchema = z.object({
  name: nameField,
  phone: optionalPhoneField,
  firm: optionalNameField,
});
export type PersonDetails = z.infer<typeof personDetailsSchema>;

export const newPersonSchema = personDetailsSchema.extend({ id: idField });
export type NewPerson = z.infer<typeof newPersonSchema>;

export function buildPerson(
  { id, name, phone, firm }: NewPerson,
  { companyId, userId }: Owner,
): Person {
  return {
    id,
    companyId,
    name,
    phone,
    firm,
    active: true,
    createdBy: userId,
    sameAs: null,
    sameAsType: null,
    updatedAt: 0,
  };
}
