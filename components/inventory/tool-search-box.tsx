import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SearchBox } from "@/components/ui/fields/search-box";
import { t } from "@/domain/language/words";
import { soleMatchOf } from "@/domain/scanning/tray";
import { useCodeLookup } from "@/hooks/use-code-lookup";

import type { FilterControl } from "./use-inventory-filter";

export function ToolSearchBox({ filter, onChange }: FilterControl): ReactElement {
  const navigation = useNavigation();
  const lookUp = useCodeLookup();

  /** A keyboard-style scanner types a code and presses Enter. The box is left ready for the next. */
  function openMatch(code: string): void {
    const match = soleMatchOf(lookUp(code));
    if (!match) return;
    onChange({ text: "" });
    navigation.navigate("ToolDetail", { toolId: match.id });
  }

  return (
    <SearchBox
      label={t("Search tools")}
      placeholder={t("Name, code, crew or project")}
      value={filter.text}
      onChangeText={(text) => onChange({ text })}
      // A scanner types faster than the screen redraws, so the text comes from the event.
      onSubmitEditing={({ nativeEvent }) => openMatch(nativeEvent.text)}
    />
  );
}
