import { type ReactElement, useState } from "react";

import { CategoryPicker } from "@/components/tool/category-picker";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { TextField } from "@/components/ui/fields/text-field";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { AppError, parseInput } from "@/domain/app-error";
import { nameField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { nameOrCountOf } from "@/domain/tools/tool";
import type { ToolChange } from "@/domain/tools/tool-change";
import type { CategoryChoice } from "@/domain/tools/tool-form";
import { useOnlineEdits } from "@/hooks/use-online-edits";

import { ChangeSheet, type ChangeSheetProps } from "./change-sheet";

const FIELDS = ["category", "brand", "model"] as const;
type Field = (typeof FIELDS)[number];

const WORDS: Record<Field, Record<"label" | "set" | "clear", () => string>> = {
  category: {
    label: () => t("Category"),
    set: () => t("Set the category"),
    clear: () => t("Clear the category"),
  },
  brand: {
    label: () => t("Brand"),
    set: () => t("Set the brand"),
    clear: () => t("Clear the brand"),
  },
  model: {
    label: () => t("Model"),
    set: () => t("Set the model"),
    clear: () => t("Clear the model"),
  },
};

const NO_CATEGORY: CategoryChoice = { type: "none" };

/** Gives every tool the same category, brand or model. */
export function SetFieldSheet(props: ChangeSheetProps): ReactElement {
  const { storeCategory } = useOnlineEdits();
  const [field, setField] = useState<Field>("category");
  const [category, setCategory] = useState<CategoryChoice>(NO_CATEGORY);
  const [typed, setTyped] = useState("");
  const [clears, setClears] = useState(false);

  function startOn(next: Field): void {
    setField(next);
    setCategory(NO_CATEGORY);
    setTyped("");
    setClears(false);
  }

  async function readChange(): Promise<ToolChange> {
    if (field === "category") {
      if (clears) return { type: field, categoryId: null };
      if (category.type === "none") throw new AppError("invalid", t("Pick a category."));
      return { type: field, categoryId: await storeCategory(category) };
    }
    return { type: field, value: clears ? null : parseInput(nameField, typed) };
  }

  return (
    <ChangeSheet
      {...props}
      title={t("Change {{name}}", { name: nameOrCountOf(props.tools) })}
      confirmLabel={clears ? WORDS[field].clear() : WORDS[field].set()}
      destructive={clears}
      readChange={readChange}
      doneMessage={(count) =>
        t("{{count}} tools changed", { count, defaultValue_one: "Tool changed" })
      }
      onReset={() => startOn("category")}
    >
      <SegmentedTabs
        options={FIELDS.map((value) => ({ value, label: WORDS[value].label() }))}
        value={field}
        onChange={startOn}
      />
      {!clears && field === "category" && (
        <CategoryPicker choice={category} onChange={setCategory} />
      )}
      {!clears && field !== "category" && (
        <TextField
          label={field === "brand" ? t("New brand") : t("New model")}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <SwitchRow title={t("Leave it empty")} value={clears} onValueChange={setClears} />
    </ChangeSheet>
  );
}
