import { z } from "zod";

import { mailOutcomeSchema } from "@/domain/account/mail-outcome";
import { instant } from "@/domain/instant";
import { languageField } from "@/domain/language/locale";

import { roleSchema } from "./member";

export const inviteSchema = z.object({
  /** The secret in the link, and the document's id. */
  code: z.string(),
  companyId: z.string(),
  email: z.string(),
  role: roleSchema,
  /** The person with no login whose tools and history go to whoever joins. */
  personId: z.string().nullable().default(null),
  /** What its email is written in. */
  language: languageField.default("en"),
  invitedBy: z.string(),
  sentAt: instant,
  /** What became of its latest email. Null on an invite from before this was recorded. */
  mail: mailOutcomeSchema.nullable().default(null),
  expiresAt: instant,
  usedBy: z.string().nullable(),
  isRevoked: z.boolean(),
  /** The person tried to join while every seat was taken. */
  metSeatLimit: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** What anyone who holds an invite's link may know of it. */
export const inviteOfferSchema = z.object({
  code: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  inviterName: z.string(),
  maskedEmail: z.string(),
});
export type InviteOffer = z.infer<typeof inviteOfferSchema>;

export type InviteState = "open" | "used" | "revoked" | "expired";

export function inviteStateOf(invite: Invite, now: number): InviteState {
  if (invite.usedBy !== null) return "used";
  if (invite.isRevoked) return "revoked";
  return now < invite.expiresAt ? "open" : "expired";
}

export function inviteLink(webUrl: string, code: string): string {
  return `${webUrl.replace(/\/$/, "")}/join/${code}`;
}

/** "a•••@example.com": enough for its owner to recognise, since a link can be passed around. */
export function maskEmail(email: string): string {
  return email.replace(/^(.)[^@]*/, "$1•••");
}
