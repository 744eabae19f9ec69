import { needsApproval } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useCompanyView } from "@/hooks/use-company-view";

/** The label of a button that starts a transfer of `count` tools, out of `total`. */
export function useTransferLabel(count: number, total = count): string {
  const isRequest = useCompanyView((view) => needsApproval(view.me, view.company));
  if (count < total) {
    return isRequest
      ? t("Request transfer of the first {{limit}} tools", { limit: count })
      : t("Transfer the first {{limit}} tools", { limit: count });
  }
  return isRequest
    ? t("Request transfer of {{count}} tools", {
        count,
        defaultValue_one: "Request transfer of {{count}} tool",
      })
    : t("Transfer {{count}} tools", { count, defaultValue_one: "Transfer {{count}} tool" });
}
