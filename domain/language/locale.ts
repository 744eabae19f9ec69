import { z } from "zod";

import es from "./catalogs/es.json";

/** English is written in the source. Every other language is a catalog, keyed by that English. */
export const LANGUAGES = {
  en: { ownName: "English", catalog: {} },
  es: { ownName: "Español", catalog: es },
};

export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: unknown): code is Language {
  return typeof code === "string" && Object.hasOwn(LANGUAGES, code);
}

export const LANGUAGE_CODES = Object.keys(LANGUAGES).filter(isLanguage);

/** A language that this release lacks is read as English. */
export const languageField = z.custom<Language>(isLanguage).catch("en");

export const regionField = z.string().regex(/^([A-Z]{2}|\d{3})$/);

/** The reader's language, and the region whose way of writing dates and numbers they are used to. */
export const localeSchema = z.object({
  language: languageField,
  region: regionField.catch("US"),
});
export type Locale = z.infer<typeof localeSchema>;

export const DEFAULT_LOCALE: Locale = { language: "en", region: "US" };

let readLocale = (): Locale => DEFAULT_LOCALE;

/** The app has one reader, and the server has one for each request. Each says here how to find theirs. */
export function setLocaleSource(source: () => Locale): void {
  readLocale = source;
}

export function currentLocale(): Locale {
  return readLocale();
}

/** The same words in each of the languages, for reading what someone else's Toolhand wrote. */
export function inEveryLanguage(words: () => string): string[] {
  const readersOwn = readLocale;
  try {
    return LANGUAGE_CODES.map((language) => {
      readLocale = () => ({ ...DEFAULT_LOCALE, language });
      return words();
    });
  } finally {
    readLocale = readersOwn;
  }
}

/** As `Intl` takes it: "es-MX". */
export function tagOf({ language, region }: Locale): string {
  return `${language}-${region}`;
}

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** The user's own choice, or else the first of the device's languages that Toolhand has. */
export function localeFor(device: readonly DeviceLocale[], chosen: Language | null): Locale {
  const language = chosen ?? device.map(({ languageCode }) => languageCode).find(isLanguage);
  return localeSchema.parse({ language, region: device[0]?.regionCode });
}
