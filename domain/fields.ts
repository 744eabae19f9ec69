import { z } from "zod";

import { t } from "./language/words";
import {
  MAX_ADDRESS_LENGTH,
  MAX_CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_TEXT_LENGTH,
} from "./limits";

/** Control characters other than tabs and line breaks, and the unseen marks that pasting brings along. */
const INVISIBLE = /[^\P{Cc}\s]|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/gu;

function tidyText(text: string): string {
  return text.replace(INVISIBLE, "").trim();
}

/** One line with single spaces, so that two names that look the same are the same. */
export function tidyName(name: string): string {
  return tidyText(name).replace(/\s+/g, " ").normalize("NFC");
}

function textUpTo(limit: number, tidy: (text: string) => string): z.ZodString {
  return z
    .string()
    .overwrite(tidy)
    .max(limit, {
      error: () =>
        t("Keep it to {{count}} characters.", {
          count: limit,
          defaultValue_one: "Keep it to {{count}} character.",
        }),
    });
}

/** A field that may be left blank. Blank is stored as null. */
function optional(text: z.ZodString): z.ZodType<string | null, string | null> {
  return text.nullable().transform((value) => value || null);
}

/** Ids become parts of document paths and file names, so they hold no separators. */
export const idField = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, { error: () => t("That is not a valid id.") });

export const nameField = textUpTo(MAX_NAME_LENGTH, tidyName).min(1, {
  error: () => t("Enter a name."),
});
export const optionalNameField = optional(textUpTo(MAX_NAME_LENGTH, tidyName));
export const optionalAddressField = optional(textUpTo(MAX_ADDRESS_LENGTH, tidyName));
export const textField = textUpTo(MAX_TEXT_LENGTH, tidyText);
export const optionalTextField = optional(textField);
export const optionalCodeField = optional(textUpTo(MAX_CODE_LENGTH, (code) => code.trim()));

export const emailField = z
  .string()
  .overwrite((address) => address.replace(/\s/g, "").toLowerCase())
  .max(MAX_EMAIL_LENGTH, { error: () => t("That email address is too long.") })
  .pipe(z.email({ error: () => t("Enter an email address, like name@company.com.") }));

/** Only what this user changed in a form, so that what someone else changed meanwhile stays. */
export function changedFields<Values extends object>(
  { shape }: { shape: Record<keyof Values, unknown> },
  before: NoInfer<Values>,
  after: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in shape) {
    if (JSON.stringify(before[field]) !== JSON.stringify(after[field]))
      changes[field] = after[field];
  }
  return changes;
}

/** As people write a number, and with nothing that could do more than dial it. */
export const optionalPhoneField = optional(
  textUpTo(MAX_PHONE_LENGTH, tidyName).regex(/^$|^\+?[\d\s().-]*\d[\d\s().-]*$/, {
    error: () => t("Enter a phone number, like 555 010 0199."),
  }),
);
