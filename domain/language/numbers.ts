import { currentLocale, tagOf } from "./locale";

// Making a formatter is slow on a phone, so each is kept.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(currency?: string): Intl.NumberFormat {
  const tag = tagOf(currentLocale());
  const key = `${tag} ${currency}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(tag, currency ? { style: "currency", currency } : {});
  formatters.set(key, formatter);
  return formatter;
}

export function formatNumber(value: number): string {
  return formatterFor().format(value);
}

/** "$1,250.50". */
export function formatCents(cents: number, currency = "USD"): string {
  return formatterFor(currency).format(cents / 100);
}

/** "1 tool", "2,000 tools". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
