import { CommonActions, type NavigationAction } from "@react-navigation/native";

import type { IconName } from "@/components/ui/icon";
import type { Directory, Holder, HolderKind, HolderType } from "@/domain/holders/holder";
import type { ProjectKind } from "@/domain/holders/project";

export const PROJECT_ICONS: Record<ProjectKind, IconName> = {
  job: "apartment",
  yard: "warehouse",
  vehicle: "local-shipping",
};

export const HOLDER_ICONS: Record<HolderType, IconName> = {
  member: "person",
  person: "person",
  project: PROJECT_ICONS.job,
  none: "inventory-2",
};

/** A project has the icon of its kind. */
export function holderIconOf({ type, id }: Holder, { projects }: Directory): IconName {
  const project = type === "project" && projects.get(id);
  return project ? PROJECT_ICONS[project.kind] : HOLDER_ICONS[type];
}

export const OPEN_HOLDER_PAGE: Record<HolderKind, (id: string) => NavigationAction> = {
  member: (memberId) => CommonActions.navigate("Member", { memberId }),
  person: (memberId) => CommonActions.navigate("Member", { memberId }),
  project: (projectId) => CommonActions.navigate("Project", { projectId }),
};
