import { useLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import {
  DEFAULT_LOCALE,
  type Language,
  type Locale,
  localeFor,
  setLocaleSource,
} from "@/domain/language/locale";
import type { FileStore } from "@/services/file-store";
import { logUnexpected } from "@/sync/log";
import { keepChosenLanguage, readChosenLanguage } from "@/sync/preferences/chosen-language";

interface AppLocale {
  /** Null until the disk has said whether the user chose a language. */
  locale: Locale | null;
  chooseLanguage: (language: Language) => void;
}

/** Follows the device's language and region, unless the user has chosen a language. */
export function useLocale(files: FileStore): AppLocale {
  const deviceLocales = useLocales();
  const [chosen, setChosen] = useState<Language | null | "unread">("unread");
  const [store] = useState(() => createStore<Locale | null>(() => null));

  useEffect(() => {
    setLocaleSource(() => store.getState() ?? DEFAULT_LOCALE);
    readChosenLanguage(files).then(setChosen, () => setChosen(null));
  }, [files, store]);

  useEffect(() => {
    if (chosen !== "unread") store.setState(localeFor(deviceLocales, chosen), true);
  }, [store, deviceLocales, chosen]);

  function chooseLanguage(language: Language): void {
    setChosen(language);
    keepChosenLanguage(files, language).catch(logUnexpected);
  }

  return { locale: useStore(store), chooseLanguage };
}
