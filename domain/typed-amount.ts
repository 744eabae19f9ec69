import { z } from "zod";

import { currencySignOf, formatForTyping, hasCents, hasDecimalComma } from "./language/numbers";
import { t } from "./language/words";

const CURRENCY = /^(?:[A-Z]{0,2}[$€£]|USD)\s*|\s*(?:[$€£]|USD)$/gi;
const LEADING_MINUS = /^(\D*)[-−]/;

/** The ways that people write a number. Each captures its whole part and its fraction. */
const NOTATIONS = [
  /^(\d*)(?:\.(\d*))?$/, // 1250.50
  /^(\d*),(\d{0,2})$/, // 1250,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,250.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.250,50
  /^([1-9]\d{0,2}(?:[\s']\d{3})+)(?:[.,](\d*))?$/, // 1 250,50
];

/** The notations put the decimal point first, so where a comma is usual the two marks trade places. */
function withDecimalPoint(typed: string): string {
  return hasDecimalComma() ? typed.replace(/[.,]/g, (mark) => (mark === "." ? "," : ".")) : typed;
}

/** Every number that the text could mean: "1.250" gives 1.25 and 1250. */
function readingsOf(typed: string): number[] {
  if (!/\d/.test(typed)) return [];
  const sign = LEADING_MINUS.test(typed) ? "-" : "";
  const digits = typed.replace(LEADING_MINUS, "$1").trim().replace(CURRENCY, "");
  return NOTATIONS.flatMap((notation) => {
    const [, whole, fraction = ""] = notation.exec(digits) ?? [];
    return whole === undefined ? [] : [Number(`${sign}${whole.replace(/\D/g, "")}.${fraction}`)];
  });
}

/**
 * An amount as a person types it, to two decimal places, or null when left blank. Text that could
 * mean two amounts is refused, because the wrong guess would be out by a thousand times.
 */
export const typedAmountField = z
  .string()
  .trim()
  .max(30, { error: () => t("That number is too long.") })
  .transform((typed, context): number | null => {
    const refuse = (message: string): never => {
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    };
    if (typed === "") return null;

    const [amount, other] = readingsOf(withDecimalPoint(typed));
    if (amount === undefined)
      return refuse(
        t("Enter a number, like 40 or {{example}}.", { example: formatForTyping(12.5, 2) }),
      );
    const rounded = Number(amount.toFixed(2));
    if (other !== undefined)
      return refuse(
        t("That reads two ways. Type {{other}} or {{rounded}}.", {
          other: formatForTyping(other),
          rounded: formatForTyping(rounded),
        }),
      );
    return rounded === amount ? rounded : refuse(t("Use at most two decimal places."));
  });

/** An amount of money as a person types it, in hundredths of the currency. */
export function typedCentsField(currency: string): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((typed) => typed.replace(currency, " ").replace(currencySignOf(currency), " "))
    .pipe(typedAmountField)
    .refine((amount) => amount === null || hasCents(currency) || Number.isInteger(amount), {
      error: () => t("{{currency}} has no cents. Enter a whole number.", { currency }),
    })
    .transform((amount) => (amount === null ? null : Math.round(amount * 100)));
}
