import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { t } from "@/domain/language/words";

export function HistoryLink({ holderId }: { holderId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card padding="none">
      <ListRow
        icon="history"
        title={t("History")}
        subtitle={t("What came and went")}
        onPress={() => navigation.navigate("HolderHistory", { holderId })}
      />
    </Card>
  );
}
