import { z } from "zod";

import {
  MAX_ADDRESS_LENGTH,
  MAX_CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from "./limits";
import { formatCount } from "./wording";

function textUpTo(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(limit, `Keep it to ${formatCount(limit, "character")}.`);
}

/** A field that may be left blank. Blank is stored as null. */
function optional(text: z.ZodString): z.ZodType<string | null, string | null> {
  return text.nullable().transform((value) => value || null);
}

/** Ids become parts of document paths and file names, so they hold no separators. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, "That is not a valid id.");

export const nameField = textUpTo(MAX_NAME_LENGTH).min(1, "Enter a name.");
export const optionalNameField = optional(textUpTo(MAX_NAME_LENGTH));
export const optionalAddressField = optional(textUpTo(MAX_ADDRESS_LENGTH));
export const textField = textUpTo(MAX_TEXT_LENGTH);
export const optionalTextField = optional(textField);
export const optionalCodeField = optional(textUpTo(MAX_CODE_LENGTH));

export const emailField = z
  .string()
  .overwrite((address) => address.replace(/\s/g, "").toLowerCase())
  .max(MAX_EMAIL_LENGTH, "That email address is too long.")
  .pipe(z.email("Enter an email address, like name@company.com."));
