import { createInstance } from "i18next";

import { currentLocale, LANGUAGE_CODES, LANGUAGES } from "./locale";
import { formatNumber } from "./numbers";

const i18next = createInstance();

void i18next.init({
  initAsync: false,
  lng: "en",
  fallbackLng: false,
  // Keys are English sentences, which have full stops and colons of their own.
  keySeparator: false,
  nsSeparator: false,
  returnEmptyString: false,
  // Nothing here becomes HTML.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGE_CODES.map((language) => [language, { translation: LANGUAGES[language].catalog }]),
  ),
});

interface Values {
  /** Picks the singular or the plural. */
  count?: number;
  /** The English for a count of one. */
  defaultValue_one?: string;
  /** Tells apart two uses of the same English that other languages word differently. */
  context?: string;
  [placeholder: string]: string | number | undefined;
}

/**
 * The English, in the reader's language. Call it when the words are needed, never while a module loads.
 *
 *     t("{{name}} has {{count}} tools", { name, count, defaultValue_one: "{{name}} has 1 tool" })
 */
export function t(english: string, values: Values = {}): string {
  const { count, defaultValue_one, context } = values;
  const replace: Values = {};
  for (const [name, value] of Object.entries(values)) {
    replace[name] = typeof value === "number" ? formatNumber(value) : value;
  }
  const { language: lng } = currentLocale();
  return i18next.t(english, {
    lng,
    count,
    context,
    replace,
    defaultValue: english,
    defaultValue_one,
    nest: false,
  });
}
