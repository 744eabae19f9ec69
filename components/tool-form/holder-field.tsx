import { type ReactElement, useState } from "react";
import { get, useController } from "react-hook-form";

import { HOLDER_ICONS, holderIconOf } from "@/components/holders/holder-looks";
import { memberOptions, projectOptions } from "@/components/tool/picker-options";
import { SelectField } from "@/components/ui/fields/select-field";
import { TextField } from "@/components/ui/fields/text-field";
import { type PickerOption, PickerSheet } from "@/components/ui/sheets/picker-sheet";
import type { Member } from "@/domain/company/member";
import { type Directory, findHolder, NOBODY } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import type { StartingHolder } from "@/domain/tools/tool-form";
import { useDirectory, useMe } from "@/hooks/use-company-view";

import type { ToolControl } from "./use-tool-form";

// Neither can be an id.
const NONE = "(none)";
const NEW = "(new)";

function optionsFor(me: Member, { members, people, projects }: Directory): PickerOption[] {
  const crew = [...members.values(), ...people.values()];
  return [
    { value: me.id, label: t("Me"), icon: HOLDER_ICONS.member },
    { value: NONE, label: t("Unassigned"), icon: HOLDER_ICONS.none, tone: "green" },
    { value: NEW, label: t("New project"), icon: "add" },
    ...projectOptions([...projects.values()].filter(({ status }) => status === "active")),
    ...memberOptions(crew.filter(({ id, active }) => active && id !== me.id)),
  ];
}

function optionOf(holder: StartingHolder, directory: Directory): string {
  if (holder.type === "newProject") return NEW;
  return holder.type === "none" ? NONE : survivingId(holder.id, directory);
}

function holderFor(option: string, directory: Directory): StartingHolder {
  if (option === NEW) return { type: "newProject", name: "" };
  return findHolder(option, directory) ?? NOBODY;
}

export function HolderField({ control }: { control: ToolControl }): ReactElement {
  const me = useMe();
  const directory = useDirectory();
  const { field, formState } = useController({ control, name: "holder" });
  const [isOpen, setOpen] = useState(false);
  const { value: holder, ref: focusTarget } = field;
  const options = optionsFor(me, directory);
  const chosen = options.find(({ value }) => value === optionOf(holder, directory));
  const nameProject = (name: string): void => field.onChange({ type: "newProject", name });

  return (
    <>
      <SelectField
        label={t("Who has it")}
        value={chosen?.label}
        icon={holder.type === "newProject" ? HOLDER_ICONS.project : holderIconOf(holder, directory)}
        onPress={() => setOpen(true)}
      />
      {holder.type === "newProject" && (
        <TextField
          ref={focusTarget}
          label={t("Project name")}
          value={holder.name}
          error={get(formState.errors, "holder.name.message")}
          autoCapitalize="words"
          onChangeText={nameProject}
        />
      )}
      <PickerSheet
        visible={isOpen}
        title={t("Who has it?")}
        options={options}
        value={chosen?.value}
        searchPlaceholder={t("Search crew and projects")}
        createLabel={(name) => t("New project “{{name}}”", { name })}
        onSelect={(option) => field.onChange(holderFor(option, directory))}
        onCreate={nameProject}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
