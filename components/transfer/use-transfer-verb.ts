import { needsApproval } from "@/domain/company/permissions";
import { useCompanyView } from "@/hooks/use-company-view";

/** The words before a count of tools, on a button that starts a transfer. */
export function useTransferVerb(): string {
  const isRequest = useCompanyView((view) => needsApproval(view.me, view.company));
  return isRequest ? "Request transfer of" : "Transfer";
}
