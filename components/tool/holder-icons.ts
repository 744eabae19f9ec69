import type { IconName } from "@/components/ui/icon";
import type { HolderType } from "@/domain/holders/holder";

export const HOLDER_ICONS: Record<HolderType, IconName> = {
  member: "person",
  project: "apartment",
  none: "warehouse",
};
