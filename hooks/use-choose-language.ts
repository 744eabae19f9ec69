import { createContext, use } from "react";

import type { Language } from "@/domain/language/locale";

export const ChooseLanguageContext = createContext<((language: Language) => void) | null>(null);

/** Switches the whole app at once, with or without signal. */
export function useChooseLanguage(): (language: Language) => void {
  const choose = use(ChooseLanguageContext);
  if (!choose) throw new Error("useChooseLanguage needs <App> above it.");
  return choose;
}
