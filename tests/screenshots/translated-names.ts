import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { ROOT } from "@/dev/stack/paths";

type Name = string | RegExp;
type Catalog = Record<string, string>;

interface Sentence {
  english: string;
  translation: string;
}

const PLACEHOLDER = /\{\{(\w+)\}\}/g;
const PLURAL_OR_CONTEXT = /(_[a-zA-Z]+)+$/;
const PLURAL_WITH_SINGULAR = /\bt\(\s*"([^"]+)",\s*\{[^}]*defaultValue_one:\s*"([^"]+)"/g;

const escape = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
const hasWords = (sentence: string) => /[a-z]/i.test(sentence.replace(PLACEHOLDER, ""));

/** A catalog's keys are English plurals. The singulars are only in the source. */
function readSingulars() {
  const sources = ["app", "components", "domain", "hooks"]
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true, withFileTypes: true }),
    )
    .filter(({ name }) => /\.tsx?$/.test(name))
    .map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), "utf8"));
  const found = sources.flatMap((source) => [...source.matchAll(PLURAL_WITH_SINGULAR)]);
  return new Map(found.map(([, plural, singular]) => [`${plural}_one`, singular]));
}

export function sentencesOf(catalog: Catalog): Sentence[] {
  const singulars = readSingulars();
  return Object.entries(catalog)
    .map(([key, translation]) => ({
      english: singulars.get(key) ?? key.replace(PLURAL_OR_CONTEXT, ""),
      translation,
    }))
    .filter(({ english, translation }) => translation && hasWords(english));
}

/** A sentence as the source of a pattern, with `fill` giving the pattern for each placeholder. */
function patternOf(sentence: string, fill: (placeholder: string) => string) {
  return sentence
    .split(PLACEHOLDER)
    .map((part, index) => (index % 2 === 1 ? fill(part) : escape(part)))
    .join("");
}

/** Patterns for a text that is a whole sentence. A value may be a sentence too: "Take close-up of Saw". */
function translateWhole(text: string, sentences: Sentence[]): string[] {
  return sentences.flatMap(({ english, translation }) => {
    const values = new RegExp(`^${patternOf(english, () => "(.+)")}$`).exec(text)?.slice(1);
    if (!values) return [];

    const placeholders = [...english.matchAll(PLACEHOLDER)].map(([, placeholder]) => placeholder);
    return patternOf(translation, (placeholder) => {
      const value = values[placeholders.indexOf(placeholder)];
      return value ? anyFormOf(value, sentences) : ".+";
    });
  });
}

function anyFormOf(text: string, sentences: Sentence[]) {
  return `(?:${[escape(text), ...translateWhole(text, sentences)].join("|")})`;
}

/** A pattern for a text that a screen puts together, such as "500 Tools" or "Category, Saws". */
function translateParts(text: string, sentences: Sentence[]) {
  return text
    .split(/([a-z][a-z' ]*[a-z])/i)
    .map((part, index) => (index % 2 === 1 ? anyFormOf(part, sentences) : escape(part)))
    .join("");
}

/** The plain texts in a pattern: /^(Save|Send 2)/ gives "Save" and "Send 2". */
const textsIn = ({ source }: RegExp) => source.replace(/[\\^$()]/g, "").split("|");

/** Matches what the English name matches, and the translation of every sentence that it could mean. */
export function translateName(name: Name, sentences: Sentence[], exact = false): RegExp {
  const isText = typeof name === "string";
  const pattern = isText
    ? new RegExp(exact ? `^${escape(name)}$` : escape(name), exact ? "" : "i")
    : name;
  const texts = isText ? [name] : textsIn(name);
  const start = pattern.source.startsWith("^") ? "^" : "";
  const end = pattern.source.endsWith("$") ? "$" : "";
  const number = /\d+/.exec(pattern.source)?.[0] ?? "2";

  const translations = [
    ...texts.flatMap((text) => translateWhole(text, sentences)),
    ...texts.map((text) => translateParts(text, sentences)),
    ...sentences
      .filter(({ english }) => pattern.test(english.replace(PLACEHOLDER, number)))
      .map(({ translation }) =>
        patternOf(translation, (placeholder) => (placeholder === "count" ? "\\d+" : ".+")),
      ),
  ].map((translation) => start + translation + end);
  return new RegExp([pattern.source, ...new Set(translations)].join("|"), pattern.flags);
}

/** From now on, every page and locator in this process finds translated controls by their English names. */
export function findByEnglishNames(page: Page, catalog: Catalog) {
  const sentences = sentencesOf(catalog);
  const translate = (name?: Name, exact?: boolean) => name && translateName(name, sentences, exact);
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
