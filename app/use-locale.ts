import { getLocales, useLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { type Language, type Locale, localeFor, setLocaleSource } from "@/domain/language/locale";
import type { FileStore } from "@/services/file-store";
import { logUnexpected } from "@/sync/log";
import { keepChosenLanguage, readChosenLanguage } from "@/sync/preferences/chosen-language";

interface AppLocale {
  /** Null until the disk has said whether the user chose a language. */
  locale: Locale | null;
  chooseLanguage: (language: Language) => void;
}

/** For the background task, which words a reminder and may run with no window. */
export async function loadLocale(files: FileStore): Promise<void> {
  const locale = localeFor(getLocales(), await readChosenLanguage(files).catch(() => null));
  setLocaleSource(() => locale);
}

/** Follows the device's language and region, unless the user has chosen a language. */
export function useLocale(files: FileStore): AppLocale {
  const deviceLocales = useLocales();
  const [chosen, setChosen] = useState<Language | null | "unread">("unread");
  const [store] = useState(() => createStore<Locale | null>(() => null));

  useEffect(() => {
    readChosenLanguage(files).then(setChosen, () => setChosen(null));
  }, [files]);

  useEffect(() => {
    if (chosen === "unread") return;
    const locale = localeFor(deviceLocales, chosen);
    setLocaleSource(() => locale);
    store.setState(locale, true);
  }, [store, deviceLocales, chosen]);

  function chooseLanguage(language: Language): void {
    setChosen(language);
    keepChosenLanguage(files, language).catch(logUnexpected);
  }

  return { locale: useStore(store), chooseLanguage };
}
