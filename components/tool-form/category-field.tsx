import type { ReactElement } from "react";
import { get, useController } from "react-hook-form";

import { categoryOptions } from "@/components/tool/picker-options";
import { Dropdown } from "@/components/ui/fields/dropdown";
import { TextField } from "@/components/ui/fields/text-field";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import type { CategoryChoice } from "@/domain/tools/tool-form";
import { useCompanyView, useDirectory } from "@/hooks/use-company-view";

import type { ToolControl } from "./use-tool-form";

// Neither can be an id.
const NONE = "(none)";
const NEW = "(new)";

function choiceOf(option: string): CategoryChoice {
  if (option === NONE) return { type: "none" };
  return option === NEW ? { type: "new", name: "" } : { type: "existing", id: option };
}

export function CategoryField({ control }: { control: ToolControl }): ReactElement {
  const categories = useCompanyView((view) => view.categories);
  const directory = useDirectory();
  const { field, formState } = useController({ control, name: "category" });
  const { value: choice, ref: focusTarget } = field;
  const existingId = choice.type === "existing" ? survivingId(choice.id, directory) : null;

  return (
    <>
      <Dropdown
        label={t("Category")}
        placeholder={t("No category")}
        value={choice.type === "new" ? NEW : existingId}
        options={[
          { value: NEW, label: t("New category"), icon: "add" },
          ...categoryOptions(categories.values()).map((option) => ({
            ...option,
            icon: "sell" as const,
          })),
          { value: NONE, label: t("No category"), icon: "label-off" },
        ]}
        onChange={(option) => field.onChange(choiceOf(option))}
      />
      {choice.type === "new" && (
        <TextField
          ref={focusTarget}
          label={t("Category name")}
          value={choice.name}
          error={get(formState.errors, "category.name.message")}
          onChangeText={(name) => field.onChange({ type: "new", name })}
        />
      )}
    </>
  );
}
