import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useOtherUnsent } from "@/components/sync/use-other-unsent";
import { useUnsentCount } from "@/components/sync/use-unsent-count";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/domain/language/words";

export function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const count = useUnsentCount();
  const otherUnsent = useOtherUnsent();
  const isWaiting = count > 0 || (otherUnsent !== null && otherUnsent.length > 0);

  function summary(): string | undefined {
    if (count > 0) return t("{{count}} items", { count, defaultValue_one: "{{count}} item" });
    if (otherUnsent === null) return undefined;
    return isWaiting ? t("Something waits") : t("All sent");
  }

  return (
    <RowGroup>
      <ListRow
        icon={isWaiting ? "cloud-upload" : "cloud-done"}
        tone={isWaiting ? "amber" : "green"}
        title={t("Pending sync")}
        value={summary()}
        onPress={() => navigation.navigate("PendingSync")}
      />
    </RowGroup>
  );
}
