import { useNavigation } from "@react-navigation/native";

import type { MenuAction } from "@/components/ui/sheets/menu-sheet";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { hasHolderToCorrect } from "@/domain/records/holder-correction";
import type { Tool } from "@/domain/tools/tool";
import { useMe } from "@/hooks/use-company-view";

/** "Correct holder" for a menu. It is `false` for field crew, or with nothing to correct. */
export function useCorrectHolderAction(tools: readonly Tool[]): MenuAction | false {
  const navigation = useNavigation();
  if (!isAdmin(useMe()) || !tools.some(hasHolderToCorrect)) return false;
  return {
    label: t("Correct holder"),
    icon: "edit-location-alt",
    onPress: () => navigation.navigate("CorrectHolder", { toolIds: tools.map(({ id }) => id) }),
  };
}
