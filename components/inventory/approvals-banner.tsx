import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useCompanyView } from "@/hooks/use-company-view";

export function ApprovalsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const count = useCompanyView((view) => (isAdmin(view.me) ? view.requests.length : 0));
  if (count === 0) return null;

  return (
    <Banner
      tone="amber"
      icon="hourglass-top"
      title={t("{{count}} requests awaiting approval", {
        count,
        defaultValue_one: "{{count}} request awaiting approval",
      })}
      onPress={() => navigation.navigate("Approvals")}
    />
  );
}
