import { PROJECT_ICONS } from "@/components/holders/holder-looks";
import type { PickerOption } from "@/components/ui/sheets/picker-sheet";
import { type Member, nameOfMember } from "@/domain/company/member";
import { namesakeDetails } from "@/domain/holders/namesakes";
import type { Person } from "@/domain/holders/person";
import type { Project } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import type { Category } from "@/domain/tools/category";

/** By name, with the removed and the archived, which alone have a subtitle, at the end. */
function inOrder(options: PickerOption[]): PickerOption[] {
  return options.sort(
    (a, b) => Number(!!a.subtitle) - Number(!!b.subtitle) || a.label.localeCompare(b.label),
  );
}

export function categoryOptions(categories: Iterable<Category>): PickerOption[] {
  return inOrder(Array.from(categories, ({ id, name }) => ({ value: id, label: name })));
}

export function memberOptions(members: readonly (Member | Person)[]): PickerOption[] {
  const details = namesakeDetails(members);
  const options = inOrder(
    members.map((member) => ({
      value: member.id,
      label: "email" in member ? nameOfMember(member) : member.name,
      subtitle: member.active ? undefined : t("Removed"),
      avatar: true,
    })),
  );
  return options.map((option) => ({
    ...option,
    subtitle: [details.get(option.value), option.subtitle].filter(Boolean).join(" · ") || undefined,
  }));
}

export function projectOptions(projects: Iterable<Project>): PickerOption[] {
  return inOrder(
    Array.from(projects, ({ id, name, kind, status }) => ({
      value: id,
      label: name,
      subtitle: status === "active" ? undefined : t("Archived", { context: "project" }),
      icon: PROJECT_ICONS[kind],
    })),
  );
}
