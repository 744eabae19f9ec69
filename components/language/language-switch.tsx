import type { ReactElement } from "react";

import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { currentLocale, LANGUAGE_CODES, LANGUAGES } from "@/domain/language/locale";
import { useChooseLanguage } from "@/hooks/use-choose-language";

/** Each language goes by its own name, so that someone who can't read the present one finds theirs. */
const OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].ownName }));

export function LanguageSwitch(): ReactElement {
  const chooseLanguage = useChooseLanguage();
  return (
    <SegmentedTabs options={OPTIONS} value={currentLocale().language} onChange={chooseLanguage} />
  );
}
