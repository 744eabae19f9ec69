import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { t } from "@/domain/language/words";

export function HistoryLink({ holderId }: { holderId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={t("History")}
      variant="link"
      onPress={() => navigation.navigate("HolderHistory", { holderId })}
    />
  );
}
