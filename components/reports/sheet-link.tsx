import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useMe } from "@/hooks/use-company-view";

export function SheetLink({ holderId }: { holderId: string }): ReactElement | null {
  const navigation = useNavigation();
  if (!isAdmin(useMe())) return null;
  return (
    <Card padding="none">
      <ListRow
        icon="summarize"
        title={t("Sheet to sign")}
        onPress={() => navigation.navigate("Reports", { report: "holders", holder: holderId })}
      />
    </Card>
  );
}
