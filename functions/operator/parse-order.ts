import { parseArgs } from "node:util";

import { z } from "zod";

import { AppError, parseInput } from "@/domain/app-error";
import { emailField } from "@/domain/fields";
import { seatsField, typedSeats } from "@/domain/plan/subscription";

export const USAGE = `Usage: npm run operator -- <order>

  grant-pro EMAIL --seats N --until YYYY-MM-DD   Put this member's company on Pro
  revoke-pro EMAIL                               End that grant now
  grant-staff EMAIL                              Let this user answer support
  revoke-staff EMAIL                             Take that away
  migrate                                        Bring every company's stored data up to date`;

const OPTIONS = { seats: { type: "string" }, until: { type: "string" } } as const;

const MIGRATE_STANDS_ALONE = "migrate runs on every company, and takes nothing after it.";

const orderSchema = z.discriminatedUnion(
  "name",
  [
    z.object({
      name: z.literal("grant-pro"),
      email: emailField,
      seats: z.string("Say how many seats, like --seats 12.").pipe(typedSeats).pipe(seatsField),
      until: z.iso.date("Give the last day of Pro, like --until 2030-12-31."),
    }),
    z.strictObject(
      { name: z.enum(["revoke-pro", "grant-staff", "revoke-staff"]), email: emailField },
      "Only grant-pro takes --seats and --until.",
    ),
    z.strictObject(
      { name: z.literal("migrate"), email: z.literal("", MIGRATE_STANDS_ALONE) },
      MIGRATE_STANDS_ALONE,
    ),
  ],
  "That is not an order.",
);
export type Order = z.infer<typeof orderSchema>;
/** An order about one user, or that user's company. */
export type UserOrder = Exclude<Order, { name: "migrate" }>;

export function parseOrder(args: string[]): Order {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [name, email = "", ...extra] = positionals;
  if (extra.length > 0) throw new AppError("invalid", `"${extra.join(" ")}" was not expected.`);
  return parseInput(orderSchema, { ...values, name, email });
}
