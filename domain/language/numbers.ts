import { currentLocale, tagOf } from "./locale";

// Making a formatter is slow on a phone, so each is kept.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(options: Intl.NumberFormatOptions = {}): Intl.NumberFormat {
  const tag = tagOf(currentLocale());
  const key = `${tag} ${JSON.stringify(options)}`;
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(tag, options);
  formatters.set(key, formatter);
  return formatter;
}

export function formatNumber(value: number): string {
  return formatterFor().format(value);
}

/** True where the reader's region writes 1.250,50. */
export function hasDecimalComma(): boolean {
  return formatNumber(0.5).includes(",");
}

/** As a field holds it, with no thousands marks: "1250.5" or "1250,5". */
export function formatForTyping(value: number, decimals?: number): string {
  const digits = decimals === undefined ? String(value) : value.toFixed(decimals);
  return hasDecimalComma() ? digits.replace(".", ",") : digits;
}

export function hasCents(currency: string): boolean {
  return (
    formatterFor({ style: "currency", currency }).resolvedOptions().maximumFractionDigits !== 0
  );
}

/**
 * Money is stored in hundredths whatever the currency, so a change of currency keeps each figure.
 * Cents that were logged before a change to a currency without them are not rounded away.
 */
function decimalsOf(cents: number, currency: string): number {
  return hasCents(currency) || cents % 100 !== 0 ? 2 : 0;
}

/** "$1,250.50", "1.250,50 €" or "¥1,250". */
export function formatCents(cents: number, currency: string): string {
  const minimumFractionDigits = decimalsOf(cents, currency);
  return formatterFor({ style: "currency", currency, minimumFractionDigits }).format(cents / 100);
}

/** "$1,251", for a headline. */
export function formatRoundedCents(cents: number, currency: string): string {
  const whole = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return formatterFor({ style: "currency", currency, ...whole }).format(cents / 100);
}

/** Blank for no amount. */
export function formatCentsForTyping(cents: number | null, currency: string): string {
  return cents === null ? "" : formatForTyping(cents / 100, decimalsOf(cents, currency));
}

/** What stands beside the figure: "$", "S/" or "MXN". */
export function currencySignOf(currency: string): string {
  return formatCents(0, currency)
    .replace(/0([.,]0+)?/, "")
    .trim();
}
