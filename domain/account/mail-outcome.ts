import { z } from "zod";

/**
 * What became of an email.
 * - `sent`: the mail server took it.
 * - `refused`: the mail server will never take it, as with an address that does not exist.
 * - `failed`: it did not go, but a later try may.
 * - `unconfirmed`: the mail server has not answered, so it may or may not arrive.
 */
export const mailOutcomeSchema = z.enum(["sent", "refused", "failed", "unconfirmed"]);
export type MailOutcome = z.infer<typeof mailOutcomeSchema>;
