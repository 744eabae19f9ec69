import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SearchBox } from "@/components/ui/search-box";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import type { FilterControl } from "@/hooks/use-inventory-filter";

export function ToolSearchBox({ filter, onChange }: FilterControl): ReactElement {
  const navigation = useNavigation();
  const lookUp = useCodeLookup();

  /** A keyboard-style scanner types a code and presses Enter. The box is left ready for the next. */
  function openMatch(code: string): void {
    const [match, ...others] = lookUp(code).matches;
    if (!match || others.length > 0) return;
    onChange({ text: "" });
    navigation.navigate("ToolDetail", { toolId: match.id });
  }

  return (
    <SearchBox
      label="Search tools"
      placeholder="Name, code, crew or project"
      value={filter.text}
      onChangeText={(text) => onChange({ text })}
      // A scanner types faster than the screen redraws, so the text comes from the event.
      onSubmitEditing={({ nativeEvent }) => openMatch(nativeEvent.text)}
    />
  );
}
