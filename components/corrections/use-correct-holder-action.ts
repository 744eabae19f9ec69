import { useNavigation } from "@react-navigation/native";

import type { MenuAction } from "@/components/ui/sheets/menu-sheet";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { hasHolderToCorrect } from "@/domain/records/holder-correction";
import { countActive, type Tool } from "@/domain/tools/tool";
import { useMe } from "@/hooks/use-company-view";

/** "Correct holder" for a menu. It is `false` for field crew, and for retired tools. */
export function useCorrectHolderAction(tools: readonly Tool[]): MenuAction | false {
  const navigation = useNavigation();
  if (!isAdmin(useMe()) || countActive(tools) === 0) return false;
  const areAllCounted = !tools.some(hasHolderToCorrect);
  return {
    label: t("Correct holder"),
    icon: "edit-location-alt",
    disabled: areAllCounted,
    subtitle: areAllCounted ? t("For a counted item, use Recount at each holder") : undefined,
    onPress: () => navigation.navigate("CorrectHolder", { toolIds: tools.map(({ id }) => id) }),
  };
}
