import { z } from "zod";

import { mailOutcomeSchema } from "@/domain/account/mail-outcome";
import { currencySchema } from "@/domain/company/currency";
import { inviteOfferSchema } from "@/domain/company/invite";
import { roleSchema } from "@/domain/company/member";
import { timeZoneField } from "@/domain/company/time-zone";
import { intervalSchema } from "@/domain/due/interval";
import { scheduledTypeSchema } from "@/domain/due/schedule";
import {
  emailField,
  idField,
  nameField,
  optionalNameField,
  optionalPhoneField,
} from "@/domain/fields";
import { HOLDER_KINDS } from "@/domain/holders/holder";
import { newPersonSchema, personDetailsSchema } from "@/domain/holders/person";
import { newProjectSchema, projectDetailsSchema, projectSchema } from "@/domain/holders/project";
import { LANGUAGE_CODES } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { MAX_CODE_LENGTH } from "@/domain/limits";
import { newCategorySchema } from "@/domain/tools/category";

import { nothing, type Operations } from "./operation";

/** Any text, so that a mangled link is "not found" like any other unknown one. */
const inviteCode = z.object({
  code: z.string().max(MAX_CODE_LENGTH, { error: () => t("That link is too long.") }),
});

/** For clearing out thousands of tools. Past it the server carries on, and a retry is safe. */
export const LONG_CALL = { deadlineMs: 60_000 };

export const companyOperations = {
  /** Also resends: an address has one waiting invite, whose link stays the same. */
  sendInvite: {
    access: "admin",
    input: z.object({
      email: emailField,
      /** With no language, an invite that is sent again keeps its own. */
      language: z.enum(LANGUAGE_CODES).optional(),
      /** The person with no login who is invited. An invite that is sent again keeps its own. */
      personId: idField.optional(),
      /** Makes such a person, unless the invite has one. */
      name: optionalNameField.optional(),
    }),
    output: z.object({ code: z.string(), email: z.string(), mail: mailOutcomeSchema }),
  },
  revokeInvite: { access: "admin", input: z.object({ code: idField }), output: nothing },
  previewInvite: { access: "anyone", input: inviteCode, output: inviteOfferSchema },
  /** A preview that also refuses an invite that the caller could not use. */
  checkInvite: {
    access: "signedIn",
    input: inviteCode,
    output: inviteOfferSchema.extend({
      /** The name of the caller's own empty company, which joining would delete. */
      companyToDrop: z.string().nullable(),
    }),
  },
  listOwnInvites: {
    access: "signedIn",
    input: nothing,
    output: z.object({ offers: z.array(inviteOfferSchema) }),
  },
  joinCompany: {
    access: "signedIn",
    input: inviteCode.extend({
      memberName: nameField,
      /** The caller has agreed to delete the empty company that they are in. */
      dropsCompany: z.boolean().default(false),
    }),
    output: nothing,
  },

  setRole: {
    access: "admin",
    input: z.object({ memberId: idField, role: roleSchema }),
    output: nothing,
  },
  removeMember: { access: "admin", input: z.object({ memberId: idField }), output: nothing },

  /** Two people may share a name. */
  addPerson: { access: "member", input: newPersonSchema, output: nothing },
  editPerson: {
    access: "member",
    input: z.object({ personId: idField, changes: personDetailsSchema.partial() }),
    output: nothing,
  },
  mergeHolders: {
    access: "admin",
    input: z.object({
      merged: z.object({ type: z.enum(["person", "project"]), id: idField }),
      survivor: z.object({ type: z.enum(HOLDER_KINDS), id: idField }),
    }),
    output: nothing,
  },
  setPersonActive: {
    access: "admin",
    input: z.object({ personId: idField, active: z.boolean() }),
    output: nothing,
  },

  /** If an active project has the name already, the new one is stored as the same as that one. */
  addProject: { access: "member", input: newProjectSchema, output: nothing },
  /** Takes only the fields that changed, so two people editing different fields both win. */
  editProject: {
    access: "member",
    input: z.object({ projectId: idField, changes: projectDetailsSchema.partial() }),
    output: nothing,
  },
  setProjectStatus: {
    access: "member",
    input: z.object({ projectId: idField, status: projectSchema.shape.status }),
    output: nothing,
  },

  /** Any member may, because the tool form offers it. A taken name is handled as for a project. */
  addCategory: { access: "member", input: newCategorySchema, output: nothing },
  renameCategory: {
    access: "admin",
    input: z.object({ categoryId: idField, name: nameField }),
    output: nothing,
  },
  setCategoryInterval: {
    access: "admin",
    input: z.object({
      categoryId: idField,
      type: scheduledTypeSchema,
      interval: intervalSchema.nullable(),
    }),
    output: nothing,
  },
  mergeCategories: {
    access: "admin",
    input: z.object({ categoryId: idField, survivorId: idField }),
    output: nothing,
  },
  deleteCategory: { access: "admin", input: z.object({ categoryId: idField }), output: nothing },

  renameSelf: { access: "member", input: z.object({ name: nameField }), output: nothing },
  setOwnPhone: {
    access: "member",
    input: z.object({ phone: optionalPhoneField }),
    output: nothing,
  },
  renameCompany: { access: "admin", input: z.object({ name: nameField }), output: nothing },
  setCurrency: { access: "admin", input: z.object({ currency: currencySchema }), output: nothing },
  setReceipts: {
    access: "admin",
    input: z.object({ enabled: z.boolean() }),
    output: nothing,
  },
  setTimeZone: {
    access: "admin",
    input: z.object({ timeZone: timeZoneField, onlyIfUnset: z.boolean() }),
    output: nothing,
  },
  setFieldTransfers: {
    access: "admin",
    input: z.object({ enabled: z.boolean() }),
    output: nothing,
  },

  /** A company's only member deletes the company too, and confirms that by typing its name. */
  deleteAccount: {
    access: "signedIn",
    input: z.object({ companyName: optionalNameField }),
    output: nothing,
  },
} as const satisfies Operations;
