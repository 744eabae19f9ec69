import type { IconName } from "@/components/ui/icon";
import { t } from "@/domain/language/words";

/** The icon of each place that the tabs or the sidebar lead to, in the sidebar's order. */
export const PLACE_ICONS = {
  Activity: "history",
  ToDo: "task-alt",
  Inventory: "handyman",
  Crew: "groups",
  Projects: "apartment",
  Reports: "summarize",
  Import: "upload-file",
  Settings: "settings",
} as const satisfies Record<string, IconName>;

export type Place = keyof typeof PLACE_ICONS;

export function isPlace(name: string | undefined): name is Place {
  return name !== undefined && name in PLACE_ICONS;
}

/** The other places are screens on top of the tabs. */
export function isTab(place: Place): place is Exclude<Place, "Reports" | "Import" | "Settings"> {
  return place !== "Reports" && place !== "Import" && place !== "Settings";
}

export const PLACE_LABELS: Record<Place, () => string> = {
  Inventory: () => t("Inventory"),
  ToDo: () => t("To do"),
  Crew: () => t("Crew"),
  Projects: () => t("Projects"),
  Activity: () => t("Activity"),
  Reports: () => t("Reports"),
  Import: () => t("Import"),
  Settings: () => t("Settings"),
};
