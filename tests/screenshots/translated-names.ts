import type { Page } from "@playwright/test";

type Name = string | RegExp;
type Catalog = Record<string, string>;

const PLACEHOLDER = /\{\{(\w+)\}\}/g;
const PLURAL_OR_CONTEXT = /(_[a-zA-Z]+)+$/;

const escape = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** A sentence as the source of a pattern, with `fill` giving the pattern for each placeholder. */
function patternOf(sentence: string, fill: (placeholder: string) => string) {
  return sentence
    .split(PLACEHOLDER)
    .map((part, index) => (index % 2 === 1 ? fill(part) : escape(part)))
    .join("");
}

/** The plain texts in a pattern: /^(Save|Send 2)/ gives "Save" and "Send 2". */
const textsIn = ({ source }: RegExp) => source.replace(/[\\^$()]/g, "").split("|");

/** Matches what the English name matches, and the translation of every sentence that it could mean. */
export function translateName(name: Name, catalog: Catalog, exact = false): RegExp {
  const isText = typeof name === "string";
  const english = isText
    ? new RegExp(exact ? `^${escape(name)}$` : escape(name), exact ? "" : "i")
    : name;
  const texts = isText ? [name] : textsIn(name);
  const start = english.source.startsWith("^") ? "^" : "";
  const end = english.source.endsWith("$") ? "$" : "";

  const translations = Object.entries(catalog).flatMap(([key, translation]) => {
    const sentence = key.replace(PLURAL_OR_CONTEXT, "");
    const whole = new RegExp(`^${patternOf(sentence, () => "(.+)")}$`);
    const values = texts.map((text) => whole.exec(text)?.slice(1)).find(Boolean);
    if (!translation || !(values || english.test(sentence.replace(PLACEHOLDER, "0")))) return [];

    const placeholders = [...sentence.matchAll(PLACEHOLDER)].map(([, placeholder]) => placeholder);
    const pattern = patternOf(translation, (placeholder) => {
      const value = values?.[placeholders.indexOf(placeholder)];
      return value ? `(?:${escape(value)}|${escape(catalog[value] || value)})` : ".+";
    });
    return start + pattern + end;
  });
  return new RegExp([english.source, ...new Set(translations)].join("|"), english.flags);
}

/** From now on, every page and locator in this process finds translated controls by their English names. */
export function findByEnglishNames(page: Page, catalog: Catalog) {
  const translate = (name?: Name, exact?: boolean) => name && translateName(name, catalog, exact);
  const withTexts = (options) => ({
    ...options,
    hasText: translate(options?.hasText),
    hasNotText: translate(options?.hasNotText),
  });
  const byText = (text, options) => [translate(text, options?.exact)];
  const translatedArguments = {
    getByText: byText,
    getByLabel: byText,
    getByPlaceholder: byText,
    getByRole: (role, options) => [
      role,
      { ...options, name: translate(options?.name, options?.exact) },
    ],
    locator: (selector, options) => [selector, withTexts(options)],
    filter: (options) => [withTexts(options)],
  };

  for (const prototype of [page, page.locator("body")].map(Object.getPrototypeOf)) {
    for (const [method, translated] of Object.entries(translatedArguments)) {
      const find = prototype[method];
      if (!find) continue;
      prototype[method] = function (first, second) {
        return find.apply(this, translated(first, second));
      };
    }
  }
}
