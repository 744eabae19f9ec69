import { CommonActions, type NavigationAction } from "@react-navigation/native";

import type { IconName } from "@/components/ui/icon";
import type { HolderKind, HolderType } from "@/domain/holders/holder";

export const HOLDER_ICONS: Record<HolderType, IconName> = {
  member: "person",
  person: "person",
  project: "apartment",
  none: "warehouse",
};

export const OPEN_HOLDER_PAGE: Record<HolderKind, (id: string) => NavigationAction> = {
  member: (memberId) => CommonActions.navigate("Member", { memberId }),
  person: (memberId) => CommonActions.navigate("Member", { memberId }),
  project: (projectId) => CommonActions.navigate("Project", { projectId }),
};
