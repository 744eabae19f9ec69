import { useNavigation } from "@react-navigation/native";

import type { MenuAction } from "@/components/ui/sheets/menu-sheet";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_REPORT_PDF_PHOTOS } from "@/domain/limits";
import { REPORT_TITLES } from "@/domain/reports/request";
import type { Tool } from "@/domain/tools/tool";

/** `holder` is the one from whose list the tools were picked, if any. */
export function useLossReportAction(tools: readonly Tool[], holder: Holder | null): MenuAction {
  const navigation = useNavigation();
  const disabled = tools.length > MAX_REPORT_PDF_PHOTOS;
  return {
    label: REPORT_TITLES.loss(),
    icon: "local-police",
    disabled,
    subtitle: disabled
      ? t("At most {{limit}} tools at once", { limit: MAX_REPORT_PDF_PHOTOS })
      : undefined,
    onPress: () =>
      navigation.navigate("Reports", {
        report: "loss",
        toolIds: tools.map(({ id }) => id),
        holder: holder?.id ?? undefined,
      }),
  };
}
