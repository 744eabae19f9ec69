import type { ComponentProps, ReactElement } from "react";

import { categoryOptions } from "@/components/tool/picker-options";
import { Dropdown } from "@/components/ui/fields/dropdown";
import { TextField } from "@/components/ui/fields/text-field";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import type { CategoryChoice } from "@/domain/tools/tool-form";
import { useCompanyView, useDirectory } from "@/hooks/use-company-view";

// Neither can be an id.
const NONE = "(none)";
const NEW = "(new)";

function choiceOf(option: string): CategoryChoice {
  if (option === NONE) return { type: "none" };
  return option === NEW ? { type: "new", name: "" } : { type: "existing", id: option };
}

interface CategoryPickerProps extends Pick<ComponentProps<typeof TextField>, "error" | "ref"> {
  choice: CategoryChoice;
  onChange: (choice: CategoryChoice) => void;
}

/** `error` and `ref` are those of a new category's name. */
export function CategoryPicker({ choice, onChange, ...name }: CategoryPickerProps): ReactElement {
  const categories = useCompanyView((view) => view.categories);
  const directory = useDirectory();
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
        onChange={(option) => onChange(choiceOf(option))}
      />
      {choice.type === "new" && (
        <TextField
          {...name}
          label={t("Category name")}
          value={choice.name}
          onChangeText={(name) => onChange({ type: "new", name })}
        />
      )}
    </>
  );
}
